import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SummaryState } from '../../db/model';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const STATE_STYLES = {
  pending: { icon: 'time-outline', color: 'textSecondary' },
  summarizing: { icon: 'sparkles', color: 'accent' },
  sentToDesktop: { icon: 'desktop-outline', color: 'warning' },
  failed: { icon: 'alert-circle-outline', color: 'danger' },
  done: { icon: 'sparkles', color: 'accent' },
} as const;

export function StateBadge({ state, detail }: { state: SummaryState; detail?: ReactNode }) {
  const { t } = useTranslation();
  const { icon, color } = STATE_STYLES[state];
  return (
    <View className="flex-row flex-wrap items-center gap-x-1">
      <Icon name={icon} size={15} color={color} />
      <AppText variant="badge" color={color} className="ml-0.5">
        {t(`summaryStates.${state}`)}
      </AppText>
      {detail && (
        <AppText variant="metadata" color="textMuted" className="shrink">
          · {detail}
        </AppText>
      )}
    </View>
  );
}
