import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface SectionProps extends PropsWithChildren {
  title: string;
  caption?: string;
}

export function Section({ title, caption, children }: SectionProps) {
  return (
    <View className="gap-2">
      <AppText variant="badge" color="textMuted" role="heading" className="px-1">
        {title}
      </AppText>
      {children}
      {caption !== undefined && (
        <AppText variant="caption" color="textMuted" className="px-1">
          {caption}
        </AppText>
      )}
    </View>
  );
}
