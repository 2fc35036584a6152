import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { parsePairingPayload, type PairingPayload } from '../../services/desktop/protocol/pairingPayload';
import { Notice } from '../ui/Notice';

const VIEWFINDER_CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-3xl border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-3xl border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-3xl border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-3xl border-b-4 border-r-4',
];

const STATUS_STYLES = {
  scanning: { icon: 'qr-code', color: 'accent' },
  invalid: { icon: 'close-circle', color: 'danger' },
  expired: { icon: 'time', color: 'warning' },
} as const;

export interface PairingScan {
  payload: PairingPayload;
  scannedAt: number;
}

/** Keeps scanning after an invalid or expired code. */
export function PairingScanner({ onValidScan }: { onValidScan: (scan: PairingScan) => void }) {
  const { t } = useTranslation();
  const { QrScanner } = useServices().views;
  const [status, setStatus] = useState<keyof typeof STATUS_STYLES>('scanning');

  function handleScan(text: string) {
    const scannedAt = Date.now();
    const result = parsePairingPayload(text, scannedAt);
    if (result.status === 'valid') onValidScan({ payload: result.payload, scannedAt });
    else setStatus(result.status);
  }

  return (
    <View className="gap-3">
      <View className="aspect-square overflow-hidden rounded-2xl bg-fixed-dark">
        <QrScanner onScan={handleScan} />
        <View className="absolute bottom-[18%] left-[18%] right-[18%] top-[18%]">
          {VIEWFINDER_CORNER_CLASSES.map((cornerClasses) => (
            <View key={cornerClasses} className={clsx('absolute h-12 w-12 border-fixed-light', cornerClasses)} />
          ))}
        </View>
      </View>
      <Notice
        {...STATUS_STYLES[status]}
        title={t(`pairing.scanner.${status}.title`)}
        message={t(`pairing.scanner.${status}.message`)}
      />
    </View>
  );
}
