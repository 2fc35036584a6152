import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useArticleCount } from '../../hooks/articleQueries';
import { useCategories } from '../../hooks/categoryQueries';
import type { ArticleFilter } from '../../services/articles/listArticles';
import { updateLibraryFilter } from '../../store/libraryFilterStore';
import { CategoryChip } from '../categories/CategoryChip';
import { AppText } from '../ui/AppText';
import { ChipButton } from '../ui/ChipButton';
import { FilterRow } from './FilterRow';
import { TagFilterRow } from './TagFilterRow';

export function LibraryFilters({ filter }: { filter: ArticleFilter }) {
  const { t } = useTranslation();
  const categories = useCategories();
  const resultCount = useArticleCount(filter);

  return (
    <View className="-mt-2">
      <FilterRow>
        <ChipButton
          role="checkbox"
          text={t('library.unreadOnly')}
          icon={filter.unreadOnly ? 'checkmark' : 'bookmark-outline'}
          isSelected={filter.unreadOnly}
          onPress={() => updateLibraryFilter({ unreadOnly: !filter.unreadOnly })}
        />
        {categories?.map((category) => (
          <CategoryChip
            key={category.id}
            role="checkbox"
            category={category}
            isSelected={category.id === filter.categoryId}
            onPress={() => updateLibraryFilter({ categoryId: category.id === filter.categoryId ? null : category.id })}
          />
        ))}
      </FilterRow>
      <TagFilterRow selectedTagIds={filter.tagIds} />
      {resultCount !== undefined && resultCount > 0 && (
        <AppText variant="badge" color="textMuted" aria-live="polite" className="px-1 pb-2 pt-3">
          {t('common.articleCount', { count: resultCount })}
        </AppText>
      )}
    </View>
  );
}
