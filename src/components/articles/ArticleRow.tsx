import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type AccessibilityActionEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import type { Article, Category } from '../../db/model';
import { useArticleActions } from '../../hooks/useArticleActions';
import { ALL_ARTICLES_FILTER } from '../../services/articles/listArticles';
import { updateLibraryFilter } from '../../store/libraryFilterStore';
import type { SwipeAction } from '../ui/SwipeActionPanel';
import { SwipeRow } from '../ui/SwipeRow';
import { ArticleCard } from './ArticleCard';

/** Keeps the start of a scroll or swipe from showing the pressed state. */
const PRESS_DELAY_MS = 60;

interface ArticleRowProps {
  article: Article;
  category: Category;
  isRemovedWhenRead: boolean;
}

export const ArticleRow = memo(function ArticleRow({ article, category, isRemovedWhenRead }: ArticleRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setReadWithUndo, deleteWithUndo } = useArticleActions(article.id);
  const translateX = useSharedValue(0);
  const isRead = article.readAt !== null;

  const readAction: SwipeAction = {
    icon: isRead ? 'bookmark' : 'checkmark-circle',
    text: t(isRead ? 'article.unread' : 'article.read'),
    fill: isRead ? 'accentFill' : 'successFill',
    removesRow: isRemovedWhenRead,
    onTrigger: () => setReadWithUndo(!isRead),
  };
  const deleteAction: SwipeAction = {
    icon: 'trash',
    text: t('common.delete'),
    fill: 'dangerFill',
    removesRow: true,
    onTrigger: deleteWithUndo,
  };

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'toggleRead') void readAction.onTrigger();
    if (actionName === 'delete') void deleteAction.onTrigger();
  }

  function openArticle() {
    if (translateX.get() === 0) navigation.navigate('ArticleDetail', { articleId: article.id });
  }

  function openTag(tagId: string) {
    if (translateX.get() !== 0) return;
    updateLibraryFilter({ ...ALL_ARTICLES_FILTER, tagIds: [tagId] });
    navigation.navigate('Tabs', { screen: 'Library' });
  }

  return (
    <SwipeRow itemId={article.id} translateX={translateX} leftAction={readAction} rightAction={deleteAction}>
      {/* The card's whole text is its accessibility label, so a screen reader reads the summary too. */}
      <Pressable
        role="link"
        className="active:opacity-80"
        unstable_pressDelay={PRESS_DELAY_MS}
        onPress={openArticle}
        accessibilityActions={[
          { name: 'toggleRead', label: t(isRead ? 'article.markUnread' : 'article.markRead') },
          { name: 'delete', label: t('common.delete') },
        ]}
        onAccessibilityAction={handleAccessibilityAction}
      >
        <ArticleCard article={article} category={category} onTagPress={openTag} />
      </Pressable>
    </SwipeRow>
  );
});
