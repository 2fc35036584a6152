import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPairingCode } from '../../../dev/standIns/createPairingCode';

/** fireEvent ignores an unmounted element, and the app can render after an await, so both steps share one task. */
function fireWhenFound(getElement, eventName, ...eventArguments) {
  return waitFor(() => void fireEvent(getElement(), eventName, ...eventArguments));
}

export function pressControl(role, name) {
  return fireWhenFound(() => screen.getByRole(role, { name, disabled: false }), 'press');
}

export const pressButton = (name) => pressControl('button', name);
export const openTab = (name) => pressControl('tab', name);
export const openArticle = (title) => pressControl('link', title);

export function fillField(label, text) {
  return fireWhenFound(() => screen.getByLabelText(label), 'changeText', text);
}

export function runAccessibilityAction(role, name, actionName) {
  return fireWhenFound(() => screen.getByRole(role, { name }), 'accessibilityAction', { nativeEvent: { actionName } });
}

export function openAddLink() {
  // An empty list has a second button with this name.
  return fireWhenFound(() => screen.getAllByRole('button', { name: 'Add link' })[0], 'press');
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
