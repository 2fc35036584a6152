import { act, fireEvent, screen } from '@testing-library/react-native';
import { createPairingCode } from '../../../dev/standIns/createPairingCode';

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export const pressButton = (name) => pressControl('button', name);
export const openTab = (name) => pressControl('tab', name);
export const openArticle = (title) => pressControl('link', title);

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function runAccessibilityAction(role, name, actionName) {
  fireEvent(await screen.findByRole(role, { name }), 'accessibilityAction', { nativeEvent: { actionName } });
}

export async function openAddLink() {
  // An empty list has a second button with this name.
  fireEvent.press((await screen.findAllByRole('button', { name: 'Add link' }))[0]);
}

export async function saveShare(app, url) {
  app.sendShare(url);
  await pressButton('Save');
  await screen.findByText(/^(Saved|Already saved)$/);
}

export async function openPairing() {
  await openTab('Settings');
  await pressButton('Desktop summaries');
}

export async function scanCode(app, code = createPairingCode()) {
  await pressButton('Scan QR');
  await screen.findByText('Point at the code on your Mac');
  act(() => app.views.scanCode(code));
}

export async function pairDesktop(app) {
  await openPairing();
  await scanCode(app);
  await pressButton('Pair');
  await screen.findByRole('button', { name: 'Unpair' });
}

export async function importFile(app, text) {
  app.backupFiles.setImportFile('backup.json', text);
  await openTab('Settings');
  await pressButton('Import JSON');
}
