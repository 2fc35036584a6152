import { useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { Article } from '../../db/model';
import { AppText } from '../ui/AppText';
import { Excerpt } from './Excerpt';
import { PendingReasonText } from './PendingReasonText';
import { StateBadge } from './StateBadge';
import { SummarySkeleton } from './SummarySkeleton';

export function CardSummary({ article }: { article: Article }) {
  const { summaryState } = article;
  // Only a summary that arrives on screen fades in, not one that is scrolled into view.
  const [wasDoneOnMount] = useState(summaryState === 'done');

  if (summaryState === 'done') {
    return (
      <Animated.View entering={wasDoneOnMount ? undefined : FadeIn}>
        <AppText variant="body" color={article.readAt === null ? 'textSecondary' : 'textMuted'}>
          {article.shortSummary ?? article.longSummary?.[0]}
        </AppText>
      </Animated.View>
    );
  }

  const hasReason = summaryState === 'pending' || summaryState === 'failed';
  return (
    <View className="gap-3 pt-1">
      <StateBadge state={summaryState} detail={hasReason && <PendingReasonText article={article} />} />
      {summaryState === 'summarizing' ? <SummarySkeleton /> : <Excerpt article={article} numberOfLines={2} />}
    </View>
  );
}
