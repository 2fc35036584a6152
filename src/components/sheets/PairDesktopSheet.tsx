import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openSystemSettings } from '../../utils/ui/openSystemSettings';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { PairingConfirmation } from '../pairing/PairingConfirmation';
import { PairingScanner, type PairingScan } from '../pairing/PairingScanner';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

export function PairDesktopSheet() {
  const { t } = useTranslation();
  const { status } = usePermission('camera', useServices().cameraPermission);
  const [scan, setScan] = useState<PairingScan | null>(null);

  if (scan) return <PairingConfirmation {...scan} />;
  if (status !== 'granted') {
    return (
      <Sheet
        title={t('pairing.scan')}
        footer={<Button label={t('common.openSystemSettings')} onPress={openSystemSettings} />}
      >
        <Notice
          icon="videocam-off"
          color="warning"
          title={t('pairing.cameraDeniedTitle')}
          message={t('pairing.cameraDeniedMessage')}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('pairing.scan')}>
      <PairingScanner onValidScan={setScan} />
    </Sheet>
  );
}
