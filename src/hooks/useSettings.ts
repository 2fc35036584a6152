import type { Settings } from '../db/model';
import { getSettings, updateSettings } from '../services/settings/settings';
import { showErrorToast } from '../utils/ui/errorMessages';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useServices } from './useServices';

export function useSettings() {
  const { database } = useServices();
  return {
    settings: useDatabaseQuery(['settings'], getSettings),
    changeSettings: (changes: Partial<Settings>) => updateSettings(database, changes).catch(showErrorToast),
  };
}
