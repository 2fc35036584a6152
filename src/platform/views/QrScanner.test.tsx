import { fireEvent, render, screen } from '@testing-library/react-native';
import { QrScanner } from './QrScanner';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

it('scans only QR codes', () => {
  render(<QrScanner onScan={jest.fn()} />);

  expect(screen.root).toHaveProp('barcodeScannerSettings', { barcodeTypes: ['qr'] });
});

it('reports the payload of a scanned code', () => {
  const onScan = jest.fn();
  render(<QrScanner onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: '{"v":1}' });

  expect(onScan).toHaveBeenCalledWith('{"v":1}');
});
