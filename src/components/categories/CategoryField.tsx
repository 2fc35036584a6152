import { useTranslation } from 'react-i18next';
import { useCategories } from '../../hooks/categoryQueries';
import { ChipButton } from '../ui/ChipButton';
import { ChipGroup } from '../ui/ChipGroup';
import { Section } from '../ui/Section';
import { CategoryChip } from './CategoryChip';

interface CategoryFieldProps {
  /** Null is "Auto". */
  categoryId: string | null;
  onChange: (categoryId: string | null) => void;
}

export function CategoryField({ categoryId, onChange }: CategoryFieldProps) {
  const { t } = useTranslation();
  const categories = useCategories()?.filter((category) => !category.isSystem);
  return (
    <Section title={t('categories.category')}>
      <ChipGroup>
        <ChipButton
          role="radio"
          text={t('categories.auto')}
          icon="sparkles"
          isSelected={categoryId === null}
          onPress={() => onChange(null)}
        />
        {categories?.map((category) => (
          <CategoryChip
            key={category.id}
            role="radio"
            category={category}
            isSelected={category.id === categoryId}
            onPress={() => onChange(category.id)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
