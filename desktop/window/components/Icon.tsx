/** @jsxImportSource hono/jsx/dom */
const FILLED_PATHS = {
  sparkles:
    'M10 5.5l2.1 5.9 5.9 2.1-5.9 2.1-2.1 5.9-2.1-5.9-5.9-2.1 5.9-2.1zM18.5 2l1 2.5 2.5 1-2.5 1-1 2.5-1-2.5-2.5-1 2.5-1z',
  cloud: 'M6.5 19a4.5 4.5 0 0 1-.6-8.96 6.250 6.250 0 0 1 12.2 0A4.5 4.5 0 0 1 17.5 19z',
  folder:
    'M5 4.5h4.3l2.2 2.3H19a2.5 2.5 0 0 1 2.5 2.5V17a2.5 2.5 0 0 1-2.5 2.5H5A2.5 2.5 0 0 1 2.5 17V7A2.5 2.5 0 0 1 5 4.5z',
  moon: 'M10.5 3.1a9 9 0 1 0 10.4 10.4A7.5 7.5 0 0 1 10.5 3.1z',
};

const CIRCLE_PATH = 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18z';

const OUTLINE_PATHS = {
  phone: 'M9 2.5h6A2.5 2.5 0 0 1 17.5 5v14a2.5 2.5 0 0 1-2.5 2.5H9A2.5 2.5 0 0 1 6.5 19V5A2.5 2.5 0 0 1 9 2.5zM11 18h2',
  check: `${CIRCLE_PATH}M8.2 12.3l2.6 2.7 5-5.8`,
  clock: `${CIRCLE_PATH}M12 7v5.3h4`,
  alert: `${CIRCLE_PATH}M12 7.5v5.3M12 16.3v.1`,
  lock: 'M7 10.5h10a2 2 0 0 1 2 2V19a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-6.5a2 2 0 0 1 2-2zM8 10.5V7a4 4 0 0 1 8 0v3.5',
  refresh: 'M19.7 14.1A8 8 0 1 1 19 8.2M19.5 3.5v5h-5',
};

const ICON_PATHS = { ...FILLED_PATHS, ...OUTLINE_PATHS };

export type IconName = keyof typeof ICON_PATHS;

export function Icon({ name }: { name: IconName }) {
  return (
    <svg className={name in FILLED_PATHS ? 'icon filled' : 'icon'} viewBox="0 0 24 24" aria-hidden="true">
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}
