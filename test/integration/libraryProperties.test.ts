import * as fc from 'fast-check';
import type { Article } from '../../src/db/model';
import { ALL_ARTICLES_FILTER, countArticles } from '../../src/services/articles/listArticles';
import { exportJson, importJson } from '../helpers/library/exportFiles';
import { buildLibrary, createExportArbitrary, createOperationsArbitrary } from '../helpers/library/libraryOperations';
import { listAllArticles, readLibrary } from '../helpers/library/readLibrary';
import { openTestDatabase } from '../helpers/openTestConnection';

const PARAMETERS = { seed: 20_260_301, numRuns: 60 };

/** No keyword contains another, so a substring test predicts the search result. */
const KEYWORDS = ['rust', 'async', 'café', 'C++', 'tea', 'web', '東京', '模型', '猫', '서울', 'データ', '🍜'];

const keywordTextArbitrary = fc.subarray(KEYWORDS, { maxLength: 2 }).map((words) => words.join(' '));
const anyTextArbitrary = fc.oneof(
  keywordTextArbitrary,
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'aAＡß#-"\'\\\r\n \u0301\u2028\ufeff') }),
);

it('imports an export into an empty database as the same library', async () => {
  const property = fc.asyncProperty(createOperationsArbitrary(anyTextArbitrary), async (operations) => {
    const source = await buildLibrary(operations);
    const target = await openTestDatabase();

    await importJson(target, await exportJson(source));

    expect(await readLibrary(target)).toEqual(await readLibrary(source));
  });

  await fc.assert(property, PARAMETERS);
});

it('changes nothing on a second import of the same file', async () => {
  const property = fc.asyncProperty(
    createOperationsArbitrary(anyTextArbitrary),
    createExportArbitrary(anyTextArbitrary),
    async (operations, json) => {
      const database = await buildLibrary(operations);
      await importJson(database, json);
      const library = await readLibrary(database);

      await importJson(database, json);

      expect(await readLibrary(database)).toEqual(library);
    },
  );

  await fc.assert(property, PARAMETERS);
});

it('keeps the search index in agreement with the tables', async () => {
  const containsKeyword = ({ title, shortSummary, longSummary, note, tags }: Article, keyword: string) =>
    [title, shortSummary, longSummary, note, ...tags.map((tag) => tag.name)].join(' ').includes(keyword);

  const property = fc.asyncProperty(createOperationsArbitrary(keywordTextArbitrary), async (operations) => {
    const database = await buildLibrary(operations);

    const articles = await listAllArticles(database);
    for (const keyword of KEYWORDS) {
      const expected = articles.filter((article) => containsKeyword(article, keyword));
      expect(await listAllArticles(database, { keyword })).toEqual(expected);
      expect(await countArticles(database, { ...ALL_ARTICLES_FILTER, keyword })).toBe(expected.length);
    }
  });

  await fc.assert(property, PARAMETERS);
});

it('lists exactly the tags in use, each with its article count', async () => {
  const property = fc.asyncProperty(createOperationsArbitrary(keywordTextArbitrary), async (operations) => {
    const { articles, tags } = await readLibrary(await buildLibrary(operations));

    const names = articles.flatMap((article) => article.tags.map((tag) => tag.name));
    const expectedCounts = new Map(names.map((name) => [name, names.filter((other) => other === name).length]));
    expect(new Map(tags.map((tag) => [tag.name, tag.articleCount]))).toEqual(expectedCounts);
  });

  await fc.assert(property, PARAMETERS);
});
