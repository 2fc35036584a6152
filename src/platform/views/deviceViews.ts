import { Platform } from 'react-native';
import type { NativeViews } from '../NativeViews';
import { DialogTimePicker } from './DialogTimePicker';
import { InlineTimePicker } from './InlineTimePicker';
import { PageView } from './PageView';
import { QrScanner } from './QrScanner';

export const deviceViews: NativeViews = {
  PageView,
  QrScanner,
  TimePicker: Platform.OS === 'android' ? DialogTimePicker : InlineTimePicker,
  timePickerPresentation: Platform.OS === 'android' ? 'dialog' : 'inline',
};
