import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Article } from '../../db/model';
import { useArticleList } from '../../hooks/articleQueries';
import { useCategories } from '../../hooks/categoryQueries';
import { useFreezeOnTouch } from '../../hooks/useFreezeOnTouch';
import { useListScrollReset } from '../../hooks/useListScrollReset';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import type { ArticleFilter } from '../../services/articles/listArticles';
import { CARD_GAP, MAX_LIST_WIDTH, TWO_COLUMN_MIN_WIDTH } from '../../theme/layout';
import { ArticleListSkeleton } from './ArticleListSkeleton';
import { ArticleRow } from './ArticleRow';

const CELL_STYLE = { paddingHorizontal: CARD_GAP / 2 };

interface ArticleListProps {
  filter: ArticleFilter;
  header: ReactElement | null;
  emptyState: ReactElement;
}

export function ArticleList({ filter, header, emptyState }: ArticleListProps) {
  const { loadedList, loadNextPage } = useArticleList(filter);
  // An arriving summary changes its card's height, which must not move the list under the user's finger.
  const { displayedValue, touchHandlers } = useFreezeOnTouch(loadedList);
  const { articles, loadedFilter } = displayedValue;
  const categories = useCategories();
  const { sideOffset, contentPadding } = useScreenLayout(MAX_LIST_WIDTH);
  const columnCount = useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH ? 2 : 1;
  const listRef = useRef<FlashListRef<Article>>(null);
  const { listKey, handleScroll } = useListScrollReset(listRef, loadedFilter, articles?.[0]?.savedAt ?? 0);

  function renderArticle({ item: article }: { item: Article }) {
    // The articles of a deleted category are in the system category, even if this list is not refetched yet.
    const category =
      categories?.find(({ id }) => id === article.categoryId) ?? categories?.find(({ isSystem }) => isSystem);
    return (
      <View style={CELL_STYLE}>
        {category && <ArticleRow article={article} category={category} isRemovedWhenRead={filter.unreadOnly} />}
      </View>
    );
  }

  return (
    <FlashList
      key={listKey}
      {...touchHandlers}
      ref={listRef}
      data={categories && articles}
      keyExtractor={getArticleKey}
      renderItem={renderArticle}
      numColumns={columnCount}
      masonry={columnCount > 1}
      onScroll={handleScroll}
      onEndReached={() => void loadNextPage()}
      onEndReachedThreshold={2}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={CELL_STYLE}
      ListEmptyComponent={
        <View className="grow" style={CELL_STYLE}>
          {articles && categories ? emptyState : <ArticleListSkeleton />}
        </View>
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...contentPadding, paddingHorizontal: sideOffset - CARD_GAP / 2, flexGrow: 1 }}
    />
  );
}

function getArticleKey(article: Article): string {
  return article.id;
}
