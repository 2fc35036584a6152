import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../../theme/tokens';
import { AppText } from './AppText';

export interface RowProps {
  title: string;
  description?: string;
  value?: string;
  valueColor?: ColorToken;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Row({ title, description, value, valueColor = 'textMuted', leading, trailing }: RowProps) {
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-2.5">
      {leading}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="row" className="shrink">
            {title}
          </AppText>
          {value !== undefined && (
            <AppText variant="metadata" color={valueColor} className="shrink" numberOfLines={1}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}
