import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePairing } from '../../hooks/pairingQueries';
import { useImportFilePicker } from '../../hooks/useImportFilePicker';
import { DisclosureRow } from '../ui/DisclosureRow';
import { IconTile } from '../ui/IconTile';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function DataSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pickImportFile = useImportFilePicker();
  const pairing = usePairing();
  return (
    <Section title={t('settings.dataAndLinking')}>
      <RowGroup>
        <DisclosureRow
          leading={<IconTile icon="arrow-up-circle" />}
          title={t('export.title')}
          onPress={() => navigation.navigate('Export')}
        />
        <DisclosureRow
          leading={<IconTile icon="arrow-down-circle" />}
          title={t('import.title')}
          onPress={pickImportFile}
        />
        <DisclosureRow
          leading={<IconTile icon="desktop" />}
          title={t('pairing.title')}
          value={t(pairing ? 'pairing.paired' : 'pairing.notPaired')}
          onPress={() => navigation.navigate('Pairing')}
        />
      </RowGroup>
    </Section>
  );
}
