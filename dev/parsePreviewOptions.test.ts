import { parsePreviewOptions } from './parsePreviewOptions';

it('shows the menu and persists storage by default', () => {
  expect(parsePreviewOptions('')).toEqual({ menu: true, storage: 'persistent' });
});

it('parses every parameter', () => {
  expect(parsePreviewOptions('?insets=47,1,34,2&menu=0&storage=memory&language=zh-TW')).toEqual({
    insets: { top: 47, right: 1, bottom: 34, left: 2 },
    menu: false,
    storage: 'memory',
    language: 'zh-TW',
  });
});

it.each(['?insets=47,0', '?storage=disk'])('rejects %s', (queryString) => {
  expect(() => parsePreviewOptions(queryString)).toThrow(`Invalid query string ${queryString}`);
});
