import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { EmptyStateIllustration } from './EmptyStateIllustration';
import type { IconName } from './Icon';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** Fills a screen that has no content. Its children are the next steps, as buttons. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center px-2 py-4">
      <EmptyStateIllustration icon={icon} />
      <AppText variant="headline" role="heading" className="mt-5 text-center">
        {title}
      </AppText>
      <AppText variant="body" color="textSecondary" className="mt-1.5 max-w-[320px] text-center">
        {message}
      </AppText>
      <View className="mt-6 gap-3">{children}</View>
    </View>
  );
}
