import { FAILING_LINKS } from '../../dev/samples/failingLinks';
import {
  dragElement,
  getCard,
  getVisibleText,
  openTab,
  pairDesktop,
  pressButton,
  saveShare,
  startDrag,
} from '../actions/userActions';
import { captureState } from './captureState';
import { BREAD_LINK, MEMO_LINK, SEAGRASS_LINK, SQLITE_LINK, saveFailedArticle } from './sampleLinks';

captureState('startup-splash', { expected: (page) => page.locator('img').locator('..') }, (page) =>
  page.evaluate(() => {
    moonmarkDev.setFaults({ isSqlHeld: true });
    moonmarkDev.restartApp();
  }),
);

captureState('startup-storage-error', { expected: 'Your library can’t be opened' }, (page) =>
  page.evaluate(() => {
    moonmarkDev.setFaults({ isStorageUnavailable: true });
    moonmarkDev.restartApp();
  }),
);

captureState(
  'startup-unexpected-error',
  { expected: 'Something went wrong', allowedError: /hasRenderError/ },
  async (page) => {
    await page.evaluate(() => moonmarkDev.setFaults({ hasRenderError: true }));
    await getCard(page, SEAGRASS_LINK.title).click();
    await pressButton(page, 'Open full text');
  },
);

captureState('home-loading', { expected: (page) => page.getByRole('progressbar') }, async (page) => {
  await page.evaluate(() => {
    moonmarkDev.setFaults({ sqlDelayMs: 500 });
    moonmarkDev.restartApp();
  });
  await page.getByRole('progressbar').waitFor();
  await page.evaluate(() => moonmarkDev.setFaults({ isSqlHeld: true }));
});

captureState('home-empty', { expected: 'Nothing to read.', isLibraryEmpty: true });

captureState('home-list', { expected: SEAGRASS_LINK.title });

captureState('home-pending-and-failed', { expected: 'Waiting for a connection' }, async (page) => {
  await saveFailedArticle(page);
  await page.evaluate(() => moonmarkDev.network.setOnline(false));
  await saveShare(page, FAILING_LINKS.unreachable);
});

captureState('home-pending-without-ai', { expected: 'Opening lines', isLibraryEmpty: true }, async (page) => {
  await page.evaluate(() => moonmarkDev.summarizer.setStatus('unsupported'));
  await saveShare(page, MEMO_LINK);
  await pressButton(page, 'Dismiss suggestions');
  await saveShare(page, FAILING_LINKS.pdf);
  await saveShare(page, BREAD_LINK);
});

captureState('home-summarizing', { expected: 'Summarizing', isLibraryEmpty: true }, async (page) => {
  await saveShare(page, SEAGRASS_LINK);
  await pressButton(page, 'Dismiss suggestions');
  await getVisibleText(page, 'Volunteers restored').waitFor();
  await page.evaluate(() => moonmarkDev.summarizer.setDelay(60_000));
  await saveShare(page, SQLITE_LINK);
});

captureState('home-waiting-for-desktop', { expected: 'Waiting for desktop', isLibraryEmpty: true }, async (page) => {
  await page.evaluate(() => moonmarkDev.summarizer.setStatus('unsupported'));
  await pairDesktop(page);
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await saveShare(page, SQLITE_LINK);
  await pressButton(page, 'Dismiss suggestions');
});

captureState('home-swipe-read', { expected: MEMO_LINK.title }, (page) =>
  startDrag(getCard(page, MEMO_LINK.title), 115, 0),
);

captureState('home-swipe-delete', { expected: MEMO_LINK.title }, (page) =>
  startDrag(getCard(page, MEMO_LINK.title), -115, 0),
);

captureState('home-undo', { expected: 'Marked as read', hasToast: true }, (page) =>
  dragElement(getCard(page, MEMO_LINK.title), 160, 0),
);

captureState('home-category-suggestion', { expected: 'Volunteers restored', isLibraryEmpty: true }, (page) =>
  saveShare(page, SEAGRASS_LINK),
);
