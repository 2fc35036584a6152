import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { DesktopMode, Pairing } from '../../db/model';
import { useDesktopConnection } from '../../hooks/pairingQueries';
import { useDateLocale } from '../../hooks/useDateLocale';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { DisclosureRow } from '../ui/DisclosureRow';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { OptionRow } from '../ui/OptionRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { DesktopHeading } from './DesktopHeading';

const DESKTOP_MODES = ['fallback', 'always'] as const;

const CONNECTION_STYLES = {
  checking: { icon: 'sync', color: 'accent' },
  connected: { icon: 'checkmark-circle', color: 'success' },
  unanswered: { icon: 'hourglass', color: 'warning' },
  cloudUnavailable: { icon: 'cloud-offline', color: 'danger' },
  directoryUnavailable: { icon: 'cloud-offline', color: 'danger' },
} as const;

export function PairedDesktop({ pairing, onScan }: { pairing: Pairing; onScan: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pipeline, desktopCloud } = useServices();
  const { settings, changeSettings } = useSettings();
  const connection = useDesktopConnection(pairing) ?? 'checking';
  const status =
    connection === 'cloudUnavailable' && desktopCloud.selectDirectory ? 'directoryUnavailable' : connection;
  const pairingDate = new Date(pairing.pairedAt).toLocaleDateString(useDateLocale(), {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
  });

  async function selectMode(desktopMode: DesktopMode) {
    await changeSettings({ desktopMode });
    await pipeline.processPendingArticles('change');
  }

  return (
    <>
      <DesktopHeading title={pairing.desktopName} message={t('pairing.pairedOn', { date: pairingDate })} />
      <Notice
        {...CONNECTION_STYLES[status]}
        title={t(`pairing.connection.${status}.title`)}
        message={t(`pairing.connection.${status}.message`)}
      />
      <Section title={t('pairing.mode')}>
        <RowGroup>
          {DESKTOP_MODES.map((mode) => (
            <OptionRow
              key={mode}
              role="radio"
              title={t(`pairing.modes.${mode}.title`)}
              description={t(`pairing.modes.${mode}.description`)}
              isSelected={settings?.desktopMode === mode}
              onPress={() => void selectMode(mode)}
            />
          ))}
        </RowGroup>
      </Section>
      <RowGroup>
        <DisclosureRow
          leading={<IconTile icon="qr-code" />}
          title={t('pairing.scan')}
          description={t('pairing.pairAnother')}
          onPress={onScan}
        />
        <DisclosureRow
          leading={<IconTile icon="unlink" color="danger" />}
          title={t('pairing.unpair')}
          onPress={() => navigation.navigate('UnpairDesktop', { desktopName: pairing.desktopName })}
        />
      </RowGroup>
    </>
  );
}
