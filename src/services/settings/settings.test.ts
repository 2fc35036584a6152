import { openTestDatabase } from '../../../test/helpers/openTestConnection';
import { getSettings, updateSettings } from './settings';

it('returns the defaults on a fresh install', async () => {
  expect(await getSettings(await openTestDatabase())).toEqual({
    reminderEnabled: false,
    reminderTime: '20:00',
    desktopMode: 'fallback',
    categorySuggestionDismissed: false,
  });
});

it('keeps both of two concurrent partial updates', async () => {
  const database = await openTestDatabase();

  await Promise.all([
    updateSettings(database, { reminderEnabled: true, reminderTime: '07:30' }),
    updateSettings(database, { desktopMode: 'always', categorySuggestionDismissed: true }),
  ]);

  expect(await getSettings(database)).toEqual({
    reminderEnabled: true,
    reminderTime: '07:30',
    desktopMode: 'always',
    categorySuggestionDismissed: true,
  });
});

it.each(['24:00', '7:30', '07:60'])('rejects the reminderTime %s', async (reminderTime) => {
  await expect(updateSettings(await openTestDatabase(), { reminderTime })).rejects.toThrow('reminder_time');
});
