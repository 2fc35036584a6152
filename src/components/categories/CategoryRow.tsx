import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type AccessibilityActionEvent } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import type { Category } from '../../db/model';
import { playHaptic } from '../../utils/ui/playHaptic';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { CategoryTile } from './CategoryTile';

interface CategoryRowProps {
  category: Category;
  articleCount: number;
  isFirst: boolean;
  isLast: boolean;
  onMove: (indexOffset: -1 | 1) => void;
}

export function CategoryRow({ category, articleCount, isFirst, isLast, onMove }: CategoryRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startDrag = useReorderableDrag();
  const isDragging = useIsActive();

  function handleDragStart() {
    playHaptic('impact');
    startDrag();
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'moveUp') onMove(-1);
    if (actionName === 'moveDown') onMove(1);
  }

  // The rows form one card. Both states have the same border widths, so that a drag changes no row's height.
  const restingClasses = clsx('border-border bg-surface-card', isFirst && 'rounded-t-2xl', isLast && 'rounded-b-2xl');
  return (
    <View
      className={clsx(
        'flex-row border-x',
        isFirst && 'border-t',
        isLast && 'border-b',
        isDragging ? 'border-transparent' : restingClasses,
      )}
    >
      {isDragging && <View className="absolute inset-0 rounded-2xl border border-accent-border bg-surface-elevated" />}
      {!isDragging && !isFirst && <View className="absolute left-4 right-4 top-0 h-px bg-border" />}
      <Touchable
        label={category.name}
        className="flex-1"
        onPress={() => navigation.navigate('EditCategory', { categoryId: category.id })}
        onLongPress={handleDragStart}
        accessibilityHint={t('common.articleCount', { count: articleCount })}
        accessibilityActions={[
          { name: 'moveUp', label: t('categories.moveUp') },
          { name: 'moveDown', label: t('categories.moveDown') },
        ]}
        onAccessibilityAction={handleAccessibilityAction}
      >
        <Row
          leading={<CategoryTile category={category} size={40} />}
          title={category.name}
          description={t('common.articleCount', { count: articleCount })}
        />
      </Touchable>
      {/* Screen readers reorder with the row's accessibility actions instead. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID={`drag-handle-${category.name}`}
        onPressIn={handleDragStart}
        className="w-14 items-center justify-center"
      >
        <Icon name="reorder-two-outline" size={24} color={isDragging ? 'accent' : 'textMuted'} />
      </Pressable>
    </View>
  );
}
