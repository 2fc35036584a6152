import { openSettings } from 'expo-linking';
import { showErrorToast } from '../../utils/ui/errorMessages';

export function openSystemSettings(): void {
  openSettings().catch(showErrorToast);
}
