import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Article } from '../../db/model';
import { useArticleActions } from '../../hooks/useArticleActions';
import { usePendingReason } from '../../hooks/usePendingReason';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Excerpt } from './Excerpt';
import { StateBadge } from './StateBadge';
import { SummarySkeleton } from './SummarySkeleton';

/** Says why an article has no summary yet, and what the user can do about it. */
export function UnfinishedSummaryPanel({ article }: { article: Article }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { retrySummary } = useArticleActions(article.id);
  const pendingReason = usePendingReason(article);
  const { summaryState } = article;

  if (summaryState === 'summarizing') {
    return (
      <Card isHighlighted className="gap-4 p-4 pb-5">
        <StateBadge state={summaryState} />
        <SummarySkeleton />
      </Card>
    );
  }

  const reason = summaryState === 'sentToDesktop' ? summaryState : pendingReason;
  const canRetry = summaryState === 'failed' || reason === article.failureReason;
  return (
    <Card className="gap-3 p-4">
      <StateBadge state={summaryState} />
      <View className="gap-1">
        <AppText variant="cardTitle">{t(`reasons.${reason}.cause`)}</AppText>
        <AppText variant="body" color="textSecondary">
          {t(`reasons.${reason}.advice`)}
        </AppText>
      </View>
      <Excerpt article={article} numberOfLines={4} />
      {canRetry && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('article.retrySummary')}
          onPress={() => void retrySummary()}
        />
      )}
      {(reason === 'unsupported' || reason === 'sentToDesktop') && (
        <Button
          variant="secondary"
          icon="desktop-outline"
          label={t('pairing.title')}
          onPress={() => navigation.navigate('Pairing')}
        />
      )}
    </Card>
  );
}
