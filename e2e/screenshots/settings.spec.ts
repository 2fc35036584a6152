import type { Page } from '@playwright/test';
import { downloadExport, getButton, openTab, pickImportFile, pressButton } from '../actions/userActions';
import { captureState } from './captureState';

async function toggleReminder(page: Page) {
  await openTab(page, 'Settings');
  await page.getByRole('switch').click();
}

async function openImportPreview(page: Page) {
  const content = await downloadExport(page);
  await page.evaluate(() => moonmarkDev.clearLibrary());
  await pickImportFile(page, 'moonmark-backup.json', content);
  await getButton(page, 'Import').waitFor();
}

captureState('settings-reminder-off', { expected: 'Available' }, (page) => openTab(page, 'Settings'));

captureState('settings-reminder-on', { expected: /^Time$/ }, toggleReminder);

captureState('settings-reminder-denied', { expected: 'Open system settings' }, async (page) => {
  await page.evaluate(() => moonmarkDev.notifications.permission.setPromptResult(false));
  await toggleReminder(page);
});

captureState('settings-time-picker', { expected: 'Reminder time' }, async (page) => {
  await toggleReminder(page);
  await pressButton(page, /^Time/);
});

for (const [status, expected] of [
  ['turnedOff', 'Turned off'],
  ['unsupported', 'Unsupported'],
  ['notReady', 'Downloading'],
] as const) {
  captureState(`settings-ai-${status}`, { expected }, async (page) => {
    await page.evaluate((newStatus) => moonmarkDev.summarizer.setStatus(newStatus), status);
    await openTab(page, 'Settings');
    await page.getByText('Version').hover();
    await page.mouse.wheel(0, 1000);
  });
}

captureState('export-progress', { expected: 'Preparing your backup' }, async (page) => {
  await openTab(page, 'Settings');
  await page.evaluate(() => moonmarkDev.setFaults({ isSqlHeld: true }));
  await pressButton(page, 'Export JSON');
});

captureState('export-result', { expected: 'Your backup is ready' }, async (page) => {
  await openTab(page, 'Settings');
  await pressButton(page, 'Export JSON');
});

captureState('import-preview', { expected: 'New articles' }, openImportPreview);

captureState('import-progress', { expected: 'Importing your articles' }, async (page) => {
  await openImportPreview(page);
  await page.evaluate(() => moonmarkDev.setFaults({ isSqlHeld: true }));
  await pressButton(page, 'Import');
});

captureState('import-result', { expected: 'Import complete' }, async (page) => {
  await openImportPreview(page);
  await pressButton(page, 'Import');
});

captureState('import-unsupported', { expected: 'Unsupported file' }, (page) =>
  pickImportFile(page, 'notes.txt', 'Buy milk'),
);
