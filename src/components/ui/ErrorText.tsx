import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function ErrorText({ message }: { message: string | null }) {
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (message === null) return null;
  return (
    <View className="flex-row gap-1.5 px-1">
      <Icon name="alert-circle" size={17} color="danger" />
      <AppText variant="metadata" color="danger" role="alert" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
