import type { Page } from '@playwright/test';
import { FAILING_LINKS } from '../../dev/samples/failingLinks';
import { getCard, saveShare } from '../actions/userActions';
import { expect } from '../support/fixtures';

export const SEAGRASS_LINK = { url: 'https://tidalreview.example/seagrass-meadows', title: 'Seagrass is coming back' };
export const MEMO_LINK = {
  url: 'https://marginnotes.example/memo-before-meeting',
  title: 'Write the memo before the meeting',
};
export const SQLITE_LINK = {
  url: 'https://lowlevel.example/sqlite-power-cut',
  title: 'How SQLite survives a power cut',
};
export const BREAD_LINK = { url: 'https://slowkitchen.example/cold-dough', title: 'A better loaf from a colder dough' };

export async function saveFailedArticle(page: Page) {
  await saveShare(page, FAILING_LINKS.signIn);
  await expect(async () => {
    await page.evaluate(() => moonmarkDev.simulateForeground());
    await expect(getCard(page, FAILING_LINKS.signIn.title)).toContainText('Failed', { timeout: 500 });
  }).toPass();
}
