import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export const TOAST_TYPE = 'pill';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;

export interface ToastContent {
  message: string;
  tone?: 'success' | 'info' | 'error';
  onUndo?: () => void;
}

export function showToast(content: ToastContent): void {
  const visibilityTime = content.onUndo || content.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type: TOAST_TYPE, props: content, visibilityTime });
  AccessibilityInfo.announceForAccessibility(content.message);
}
