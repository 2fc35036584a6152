import { isStorageFullError } from '../../db/isStorageFullError';
import { i18n } from '../../i18n/i18n';
import { showToast } from '../../utils/ui/showToast';

export function getErrorMessage(error: unknown): string {
  return i18n.t(isStorageFullError(error) ? 'errors.storageFull' : 'errors.actionFailed');
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), tone: 'error' });
}
