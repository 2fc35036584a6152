import { isStorageFullError } from '../../src/db/isStorageFullError';
import { openDatabase } from '../../src/db/openDatabase';
import { ALL_ARTICLES_FILTER, countArticles } from '../../src/services/articles/listArticles';
import { saveArticle } from '../../src/services/articles/saveArticle';
import { yieldToEventLoop } from '../../src/utils/yieldToEventLoop';
import { openTestConnection } from '../../test/helpers/openTestConnection';
import { createFaultStore, type Faults } from './createFaultStore';
import { injectSqlFaults } from './injectSqlFaults';

async function openDatabaseWithFaults(faults: Partial<Faults>) {
  const faultStore = createFaultStore();
  const database = await openDatabase(injectSqlFaults(openTestConnection(), faultStore));
  faultStore.setState(faults);
  return { database, faultStore };
}

it('fails a write with an error that the app recognizes when isDiskFull is set', async () => {
  const { database } = await openDatabaseWithFaults({ isDiskFull: true });

  const isRecognized = await saveArticle(database, { url: 'https://a.example/' }).catch(isStorageFullError);

  expect(isRecognized).toBe(true);
});

it('still reads when isDiskFull is set', async () => {
  const { database } = await openDatabaseWithFaults({ isDiskFull: true });

  expect(await countArticles(database, ALL_ARTICLES_FILTER)).toBe(0);
});

it('completes a held call only after isSqlHeld is cleared', async () => {
  const { database, faultStore } = await openDatabaseWithFaults({ isSqlHeld: true });
  const events: string[] = [];
  const heldCall = database.selectRows('SELECT 1').then(() => events.push('completed'));
  await yieldToEventLoop();

  events.push('released');
  faultStore.setState({ isSqlHeld: false });
  await heldCall;

  expect(events).toEqual(['released', 'completed']);
});
