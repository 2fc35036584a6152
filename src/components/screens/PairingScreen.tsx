import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../utils/ui/errorMessages';
import { usePairing } from '../../hooks/pairingQueries';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import type { StackRouteProps } from '../navigation/routes';
import { StackHeader } from '../navigation/StackHeader';
import { PairedDesktop } from '../pairing/PairedDesktop';
import { PairingSteps } from '../pairing/PairingSteps';
import { Button } from '../ui/Button';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { ScreenShell } from '../ui/ScreenShell';

export function PairingScreen({ navigation }: StackRouteProps<'Pairing'>) {
  const { t } = useTranslation();
  const pairing = usePairing();
  const { requestAccess } = usePermission('camera', useServices().cameraPermission);

  function openScanner() {
    // The sheet explains a refusal, so it opens with either answer.
    requestAccess().then(() => navigation.navigate('PairDesktop'), showErrorToast);
  }

  return (
    <ScreenShell
      header={<StackHeader title={t('pairing.title')} />}
      footer={
        pairing === null && (
          <Button icon="qr-code-outline" label={t('pairing.scan')} onPress={openScanner} className="flex-1" />
        )
      }
    >
      <ScreenScrollView>
        {pairing === null && <PairingSteps />}
        {pairing && <PairedDesktop pairing={pairing} onScan={openScanner} />}
      </ScreenScrollView>
    </ScreenShell>
  );
}
