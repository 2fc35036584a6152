import { i18n } from './i18n';

it.each(['R&D <b>', '{{count}}', '$t(common.save)', "$& it's"])('inserts the name %s as text', (name) => {
  expect(i18n.t('tags.remove', { name })).toBe(`Remove tag ${name}`);
});
