import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { AccessibilityInfo } from 'react-native';
import { MEMO_ARTICLE, SEAGRASS_ARTICLE } from '../../dev/samples/articles/englishArticles';
import { createTestApp } from '../helpers/app/createTestApp';
import {
  launchEmptyApp,
  limitDatabaseSize,
  listStoredArticles,
  removeDatabaseSizeLimit,
} from '../helpers/app/storedArticles';
import { fillField, openAddLink, pressButton, saveShare } from '../helpers/app/userActions';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(async () => 'https://a.example/pasted') }));

/** Needs an overflow page, so the write fails while the database size is limited. */
const LONG_URL = `https://a.example/${'a'.repeat(8000)}`;

describe('share sheet', () => {
  it('shows a share that launched the app', async () => {
    const app = await createTestApp();
    app.sendShare('https://a.example/1', 'First');

    app.renderApp();

    expect(await screen.findByText('First')).toBeOnTheScreen();
  });

  it('keeps a share until the database opens', async () => {
    const app = await createTestApp();
    app.openSqlConnection.mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
    app.renderApp();
    await screen.findByText('Your library can’t be opened');
    app.sendShare('https://a.example/1', 'First');

    await pressButton('Retry');

    expect(await screen.findByText('First')).toBeOnTheScreen();
  });

  it.each(['Save', 'Close'])('shows the second of two shares after %s on the first', async (buttonName) => {
    const app = await launchEmptyApp();
    app.sendShare('https://a.example/1', 'First');
    app.sendShare('https://a.example/2', 'Second');
    await screen.findByText('First');

    await pressButton(buttonName);

    expect(await screen.findByText('Second')).toBeOnTheScreen();
  });

  it('opens above another sheet and leaves its text in place', async () => {
    const app = await launchEmptyApp();
    await openAddLink();
    await fillField('Link', 'a.example/draft');

    await saveShare(app, SEAGRASS_ARTICLE.url);

    expect(await screen.findByDisplayValue('a.example/draft')).toBeOnTheScreen();
  });

  it('saves once on a double tap', async () => {
    const app = await launchEmptyApp();
    app.shareSource.returnToSourceApp = jest.fn();
    app.sendShare(SEAGRASS_ARTICLE.url);
    const saveButton = await screen.findByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByText(SEAGRASS_ARTICLE.shortSummary);
    expect(app.shareSource.returnToSourceApp.mock.calls).toEqual([['Saved']]);
  });

  it('stays in the app while another share is queued', async () => {
    const app = await launchEmptyApp();
    app.shareSource.returnToSourceApp = jest.fn();
    app.sendShare(SEAGRASS_ARTICLE.url);

    await saveShare(app, MEMO_ARTICLE.url);

    expect(app.shareSource.returnToSourceApp).not.toHaveBeenCalled();
  });

  it('explains shared text that has no link', async () => {
    const app = await launchEmptyApp();

    app.sendShare('hello');

    expect(await screen.findByText('No link found')).toBeOnTheScreen();
  });

  it('keeps the link after a full disk, so that it can be saved again', async () => {
    const app = await launchEmptyApp();
    await limitDatabaseSize(app);
    app.sendShare(LONG_URL);
    await pressButton('Save');
    await screen.findByText(/out of storage/);

    await removeDatabaseSizeLimit(app);
    await pressButton('Save');

    await screen.findByText('Saved');
    expect(await listStoredArticles(app)).toMatchObject([{ url: LONG_URL }]);
  });

  it('announces the toast to a screen reader', async () => {
    const app = await launchEmptyApp();
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await saveShare(app, SEAGRASS_ARTICLE.url);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
  });
});

describe('Add link', () => {
  let app;

  beforeEach(async () => {
    jest.mocked(getStringAsync).mockClear();
    app = await launchEmptyApp();
    await openAddLink();
  });

  it('saves a link typed without a scheme', async () => {
    await fillField('Link', 'example.com/a');
    await pressButton('Save');

    await screen.findByText('Saved');
    expect(await listStoredArticles(app)).toMatchObject([{ url: 'https://example.com/a' }]);
  });

  it.each([
    [/Enter or paste a link/, ''],
    [/doesn’t look like a link/, 'hello'],
    [/http or https/, 'javascript:alert(1)'],
    [/limit is 8,192 characters/, `https://a.example/${'a'.repeat(8192)}`],
  ])('shows the error %s', async (expectedMessage, text) => {
    await fillField('Link', text);
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('does not read the clipboard when it opens', async () => {
    await screen.findByRole('button', { name: 'Paste' });

    expect(getStringAsync).not.toHaveBeenCalled();
  });

  it('fills the field on Paste', async () => {
    await pressButton('Paste');

    expect(await screen.findByDisplayValue('https://a.example/pasted')).toBeOnTheScreen();
  });

  it('asks before it discards typed text', async () => {
    await fillField('Link', 'a.example/draft');

    await pressButton('Close');

    expect(await screen.findByText('Close without saving?')).toBeOnTheScreen();
  });
});
