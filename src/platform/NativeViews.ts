import type { ComponentType, Ref } from 'react';

export interface PageNavigationState {
  url: string;
  canGoBack: boolean;
  canGoForward: boolean;
}

export interface PageViewHandle {
  goBack(): void;
  goForward(): void;
  reload(): void;
}

export interface PageViewProps {
  ref: Ref<PageViewHandle>;
  url: string;
  /** `progress` is between 0 and 1. */
  onProgress: (progress: number) => void;
  onNavigate: (state: PageNavigationState) => void;
  /** The page failed to load or its process ended. Remount the view to retry. */
  onError: () => void;
}

export interface QrScannerProps {
  /** Called repeatedly while a code is in view. */
  onScan: (payload: string) => void;
}

export interface TimePickerProps {
  /** Local time as `HH:mm`. */
  time: string;
  /** BCP 47 tag for the picker's own text. */
  locale: string;
  onChange: (time: string) => void;
  /** Called when a dialog closes without a selection. */
  onCancel: () => void;
}

/** Views that exist only on a phone. PageView and QrScanner fill their parent. */
export interface NativeViews {
  PageView: ComponentType<PageViewProps>;
  QrScanner: ComponentType<QrScannerProps>;
  TimePicker: ComponentType<TimePickerProps>;
  /** An `inline` picker reports every change. A `dialog` opens on mount, has its own buttons and reports once. */
  timePickerPresentation: 'inline' | 'dialog';
}
