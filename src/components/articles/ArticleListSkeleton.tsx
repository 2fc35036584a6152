import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonLine } from '../ui/SkeletonLine';

const TITLE_WIDTHS = ['84%', '66%', '76%', '58%'] as const;

export function ArticleListSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton>
        {TITLE_WIDTHS.map((titleWidth) => (
          <Card key={titleWidth} className="gap-3.5 p-4 pb-5">
            <View className="flex-row items-center gap-2">
              <SkeletonLine width={24} height={24} />
              <SkeletonLine width="36%" />
            </View>
            <SkeletonLine width={titleWidth} height={16} />
            <SkeletonLine width="100%" />
            <SkeletonLine width="64%" />
          </Card>
        ))}
      </Skeleton>
    </View>
  );
}
