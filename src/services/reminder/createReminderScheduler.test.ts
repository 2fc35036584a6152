import { createStandInNotifications } from '../../../dev/standIns/createStandInNotifications';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { createReminderScheduler } from './createReminderScheduler';

const STATE = { isEnabled: true, time: '08:05', unreadCount: 3, title: 'Moonmark', body: '3 unread' };
const REMINDER = { hour: 8, minute: 5, title: 'Moonmark', body: '3 unread' };

function createContext() {
  const notifications = createStandInNotifications();
  const scheduleReminder = jest.fn(notifications.scheduleReminder);
  return { notifications, scheduleReminder, ...createReminderScheduler({ ...notifications, scheduleReminder }) };
}

it('schedules the reminder at the given time', async () => {
  const { notifications, synchronizeReminder } = createContext();

  await synchronizeReminder(STATE);

  expect(notifications.getScheduledReminder()).toEqual(REMINDER);
});

it.each([
  { change: { unreadCount: 2, body: '2 unread' }, expected: { ...REMINDER, body: '2 unread' } },
  { change: { body: '未読3件' }, expected: { ...REMINDER, body: '未読3件' } },
  { change: { time: '21:05' }, expected: { ...REMINDER, hour: 21 } },
  { change: { unreadCount: 0 }, expected: null },
  { change: { isEnabled: false }, expected: null },
])('applies the change $change', async ({ change, expected }) => {
  const { notifications, synchronizeReminder } = createContext();
  await synchronizeReminder(STATE);

  await synchronizeReminder({ ...STATE, ...change });

  expect(notifications.getScheduledReminder()).toEqual(expected);
});

it('cancels a reminder that an earlier launch scheduled', async () => {
  const { notifications, synchronizeReminder } = createContext();
  await notifications.scheduleReminder(REMINDER);

  await synchronizeReminder({ ...STATE, unreadCount: 0 });

  expect(notifications.getScheduledReminder()).toBeNull();
});

it('skips an unchanged state', async () => {
  const { scheduleReminder, synchronizeReminder } = createContext();

  await synchronizeReminder(STATE);
  await synchronizeReminder({ ...STATE });

  expect(scheduleReminder).toHaveBeenCalledTimes(1);
});

it('applies a cancellation after a slower, earlier call', async () => {
  const { notifications, scheduleReminder, synchronizeReminder } = createContext();
  scheduleReminder.mockImplementation(async (reminder) => {
    await yieldToEventLoop();
    await notifications.scheduleReminder(reminder);
  });

  await Promise.all([synchronizeReminder(STATE), synchronizeReminder({ ...STATE, unreadCount: 0 })]);

  expect(notifications.getScheduledReminder()).toBeNull();
});

it('retries the same state after a failure', async () => {
  const { notifications, scheduleReminder, synchronizeReminder } = createContext();
  scheduleReminder.mockRejectedValueOnce(new Error('scheduling failed'));
  await expect(synchronizeReminder(STATE)).rejects.toThrow('scheduling failed');

  await synchronizeReminder(STATE);

  expect(notifications.getScheduledReminder()).toEqual(REMINDER);
});
