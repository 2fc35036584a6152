import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { createCategory } from '../services/categories/createCategory';
import { findCategoryByName } from '../services/categories/findCategoryByName';
import { CATEGORY_COLORS } from '../theme/categoryStyles';
import { useCategories } from './categoryQueries';
import { showErrorToast } from '../utils/ui/errorMessages';
import { useServices } from './useServices';

const SUGGESTIONS = [
  { key: 'work', icon: 'briefcase', color: CATEGORY_COLORS.amber.stored },
  { key: 'technology', icon: 'hardware-chip', color: CATEGORY_COLORS.indigo.stored },
  { key: 'science', icon: 'flask', color: CATEGORY_COLORS.cyan.stored },
  { key: 'news', icon: 'newspaper', color: CATEGORY_COLORS.blue.stored },
  { key: 'health', icon: 'heart', color: CATEGORY_COLORS.orange.stored },
  { key: 'money', icon: 'wallet', color: CATEGORY_COLORS.lime.stored },
  { key: 'food', icon: 'restaurant', color: CATEGORY_COLORS.rose.stored },
  { key: 'travel', icon: 'airplane', color: CATEGORY_COLORS.emerald.stored },
  { key: 'culture', icon: 'color-palette', color: CATEGORY_COLORS.fuchsia.stored },
] as const;

/** Returns the translated suggestions that the user has not added yet. */
export function useCategorySuggestions() {
  const { t } = useTranslation();
  const { database } = useServices();
  const categories = useCategories() ?? [];

  const suggestions = SUGGESTIONS.map(({ key, icon, color }) => ({
    name: t(`categories.suggestions.${key}`),
    icon,
    color,
  })).filter(({ name }) => !findCategoryByName(categories, name));
  const { mutate: addSuggestion } = useMutation({
    mutationFn: (suggestion: (typeof suggestions)[number]) => createCategory(database, suggestion),
    onError: showErrorToast,
  });
  return { suggestions, addSuggestion };
}
