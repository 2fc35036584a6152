import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_CATEGORY_NAME_LENGTH, type Category } from '../../db/model';
import { useCategories, useCategoryCounts } from '../../hooks/categoryQueries';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useSubmission } from '../../hooks/useSubmission';
import { validateCategoryName } from '../../services/categories/validateCategoryName';
import { DEFAULT_CATEGORY_COLOR, DEFAULT_CATEGORY_ICON } from '../../theme/categoryStyles';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { CategoryTile } from './CategoryTile';
import { ColorGrid } from './ColorGrid';
import { IconGrid } from './IconGrid';

export type CategoryValues = Pick<Category, 'name' | 'icon' | 'color'>;

const DEFAULT_VALUES: CategoryValues = { name: '', icon: DEFAULT_CATEGORY_ICON, color: DEFAULT_CATEGORY_COLOR };

interface CategoryFormProps {
  title: string;
  /** Absent for a new category. */
  category?: Category;
  headerAction?: ReactNode;
  onSave: (values: CategoryValues) => Promise<void>;
}

export function CategoryForm({ title, category, headerAction, onSave }: CategoryFormProps) {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const otherCategories = useCategories()?.filter(({ id }) => id !== category?.id) ?? [];
  const articleCounts = useCategoryCounts();
  const articleCount = (category && articleCounts?.[category.id]) ?? 0;

  const initialValues = category ?? DEFAULT_VALUES;
  const [name, setName] = useState(initialValues.name);
  const [icon, setIcon] = useState(initialValues.icon);
  const [color, setColor] = useState(initialValues.color);
  const hasChanges = name !== initialValues.name || icon !== initialValues.icon || color !== initialValues.color;

  const [wasNameRejected, setWasNameRejected] = useState(false);
  const nameStatus = category?.isSystem ? 'valid' : validateCategoryName(name, otherCategories);
  const isNameErrorVisible = nameStatus !== 'valid' && (wasNameRejected || nameStatus === 'tooLong');

  const { submitForm, isSubmitting, errorMessage } = useSubmission(async (values: CategoryValues) => {
    await onSave(values);
    closeRoute();
  });

  function handleSave() {
    setWasNameRejected(nameStatus !== 'valid');
    if (nameStatus === 'valid') submitForm({ name, icon, color });
  }

  return (
    <Sheet
      title={title}
      headerAction={headerAction}
      dismissal={hasChanges ? 'confirm' : 'allow'}
      errorMessage={errorMessage}
      footer={<Button label={t('common.save')} isBusy={isSubmitting} onPress={handleSave} />}
    >
      <Card>
        <Row
          leading={<CategoryTile category={{ icon, color }} size={44} />}
          title={name.trim() || t('categories.new')}
          description={t('common.articleCount', { count: articleCount })}
        />
      </Card>
      {!category?.isSystem && (
        <Section title={t('categories.name')}>
          <TextField
            label={t('categories.name')}
            placeholder={t('categories.namePlaceholder')}
            value={name}
            onChangeText={setName}
            autoFocus={!category}
            returnKeyType="done"
            errorMessage={
              isNameErrorVisible
                ? t(`categories.nameErrors.${nameStatus}`, { maxLength: MAX_CATEGORY_NAME_LENGTH })
                : null
            }
          />
        </Section>
      )}
      <Section title={t('categories.color')}>
        <ColorGrid color={color} onChange={setColor} />
      </Section>
      <Section title={t('categories.icon')}>
        <IconGrid selectedIcon={icon} color={color} onChange={setIcon} />
      </Section>
    </Sheet>
  );
}
