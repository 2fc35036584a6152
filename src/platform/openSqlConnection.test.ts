import { openDatabaseAsync } from 'expo-sqlite';
import { openSqlConnection } from './openSqlConnection';

jest.mock('expo-sqlite', () => jest.requireActual('../../test/helpers/nativeModules/expoSqliteMock'));

it('opens moonmark.db without finalizing statements on close', async () => {
  await openSqlConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('moonmark.db', { finalizeUnusedStatementsBeforeClosing: false });
});

it('binds positional parameters', async () => {
  const connection = await openSqlConnection();

  const rows = await connection.selectRows('SELECT ? AS title, ? AS note', ['東京', null]);

  expect(rows).toEqual([{ title: '東京', note: null }]);
});

it('reports changeCount and lastInsertRowId', async () => {
  const connection = await openSqlConnection();
  await connection.executeScript('CREATE TABLE items (id INTEGER PRIMARY KEY)');

  const result = await connection.runStatement('INSERT INTO items VALUES (?), (?)', [4, 7]);

  expect(result).toEqual({ changeCount: 2, lastInsertRowId: 7 });
});

it('reports an open transaction', async () => {
  const connection = await openSqlConnection();

  await connection.executeScript('BEGIN');

  expect(await connection.isInTransaction()).toBe(true);
});
