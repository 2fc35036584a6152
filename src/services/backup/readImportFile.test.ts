import {
  createArticleEntry,
  createCategoryEntry,
  createExportJson,
  readBackupJson,
} from '../../../test/helpers/library/exportFiles';
import { readImportFile } from './readImportFile';

const createArticleJson = (overrides: object) => createExportJson({ articles: [createArticleEntry('a', overrides)] });
const MINIMAL_JSON = createArticleJson({});
const OPTIONAL_FIELDS = [
  ...['originalUrl', 'siteName', 'readAt', 'shortSummary', 'longSummary', 'summarySource', 'failureReason'],
  ...['excerpt', 'readingMinutes', 'tags', 'autoTags', 'extractedText'],
];

async function readArticle(overrides: object) {
  return (await readBackupJson(createArticleJson(overrides))).articles[0];
}

describe('a valid file', () => {
  it('needs only the required fields', async () => {
    expect(await readArticle({})).toMatchObject({ url: 'https://example.com/a', savedAt: 1772355600000, tags: [] });
  });

  it.each([
    ['a BOM', `\ufeff${MINIMAL_JSON}`],
    ['CRLF', MINIMAL_JSON.replaceAll('\n', '\r\n')],
    ['another offset', createArticleJson({ savedAt: '2026-03-01T18:00:00+09:00' })],
    ['null optional fields', createArticleJson(Object.fromEntries(OPTIONAL_FIELDS.map((field) => [field, null])))],
    ['unknown fields', MINIMAL_JSON.replaceAll('{', '{"starred":true,')],
  ])('is read the same with %s', async (_variant, json) => {
    expect(await readBackupJson(json)).toEqual(await readBackupJson(MINIMAL_JSON));
  });

  it.each(['summarizing', 'sentToDesktop'])('has %s changed to pending', async (summaryState) => {
    expect(await readArticle({ summaryState })).toMatchObject({ summaryState: 'pending' });
  });

  it('has done changed to pending when there is no summary', async () => {
    expect(await readArticle({ summaryState: 'done' })).toMatchObject({ summaryState: 'pending' });
  });

  it.each(['javascript:alert(1)', 'https://other.example/'])('has the originalUrl %s ignored', async (originalUrl) => {
    expect(await readArticle({ originalUrl })).toMatchObject({ originalUrl: 'https://example.com/a' });
  });

  it('has a title reduced to one line', async () => {
    expect(await readArticle({ title: 'Green\ttea\nguide' })).toMatchObject({ title: 'Green tea guide' });
  });

  it('has a missing excerpt taken from extractedText', async () => {
    expect(await readArticle({ extractedText: 'First line.\n\nSecond line.' })).toMatchObject({
      excerpt: 'First line. Second line.',
    });
  });

  it('has NUL characters removed', async () => {
    expect(await readArticle({ note: 'Before\0 after' })).toMatchObject({ note: 'Before after' });
  });

  it('has entries with the same normalized URL merged', async () => {
    const newerFields = { url: 'https://EXAMPLE.com/a?utm_source=x', savedAt: '2026-03-02T00:00:00Z', note: 'Newer' };
    const articles = [createArticleEntry('a', { note: 'Older' }), createArticleEntry('b', newerFields)];

    const backup = await readBackupJson(createExportJson({ articles }));

    expect(backup.articles).toMatchObject([{ url: 'https://example.com/a', note: 'Newer\n\nOlder' }]);
  });
});

describe('an unsupported file', () => {
  it('is not read when it is over 300 MB', async () => {
    const readBytes = jest.fn();

    const result = readImportFile({ name: 'large.json', byteCount: 300_000_001, readBytes });

    await expect(result).rejects.toMatchObject({ reason: 'tooLarge' });
    expect(readBytes).not.toHaveBeenCalled();
  });

  it.each([
    ['no bytes', 'empty', ''],
    ['plain text', 'notJson', 'Shopping list'],
    ['a truncated export', 'notJson', MINIMAL_JSON.slice(0, -10)],
    ['null', 'notExport', 'null'],
    ['an array', 'notExport', '[]'],
    ['another object', 'notExport', '{"name":"app","version":"1.0.0"}'],
    ['no articles array', 'notExport', createExportJson({ articles: undefined })],
    ['version 2', 'unsupportedVersion', '{"version":2}'],
  ])('with %s has the reason %s', async (_content, reason, json) => {
    await expect(readBackupJson(json)).rejects.toMatchObject({ name: 'UnsupportedFileError', reason });
  });

  it('includes one that is not UTF-8', async () => {
    const bytes = new Uint8Array(Buffer.from(createArticleJson({ title: 'Café' }), 'latin1'));

    const result = readImportFile({ name: 'latin1.json', byteCount: bytes.length, readBytes: async () => bytes });

    await expect(result).rejects.toMatchObject({ reason: 'notUtf8' });
  });

  it.each([
    ['id', 'a'],
    ['url', 'ftp://example.com/b'],
    ['url', 'https://example.com/'.padEnd(8193, 'b')],
    ['title', undefined],
    ['savedAt', 'yesterday'],
    ['categoryId', 'missing'],
    ['categorySource', 'robot'],
    ['failCount', -1],
    ['longSummary', 'One paragraph'],
    ['tags', ['x'.repeat(25)]],
    ['extractedText', 'x'.repeat(8001)],
  ])('names the article with an invalid %s', async (field, value) => {
    const articles = [createArticleEntry('a'), createArticleEntry('b', { [field]: value })];

    await expect(readBackupJson(createExportJson({ articles }))).rejects.toMatchObject({
      reason: 'invalidEntry',
      entry: { collection: 'articles', position: 2, field },
    });
  });

  it.each([
    ['articles', 1, null, [null]],
    ['categories', 1, 'name', [createCategoryEntry('x'.repeat(31))]],
    ['categories', 1, 'color', [createCategoryEntry('Work', { color: 'red' })]],
    ['categories', 2, 'id', [createCategoryEntry('Work'), createCategoryEntry('Food', { id: 'Work' })]],
    ['tags', 1, 'name', [{ id: '1', name: '' }]],
  ])('names the entry of %s at position %i with the invalid field %s', async (collection, position, field, entries) => {
    const result = readBackupJson(createExportJson({ [collection]: entries }));

    await expect(result).rejects.toMatchObject({ entry: { collection, position, field } });
  });
});
