import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import type { FlatList } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import type { Category } from '../../db/model';
import { useCategoryCounts } from '../../hooks/categoryQueries';
import { playHaptic } from '../../utils/ui/playHaptic';
import { useCategoryOrder } from '../../hooks/useCategoryOrder';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { CategoryRow } from './CategoryRow';

const DRAGGED_CELL_STYLE = { opacity: 1 };

function handleDragEnd() {
  'worklet';
  scheduleOnRN(playHaptic, 'impact');
}

export function CategoryList({ storedCategories, footer }: { storedCategories: Category[]; footer: ReactElement }) {
  const { categories, moveCategory } = useCategoryOrder(storedCategories);
  const articleCounts = useCategoryCounts();
  const { contentPadding } = useScreenLayout();
  const listRef = useRef<FlatList<Category>>(null);
  useScrollToTop(listRef);

  return (
    <ReorderableList
      ref={listRef}
      data={categories}
      keyExtractor={(category) => category.id}
      renderItem={({ item: category, index }) => (
        <CategoryRow
          category={category}
          articleCount={articleCounts?.[category.id] ?? 0}
          isFirst={index === 0}
          isLast={index === categories.length - 1}
          onMove={(indexOffset) => moveCategory(index, index + indexOffset)}
        />
      )}
      onReorder={({ from, to }) => moveCategory(from, to)}
      onDragEnd={handleDragEnd}
      shouldUpdateActiveItem
      cellAnimations={DRAGGED_CELL_STYLE}
      ListFooterComponent={footer}
      contentContainerStyle={contentPadding}
    />
  );
}
