import type { Category } from '../../db/model';
import { useTheme } from '../../hooks/useTheme';
import { resolveCategoryStyle } from '../../theme/resolveCategoryStyle';
import { ChipButton, type ChipButtonProps } from '../ui/ChipButton';

interface CategoryChipProps extends Pick<ChipButtonProps, 'role' | 'isSelected' | 'onPress'> {
  category: Category;
}

export function CategoryChip({ category, ...chipProps }: CategoryChipProps) {
  const { icon, color } = resolveCategoryStyle(category, useTheme().name);
  return <ChipButton text={category.name} icon={icon} iconTint={color} {...chipProps} />;
}
