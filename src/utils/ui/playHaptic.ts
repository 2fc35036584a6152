import * as Haptics from 'expo-haptics';

/** A device without a haptic engine rejects; the action that the feedback accompanies must not fail with it. */
export function playHaptic(kind: 'success' | 'impact'): void {
  const feedback =
    kind === 'success'
      ? Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
      : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  void Promise.allSettled([feedback]);
}
