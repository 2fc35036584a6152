import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { countQueuedShares, useShareQueueStore } from '../store/shareQueueStore';
import { useServices } from './useServices';

/** Navigates for events from outside the app: the oldest queued share opens its sheet, and a reminder opens Home. */
export function useExternalNavigation(
  navigation: NavigationContainerRef<ReactNavigation.RootParamList>,
  isReady: boolean,
): void {
  const { notifications } = useServices();
  const share = useShareQueueStore((state) => state.shares[0]);

  useEffect(() => {
    if (!isReady || !share) return;
    Keyboard.dismiss();
    navigation.navigate('SaveShare', { share });
  }, [navigation, isReady, share]);

  useEffect(() => {
    if (!isReady) return;
    return notifications.subscribeToReminderTaps(() => {
      // Returning to Home would dismiss the sheet of an unsaved share.
      if (countQueuedShares() === 0) navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    });
  }, [navigation, isReady, notifications]);
}
