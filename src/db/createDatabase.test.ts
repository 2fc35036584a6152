import { openTestConnection } from '../../test/helpers/openTestConnection';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import { createDatabase, type Database, type Transaction } from './createDatabase';

let database: Database;

const insertValue = (transaction: Transaction, value: number) =>
  transaction.runStatement('INSERT INTO items VALUES (?)', [value]);

async function selectValues(): Promise<number[]> {
  const rows = await database.selectRows<{ value: number }>('SELECT value FROM items ORDER BY rowid');
  return rows.map((row) => row.value);
}

async function insertThenFail(transaction: Transaction): Promise<void> {
  await insertValue(transaction, 1);
  await yieldToEventLoop();
  throw new Error('operation failed');
}

beforeEach(async () => {
  const connection = openTestConnection();
  await connection.executeScript('CREATE TABLE items (value INTEGER NOT NULL)');
  database = createDatabase(connection);
});

it('resolves to the result of the operation', async () => {
  const result = await database.runTransaction((transaction) => insertValue(transaction, 7));

  expect(result).toEqual({ changeCount: 1, lastInsertRowId: 1 });
});

it('rolls back an operation that rejects', async () => {
  await expect(database.runTransaction(insertThenFail)).rejects.toThrow('operation failed');

  expect(await selectValues()).toEqual([]);
});

it('reports the original error when SQLite has already rolled back', async () => {
  const result = database.runTransaction((transaction) =>
    transaction.runStatement('INSERT OR ROLLBACK INTO items VALUES (NULL)'),
  );

  await expect(result).rejects.toThrow('NOT NULL constraint failed');
});

it('does not interleave concurrent transactions', async () => {
  const insertTwice = (value: number) =>
    database.runTransaction(async (transaction) => {
      await insertValue(transaction, value);
      await yieldToEventLoop();
      await insertValue(transaction, value);
    });

  await Promise.all([insertTwice(1), insertTwice(2)]);

  expect(await selectValues()).toEqual([1, 1, 2, 2]);
});

it('hides uncommitted rows from a concurrent read', async () => {
  let concurrentRead: Promise<number[]> | undefined;

  const result = database.runTransaction(async (transaction) => {
    await insertValue(transaction, 2);
    concurrentRead = selectValues();
    await insertThenFail(transaction);
  });
  await Promise.allSettled([result]);

  expect(await concurrentRead).toEqual([]);
});

it('runs a transaction that is queued behind a failing one', async () => {
  await Promise.allSettled([
    database.runTransaction(insertThenFail),
    database.runTransaction((transaction) => insertValue(transaction, 2)),
  ]);

  expect(await selectValues()).toEqual([2]);
});

it('lets a commit listener read the committed rows', async () => {
  const listenerRead = new Promise((resolve) => database.subscribeToCommits(() => resolve(selectValues())));

  await database.runTransaction((transaction) => insertValue(transaction, 1));

  expect(await listenerRead).toEqual([1]);
});

it('does not notify listeners of a rollback', async () => {
  const listener = jest.fn();
  database.subscribeToCommits(listener);

  await Promise.allSettled([database.runTransaction(insertThenFail)]);

  expect(listener).not.toHaveBeenCalled();
});

it('does not notify an unsubscribed listener', async () => {
  const listener = jest.fn();
  const unsubscribe = database.subscribeToCommits(listener);

  unsubscribe();
  await database.runTransaction((transaction) => insertValue(transaction, 1));

  expect(listener).not.toHaveBeenCalled();
});

it('serializes the transactions of two Database objects on one connection', async () => {
  const connection = openTestConnection();
  const runSlowTransaction = () => createDatabase(connection).runTransaction(yieldToEventLoop);

  const results = await Promise.allSettled([runSlowTransaction(), runSlowTransaction()]);

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled']);
});
