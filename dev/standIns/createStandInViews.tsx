import { useEffect } from 'react';
import { Text } from 'react-native';
import type { NetworkMonitor } from '../../src/platform/Dependencies';
import type { NativeViews, PageViewProps, QrScannerProps } from '../../src/platform/NativeViews';
import { createEmitter } from '../../src/utils/createEmitter';
import { createStandInNetwork } from './createStandInNetwork';
import { StaticPageView } from './views/StaticPageView';
import { CameraSurface } from './views/CameraSurface';
import { WheelTimePicker } from './views/WheelTimePicker';

export interface StandInViews extends NativeViews {
  /** Delivers `payload` to the mounted QrScanner, if there is one. */
  scanCode: (payload: string) => void;
}

/** PageView reports an error when it loads while `network` is offline. */
export function createStandInViews(network: NetworkMonitor = createStandInNetwork()): StandInViews {
  const scanEmitter = createEmitter<string>();

  function PageView(props: PageViewProps) {
    return (
      <StaticPageView {...props} network={network}>
        <Text>{props.url}</Text>
      </StaticPageView>
    );
  }

  function QrScanner({ onScan }: QrScannerProps) {
    useEffect(() => scanEmitter.subscribe(onScan), [onScan]);
    return <CameraSurface />;
  }

  return {
    PageView,
    QrScanner,
    TimePicker: WheelTimePicker,
    timePickerPresentation: 'inline',
    scanCode: scanEmitter.emit,
  };
}
