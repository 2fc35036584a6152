import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useImportFilePicker } from '../../hooks/useImportFilePicker';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function EmptyLibrary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pickImportFile = useImportFilePicker();
  return (
    <EmptyState icon="library" title={t('library.emptyTitle')} message={t('library.emptyMessage')}>
      <Button icon="add" label={t('save.addLink')} onPress={() => navigation.navigate('AddLink')} />
      <Button variant="secondary" label={t('library.importBackup')} onPress={pickImportFile} />
    </EmptyState>
  );
}
