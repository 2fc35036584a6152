import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePairing } from '../../hooks/pairingQueries';
import { useServices } from '../../hooks/useServices';
import { Button } from '../ui/Button';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { DesktopHeading } from './DesktopHeading';
import type { PairingScan } from './PairingScanner';

export function PairingConfirmation({ payload, scannedAt }: PairingScan) {
  const { t } = useTranslation();
  const {
    desktopLink,
    pipeline,
    desktopCloud: { selectDirectory },
  } = useServices();
  const [directoryUri, setDirectoryUri] = useState<string | null>(null);
  const [wasDirectoryRefused, setWasDirectoryRefused] = useState(false);
  // Read once, because the new pairing is committed before this sheet closes.
  const [replacedPairing] = useState(usePairing());

  async function pairDesktop() {
    await desktopLink.pairDesktop(payload, { directoryUri, scannedAt });
    void pipeline.processPendingArticles('change');
  }

  if (selectDirectory && directoryUri === null) {
    const pickDirectory = () => void selectDirectory().then(setDirectoryUri, () => setWasDirectoryRefused(true));
    return (
      <Sheet
        title={t('pairing.directoryTitle')}
        errorMessage={wasDirectoryRefused ? t('pairing.directoryRefused') : null}
        footer={<Button icon="folder-open-outline" label={t('pairing.chooseDirectory')} onPress={pickDirectory} />}
      >
        <DesktopHeading title={payload.desktopName} message={t('pairing.directoryMessage')} />
      </Sheet>
    );
  }

  return (
    <ConfirmationSheet
      title={t('pairing.confirmTitle')}
      confirmLabel={t(replacedPairing ? 'pairing.replace' : 'pairing.pair')}
      confirmVariant="primary"
      onConfirm={pairDesktop}
    >
      <DesktopHeading title={payload.desktopName} message={t('pairing.confirmMessage')} />
      {replacedPairing && (
        <Notice
          icon="swap-horizontal"
          color="warning"
          title={t('pairing.replaceTitle', { name: replacedPairing.desktopName })}
          message={t('pairing.replaceMessage')}
        />
      )}
    </ConfirmationSheet>
  );
}
