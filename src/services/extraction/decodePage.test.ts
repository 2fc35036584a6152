import { createTimeSlicer } from './createTimeSlicer';
import { decodePage } from './decodePage';
import { extractArticle } from './extractArticle';

async function extractTitle(head: string, titleHex: string, contentType: string) {
  const bytes = Buffer.concat([Buffer.from(`${head}<title>`), Buffer.from(titleHex, 'hex'), Buffer.from('</title>')]);
  const { title } = await extractArticle({
    bytes: new Uint8Array(bytes),
    contentType,
    url: 'https://journal.example/',
  });
  return title;
}

describe.each([
  ['Shift_JIS', '8e9e8d8f955c82cc93c782dd95fb8740', '時刻表の読み方①'],
  ['gb2312', 'd0a186b4b5c4b2e8d4b0c8d5bcc7', '小喆的茶园日记'],
  ['Big5', 'b35ca668a448aabaa95da5aba55cbdd2', '許多人的夜市功課'],
  ['EUC-KR', '8c63bee4b2e120b2fac0ccb4c220b9fd', '똠얌꿍 끓이는 법'],
  ['EUC-JP', 'bbfeb9efc9bda4cec6c9a4dfcafd', '時刻表の読み方'],
  ['iso-8859-1', '436166e920934e6feb6c94', 'Café “Noël”'],
])('a page in %s', (charset, titleHex, expectedTitle) => {
  it('is decoded by the header', async () => {
    expect(await extractTitle('', titleHex, `text/html; Charset="${charset}"`)).toBe(expectedTitle);
  });

  it.each([`<meta charset=${charset}>`, `<meta http-equiv="Content-Type" content="text/html; charset=${charset}">`])(
    'is decoded by %s after byte 1,024',
    async (meta) => {
      const head = `<!--${' '.repeat(2000)}-->${meta}`;

      expect(await extractTitle(head, titleHex, 'text/html')).toBe(expectedTitle);
    },
  );
});

it('decodes as UTF-8 when the charset is unknown', async () => {
  expect(await extractTitle('', 'e69db1e4baac', 'text/html; charset=none')).toBe('東京');
});

it('decodes a character that spans two chunks', async () => {
  const text = '東'.repeat(50_000);

  expect(await decodePage(new TextEncoder().encode(text), 'utf-8', createTimeSlicer())).toBe(text);
});
