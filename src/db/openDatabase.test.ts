import { createArticleEntry, openLibrary } from '../../test/helpers/library/exportFiles';
import { listCategoryNames } from '../../test/helpers/library/readLibrary';
import { openTestConnection } from '../../test/helpers/openTestConnection';
import { FAILURE_REASONS, SUMMARY_STATES } from './model';
import { DatabaseVersionError, openDatabase } from './openDatabase';

async function runOnLibrary(sql: string): Promise<number> {
  const database = await openLibrary(createArticleEntry('a', { tags: ['tea', 'rust'] }), createArticleEntry('b'));
  const { changeCount } = await database.runTransaction((transaction) => transaction.runStatement(sql));
  return changeCount;
}

it('applies each migration once', async () => {
  const connection = openTestConnection();
  await openDatabase(connection);

  const database = await openDatabase(connection);

  expect(await listCategoryNames(database)).toEqual(['Uncategorized']);
});

it('rejects a newer database without changing it', async () => {
  const connection = openTestConnection();
  await connection.executeScript('CREATE TABLE future (value); PRAGMA user_version = 99');

  await expect(openDatabase(connection)).rejects.toThrow(DatabaseVersionError);

  expect(await connection.selectRows('SELECT name FROM sqlite_schema')).toEqual([{ name: 'future' }]);
});

it('rolls back a migration that fails', async () => {
  const connection = openTestConnection();
  await connection.executeScript('CREATE TABLE settings (value)');

  await expect(openDatabase(connection)).rejects.toThrow('table settings already exists');

  expect(await connection.selectRows('SELECT name FROM sqlite_schema')).toEqual([{ name: 'settings' }]);
  expect(await connection.selectRows('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
});

it.each([
  ["UPDATE articles SET url = 'https://example.com/'", 'UNIQUE'],
  ["UPDATE tags SET name_key = 'tea'", 'UNIQUE'],
  ["UPDATE categories SET name_key = 'work'", 'UNIQUE'],
  ['UPDATE categories SET is_system = 1', 'UNIQUE'],
  ["UPDATE articles SET category_id = 'missing'", 'FOREIGN KEY'],
  ['DELETE FROM tags', 'FOREIGN KEY'],
  ["UPDATE articles SET summary_state = 'unknown'", 'CHECK'],
  ["UPDATE articles SET category_source = 'unknown'", 'CHECK'],
  ["UPDATE articles SET summary_source = 'unknown'", 'CHECK'],
  ["UPDATE article_tags SET source = 'unknown'", 'CHECK'],
  ["UPDATE settings SET desktop_mode = 'unknown'", 'CHECK'],
])('rejects "%s" with a %s constraint', async (sql, constraint) => {
  await expect(runOnLibrary(sql)).rejects.toThrow(`${constraint} constraint failed`);
});

it.each([
  ...FAILURE_REASONS.map((reason) => ['failure_reason', reason]),
  ...SUMMARY_STATES.map((state) => ['summary_state', state]),
])('accepts %s %s', async (column, value) => {
  expect(await runOnLibrary(`UPDATE articles SET ${column} = '${value}'`)).toBe(2);
});
