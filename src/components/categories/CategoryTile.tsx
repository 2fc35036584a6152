import type { Category } from '../../db/model';
import { useTheme } from '../../hooks/useTheme';
import { resolveCategoryStyle } from '../../theme/resolveCategoryStyle';
import { IconTile } from '../ui/IconTile';

export function CategoryTile({ category, size }: { category: Pick<Category, 'icon' | 'color'>; size?: number }) {
  const { icon, color } = resolveCategoryStyle(category, useTheme().name);
  return <IconTile icon={icon} tint={color} size={size} />;
}
