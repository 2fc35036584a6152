import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface NoticeProps extends PropsWithChildren {
  icon: IconName;
  color?: ColorToken;
  title: string;
  message: string;
}

export function Notice({ icon, color, title, message, children }: NoticeProps) {
  return (
    <Card className="gap-4 p-4">
      <View className="flex-row gap-3" accessible aria-live="polite">
        <IconTile icon={icon} color={color} size={40} />
        <View className="flex-1 gap-0.5">
          <AppText variant="button">{title}</AppText>
          <AppText variant="body" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}
