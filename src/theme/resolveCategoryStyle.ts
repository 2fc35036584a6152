import { CATEGORY_COLORS, CATEGORY_ICONS, DEFAULT_CATEGORY_ICON, type CategoryIcon } from './categoryStyles';
import type { ThemeName } from './tokens';

export interface CategoryStyle {
  icon: CategoryIcon;
  color: string;
}

/** An imported category can have any icon and colour. Values outside the sets are drawn with neutral defaults. */
export function resolveCategoryStyle(category: { icon: string; color: string }, themeName: ThemeName): CategoryStyle {
  const shades = Object.values(CATEGORY_COLORS).find(({ stored }) => stored === category.color.toLowerCase());
  return {
    icon: CATEGORY_ICONS.find((icon) => icon === category.icon) ?? DEFAULT_CATEGORY_ICON,
    color: (shades ?? CATEGORY_COLORS.slate)[themeName],
  };
}
