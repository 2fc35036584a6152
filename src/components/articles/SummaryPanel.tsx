import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Article } from '../../db/model';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { StateBadge } from './StateBadge';

export function SummaryPanel({ article }: { article: Article }) {
  const { t } = useTranslation();
  const paragraphs = article.longSummary ?? [article.shortSummary];
  return (
    <Card isHighlighted className="gap-3 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <StateBadge state="done" />
        {article.summarySource && (
          <AppText variant="metadata" color="textMuted">
            {t(`article.summarySources.${article.summarySource}`)}
          </AppText>
        )}
      </View>
      {paragraphs.map((paragraph, index) => (
        <AppText key={index} variant="prose" selectable>
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}
