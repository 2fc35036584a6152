import { SEAGRASS_ARTICLE } from '../dev/samples/articles/englishArticles';
import { expect, test } from './support/companionFixtures';

test('renders markup in a title as text', async ({ page, desktop }) => {
  const device = await desktop.pairDevice('iPhone');
  await device.sendArticle(SEAGRASS_ARTICLE, { title: '<b>Bold</b> & <img src="missing.png">' });

  await page.goto(desktop.windowUrl);

  await expect(page.getByText('<b>Bold</b> & <img src="missing.png">')).toBeVisible();
});

test('shows a device that pairs while the window is open', async ({ page, desktop }) => {
  await page.goto(desktop.windowUrl);
  await expect(page.getByText('No devices yet')).toBeVisible();

  await desktop.pairDevice('Kitchen iPad');

  await expect(page.getByRole('region', { name: 'Paired devices' }).getByRole('listitem')).toHaveText([/Kitchen iPad/]);
});

test('removes a device after confirmation', async ({ page, desktop }) => {
  await desktop.pairDevice('Kitchen iPad');
  await page.goto(desktop.windowUrl);

  await page.getByRole('button', { name: 'Remove Kitchen iPad' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();

  await expect(page.getByText('No devices yet')).toBeVisible();
});

test('replaces the QR image when a new code is requested', async ({ page, desktop }) => {
  await page.goto(desktop.windowUrl);
  const image = page.getByRole('img', { name: 'Pairing QR code' });
  const previousSource = await image.getAttribute('src');

  await page.getByRole('button', { name: 'New code' }).click();

  await expect(image).not.toHaveAttribute('src', String(previousSource));
});

test('sets the synced directory', async ({ page, desktop }) => {
  await page.goto(desktop.windowUrl);

  await page.getByRole('button', { name: 'Set folder' }).click();
  await page.getByLabel('Folder path').pressSequentially(desktop.syncedDirectory);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('listitem').filter({ hasText: desktop.syncedDirectory })).toContainText('Available');
});

test('opens a dialog again after it was cancelled', async ({ page, desktop }) => {
  await page.goto(desktop.windowUrl);
  await page.getByRole('button', { name: 'Set folder' }).click();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.locator('dialog')).toHaveCount(0);

  await page.getByRole('button', { name: 'Set folder' }).click();

  await expect(page.getByLabel('Folder path')).toBeFocused();
});

test('keeps typed text while the status changes', async ({ page, desktop }) => {
  await page.goto(desktop.windowUrl);
  await page.getByRole('button', { name: 'Set folder' }).click();
  await page.getByLabel('Folder path').fill('~/Sy');

  desktop.model.setAvailability('turnedOff');
  await desktop.companion.refreshModelStatus();
  await page.getByText('Apple Intelligence is turned off').waitFor();
  await page.keyboard.type('nc');

  await expect(page.getByLabel('Folder path')).toHaveValue('~/Sync');
});

test('says so when the companion has stopped', async ({ page, desktop, contextMonitor }) => {
  contextMonitor.allowError(/net::ERR_CONNECTION_REFUSED/);
  await page.goto(desktop.windowUrl);

  await page.route('**/status', (route) => route.abort('connectionrefused'));

  await expect(page.getByRole('alert')).toContainText('Moonmark isn’t running');
});
