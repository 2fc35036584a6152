import { useTranslation } from 'react-i18next';
import type { Article } from '../../db/model';
import { shareLink } from '../../utils/ui/shareLink';
import { useArticleActions } from '../../hooks/useArticleActions';
import { FloatingPill } from '../ui/FloatingPill';
import { IconButton } from '../ui/IconButton';

export function ArticleToolbar({ article, onDelete }: { article: Article; onDelete: () => void }) {
  const { t } = useTranslation();
  const { setRead } = useArticleActions(article.id);
  const isRead = article.readAt !== null;
  return (
    <FloatingPill>
      <IconButton
        icon={isRead ? 'checkmark-circle' : 'checkmark-circle-outline'}
        color={isRead ? 'success' : 'textSecondary'}
        label={t(isRead ? 'article.markUnread' : 'article.markRead')}
        onPress={() => void setRead(!isRead)}
      />
      <IconButton icon="share-outline" label={t('common.share')} onPress={() => shareLink(article.originalUrl)} />
      <IconButton icon="trash-outline" label={t('common.delete')} onPress={onDelete} />
    </FloatingPill>
  );
}
