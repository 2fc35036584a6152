import { FAILING_LINKS } from '../../dev/samples/failingLinks';
import { fillField, pressButton, saveShare, sendShare } from '../actions/userActions';
import { captureState } from './captureState';
import { BREAD_LINK } from './sampleLinks';

captureState('share-title', { expected: 'Save link' }, (page) => sendShare(page, BREAD_LINK.url, BREAD_LINK.title));

captureState('share-title-placeholder', { expected: 'Title appears after saving' }, (page) =>
  sendShare(page, BREAD_LINK.url),
);

captureState('share-no-link', { expected: 'No link found' }, (page) => sendShare(page, 'See you at eight'));

captureState('share-saved', { expected: /^Saved$/, hasToast: true }, (page) => saveShare(page, FAILING_LINKS.notFound));

captureState('share-already-saved', { expected: 'Already saved', hasToast: true }, (page) =>
  saveShare(page, BREAD_LINK),
);

captureState('share-save-failed', { expected: 'This device is out of storage' }, async (page) => {
  await sendShare(page, BREAD_LINK.url, BREAD_LINK.title);
  await page.getByRole('radio', { name: 'Food' }).click();
  await page.evaluate(() => moonmarkDev.setFaults({ isDiskFull: true }));
  await pressButton(page, 'Save');
});

captureState('add-link-empty', { expected: 'Paste' }, (page) => pressButton(page, 'Add link'));

captureState('add-link-invalid', { expected: 'Only web links' }, async (page) => {
  await pressButton(page, 'Add link');
  await fillField(page, 'Link', 'ftp://example.com/report');
  await pressButton(page, 'Save');
});

captureState('add-link-discard', { expected: 'Close without saving?' }, async (page) => {
  await pressButton(page, 'Add link');
  await fillField(page, 'Link', 'example.com/a-long-read');
  await pressButton(page, 'Close');
});
