import type { en } from './en';

type WithoutSingularForms<Messages> = {
  [Key in keyof Messages as Key extends `${string}_one` ? never : Key]: Messages[Key] extends string
    ? string
    : WithoutSingularForms<Messages[Key]>;
};

/** The English keys, for a language that has only the `other` plural category. */
export type Translation = WithoutSingularForms<typeof en>;
