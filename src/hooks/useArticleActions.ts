import { useTranslation } from 'react-i18next';
import { deleteArticle, restoreArticle, type ArticleSnapshot } from '../services/articles/deleteArticle';
import { setArticleRead } from '../services/articles/updateArticle';
import { removeArticleTag } from '../services/tags/articleTags';
import { showErrorToast } from '../utils/ui/errorMessages';
import { showToast } from '../utils/ui/showToast';
import { useServices } from './useServices';

/** Resolves to whether `action` succeeded. */
async function attemptAction(action: Promise<void>): Promise<boolean> {
  try {
    await action;
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
}

/** No action rejects: each shows its own failure. */
export function useArticleActions(articleId: string) {
  const { t } = useTranslation();
  const { database, pipeline, desktopLink } = useServices();

  function setRead(isRead: boolean) {
    return setArticleRead(database, articleId, isRead).catch(showErrorToast);
  }

  async function setReadWithUndo(isRead: boolean) {
    await setArticleRead(database, articleId, isRead);
    showToast({
      message: t(isRead ? 'article.markedRead' : 'article.markedUnread'),
      onUndo: () => void setRead(!isRead),
    });
  }

  async function undoDeletion(snapshot: ArticleSnapshot) {
    await restoreArticle(database, snapshot);
    await pipeline.processPendingArticles('change');
  }

  async function deleteWithUndo() {
    const snapshot = await deleteArticle(database, articleId);
    if (!snapshot) return;
    showToast({ message: t('article.deleted'), onUndo: () => void undoDeletion(snapshot).catch(showErrorToast) });
    desktopLink.synchronizeJobs().catch(showErrorToast);
  }

  return {
    setRead,
    setReadWithUndo: (isRead: boolean) => attemptAction(setReadWithUndo(isRead)),
    deleteWithUndo: () => attemptAction(deleteWithUndo()),
    removeTag: (tagId: string) => removeArticleTag(database, articleId, tagId).catch(showErrorToast),
    retrySummary: () => pipeline.retrySummary(articleId),
  };
}
