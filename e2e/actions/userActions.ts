import type { Locator, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

const POINTER_STEP_COUNT = 12;

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getCard(page: Page, title: string): Locator {
  return page.getByRole('link').filter({ hasText: title });
}

/** Other tabs stay mounted, so text is matched only where it is visible. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).first().click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function sendShare(page: Page, text: string, title: string | null = null) {
  await page.evaluate((share) => moonmarkDev.shareSource.sendShare(share), { text, title });
}

async function submitSheet(page: Page, buttonName = 'Save') {
  await pressButton(page, buttonName);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function saveShare(page: Page, { url, title }: { url: string; title: string | null }) {
  await sendShare(page, url, title);
  await submitSheet(page);
}

export async function addLink(page: Page, url: string) {
  await pressButton(page, 'Add link');
  await fillField(page, 'Link', url);
  await submitSheet(page);
}

/** Leaves the mouse button down. */
export async function startDrag(target: Locator, offsetX: number, offsetY: number) {
  const { mouse } = target.page();
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  await mouse.down();
  // A press is reported after a delay, and the drag starts from it.
  await target.page().waitForTimeout(200);
  await mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: POINTER_STEP_COUNT });
}

export async function dragElement(target: Locator, offsetX: number, offsetY: number) {
  await startDrag(target, offsetX, offsetY);
  await target.page().mouse.up();
}

export async function pickImportFile(page: Page, name: string, content: string | Buffer) {
  await openTab(page, 'Settings');
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Import JSON');
  await (await fileChooserPromise).setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(content) });
}

export async function openPairing(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Desktop summaries');
}

export async function openScanner(page: Page) {
  await pressButton(page, 'Scan QR');
  await getVisibleText(page, 'Point at the code on your Mac').waitFor();
}

export async function scanPairingCode(page: Page, overrides = {}) {
  await openScanner(page);
  await page.evaluate((fields) => moonmarkDev.views.scanCode(moonmarkDev.createPairingCode(fields)), overrides);
}

export async function pairDesktop(page: Page) {
  await openPairing(page);
  await scanPairingCode(page);
  await submitSheet(page, 'Pair');
}

export async function downloadExport(page: Page): Promise<Buffer> {
  await openTab(page, 'Settings');
  await pressButton(page, 'Export JSON');
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Save or share file');
  return readFile(await (await downloadPromise).path());
}
