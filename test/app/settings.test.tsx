import { act, screen, waitFor } from '@testing-library/react-native';
import { MEMO_ARTICLE, SEAGRASS_ARTICLE } from '../../dev/samples/articles/englishArticles';
import { createPairingCode } from '../../dev/standIns/createPairingCode';
import { createTestApp } from '../helpers/app/createTestApp';
import { launchAppWithArticle, launchEmptyApp } from '../helpers/app/storedArticles';
import {
  openPairing,
  openTab,
  pairDesktop,
  pressButton,
  pressControl,
  runAccessibilityAction,
  saveShare,
  scanCode,
} from '../helpers/app/userActions';

describe('daily reminder', () => {
  let app;

  function waitForReminder(expectedFields) {
    return waitFor(() => expect(app.notifications.getScheduledReminder()).toMatchObject(expectedFields));
  }

  beforeEach(async () => {
    app = await launchAppWithArticle();
    await openTab('Settings');
    await pressControl('switch', 'Daily reminder');
    await waitForReminder({ body: 'You have 1 unread article.' });
  });

  it('is rescheduled when the unread count changes', async () => {
    await saveShare(app, MEMO_ARTICLE.url);

    await waitForReminder({ body: 'You have 2 unread articles.' });
  });

  it('is rescheduled when the language changes', async () => {
    act(() => app.device.setLanguageTags(['fr-FR', 'ja-JP']));

    await waitForReminder({ body: '未読の記事が1件あります。' });
  });

  it('has its channel renamed when the language changes', async () => {
    const configureChannel = jest.spyOn(app.notifications, 'configureChannel');

    act(() => app.device.setLanguageTags(['ja-JP']));

    await waitFor(() => expect(configureChannel).toHaveBeenLastCalledWith('毎日のリマインダー'));
  });

  it('is rescheduled for a picked time', async () => {
    await pressButton(/^Time/);
    await screen.findByText('Reminder time');

    act(() => screen.UNSAFE_getByType(app.views.TimePicker).props.onChange('07:30'));
    await pressButton('Save');

    await waitForReminder({ hour: 7, minute: 30 });
  });

  it('is cancelled when nothing is unread', async () => {
    await openTab('Home');

    await runAccessibilityAction('link', SEAGRASS_ARTICLE.title, 'toggleRead');

    await waitFor(() => expect(app.notifications.getScheduledReminder()).toBeNull());
  });

  it('opens Home when tapped', async () => {
    await pressButton('Desktop summaries');

    act(() => app.notifications.tapReminder());

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

it('enables the reminder switch once permission is granted in the system settings', async () => {
  const app = await launchEmptyApp();
  app.notifications.permission.setPromptResult(false);
  await openTab('Settings');
  await pressControl('switch', 'Daily reminder');
  await screen.findByText('Open system settings');

  app.notifications.permission.setStatus('granted');
  await app.returnToForeground();

  await waitFor(() => expect(screen.getByRole('switch')).toBeEnabled());
});

it('refreshes the AI status on foreground', async () => {
  const app = await launchEmptyApp();
  await openTab('Settings');
  await screen.findByText('Available');

  app.summarizer.setStatus('turnedOff');
  await app.returnToForeground();

  expect(await screen.findByText('Turned off')).toBeOnTheScreen();
});

it('asks for an update when the database is newer than the app', async () => {
  const app = await createTestApp();
  await app.connection.executeScript('PRAGMA user_version = 999');

  app.renderApp();

  expect(await screen.findByText('Moonmark needs an update')).toBeOnTheScreen();
});

describe('pairing', () => {
  let app;

  beforeEach(async () => {
    app = await launchEmptyApp();
  });

  it.each([
    ['Not a Moonmark code', 'https://example.com'],
    ['This code has expired', createPairingCode({ expiresAt: '2020-01-01T00:00:00.000Z' })],
  ])('shows "%s"', async (expectedMessage, code) => {
    await openPairing();

    await scanCode(app, code);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('links to the system settings when the camera is denied', async () => {
    app.cameraPermission.setPromptResult(false);
    await openPairing();

    await pressButton('Scan QR');

    expect(await screen.findByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
  });

  it('opens the job store in the directory that the user picked', async () => {
    app.desktopCloud.selectDirectory = async () => 'content://synced';
    const openJobStore = jest.spyOn(app.desktopCloud, 'openJobStore');
    await openPairing();
    await scanCode(app);

    await pressButton('Choose folder');
    await pressButton('Pair');

    await waitFor(() =>
      expect(openJobStore).toHaveBeenCalledWith(expect.objectContaining({ directoryUri: 'content://synced' })),
    );
  });

  it('replaces the first desktop with a second', async () => {
    await pairDesktop(app);
    await scanCode(app, createPairingCode({ desktopName: 'Kitchen iMac' }));

    await pressButton('Replace');

    await screen.findByRole('button', { name: 'Unpair' });
    expect(await screen.findByText('Kitchen iMac')).toBeOnTheScreen();
  });

  it('deletes queued jobs on Unpair', async () => {
    await pairDesktop(app);
    await pressControl('radio', 'Always');
    await saveShare(app, SEAGRASS_ARTICLE.url);
    await waitFor(() => expect(app.desktopCloud.listJobs()).toHaveLength(1));

    await pressButton('Unpair');
    await screen.findByText('Unpair this Mac?');
    await pressButton('Unpair');

    await waitFor(() => expect(app.desktopCloud.listJobs()).toEqual([]));
  });
});
