import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createEmitter } from '../utils/createEmitter';
import { createNotifications } from './createNotifications';

jest.mock('expo-notifications', () => jest.requireActual('../../test/helpers/nativeModules/expoNotificationsMock'));

const library = jest.mocked(ExpoNotifications);
const REMINDER = { hour: 20, minute: 5, title: 'Moonmark', body: '3 unread articles' };

beforeEach(() => jest.clearAllMocks());

it('treats the `denied` status that precedes the first prompt as undetermined', async () => {
  library.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true });

  expect(await createNotifications().permission.getStatus()).toBe('undetermined');
});

it('reports a refused request', async () => {
  library.requestPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true });

  expect(await createNotifications().permission.requestAccess()).toBe(false);
});

it('creates a channel only on Android', async () => {
  await createNotifications().configureChannel('リマインダー');

  const expectedCalls = Platform.select({ android: [['reminders', { name: 'リマインダー', importance: 5 }]], ios: [] });
  expect(library.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
});

it('schedules a daily trigger under a fixed identifier', async () => {
  await createNotifications().scheduleReminder(REMINDER);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'daily-reminder',
    content: { title: 'Moonmark', body: '3 unread articles', sound: true },
    trigger: { type: 'daily', channelId: 'reminders', hour: 20, minute: 5 },
  });
});

it('cancels the same identifier', async () => {
  await createNotifications().cancelReminder();

  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('daily-reminder');
});

it('shows a reminder that is due while the app is in the foreground', async () => {
  createNotifications();

  const [handler] = library.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('reports taps until it is unsubscribed', () => {
  const tapEmitter = createEmitter();
  library.addNotificationResponseReceivedListener.mockImplementation((callback) => ({
    remove: tapEmitter.subscribe(callback),
  }));
  const listener = jest.fn();
  const unsubscribe = createNotifications().subscribeToReminderTaps(listener);

  tapEmitter.emit();
  unsubscribe();
  tapEmitter.emit();

  expect(listener).toHaveBeenCalledTimes(1);
});
