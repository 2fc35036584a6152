import { openPairing, openScanner, pairDesktop, pressButton, scanPairingCode } from '../actions/userActions';
import { captureState } from './captureState';

captureState('pairing-steps', { expected: 'How to pair' }, openPairing);

captureState('pairing-camera-denied', { expected: 'Camera access is off' }, async (page) => {
  await page.evaluate(() => moonmarkDev.cameraPermission.setPromptResult(false));
  await openPairing(page);
  await pressButton(page, 'Scan QR');
});

captureState('pairing-scanning', { expected: 'Point at the code' }, async (page) => {
  await openPairing(page);
  await openScanner(page);
});

const SCAN_STATES = [
  ['invalid-code', 'Not a Moonmark code', { secret: '' }],
  ['expired-code', 'This code has expired', { expiresAt: '2020-01-01T00:00:00.000Z' }],
  ['confirm', 'Pair with this Mac?', {}],
] as const;

for (const [name, expected, overrides] of SCAN_STATES) {
  captureState(`pairing-${name}`, { expected }, async (page) => {
    await openPairing(page);
    await scanPairingCode(page, overrides);
  });
}

captureState('pairing-android-directory', { expected: 'Choose the synced folder' }, async (page) => {
  await page.evaluate(() => {
    moonmarkDev.desktopCloud.selectDirectory = async () => null;
  });
  await openPairing(page);
  await scanPairingCode(page);
});

captureState('pairing-replace', { expected: 'This replaces Studio Mac' }, async (page) => {
  await pairDesktop(page);
  await scanPairingCode(page, { desktopName: 'Kitchen iMac' });
});

captureState('pairing-waiting', { expected: 'Your Mac has not answered' }, pairDesktop);

captureState('pairing-connected', { expected: 'Connected' }, async (page) => {
  await pairDesktop(page);
  await page.evaluate(() => moonmarkDev.desktopCloud.acknowledgeRegistrations());
});

captureState('pairing-cloud-unavailable', { expected: 'iCloud is unavailable' }, async (page) => {
  await page.evaluate(() => moonmarkDev.desktopCloud.setAvailability('refusing'));
  await pairDesktop(page);
});

captureState('pairing-unpair', { expected: 'Unpair this Mac?' }, async (page) => {
  await pairDesktop(page);
  await pressButton(page, 'Unpair');
});
