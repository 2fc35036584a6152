import { Platform, Share } from 'react-native';
import { showErrorToast } from '../../utils/ui/errorMessages';

export function shareLink(url: string): void {
  // Android ignores `url`, and iOS shares `message` as plain text.
  Share.share(Platform.OS === 'ios' ? { url } : { message: url }).catch(showErrorToast);
}
