import { useNavigation } from '@react-navigation/native';
import { setImportFile } from '../store/importFileStore';
import { showErrorToast } from '../utils/ui/errorMessages';
import { useServices } from './useServices';

/** Returns a function that opens the system file picker, then the import sheet for the picked file. */
export function useImportFilePicker(): () => void {
  const navigation = useNavigation();
  const { backupFiles } = useServices();

  async function pickFile() {
    const file = await backupFiles.pickImportFile();
    if (!file) return;
    setImportFile(file);
    navigation.navigate('Import');
  }

  return () => void pickFile().catch(showErrorToast);
}
