import { parseSharedText } from './parseSharedText';

it.each([
  'https://ja.example.com/wiki/東京',
  'https://ja.example.com/wiki/モーニング娘。',
  'https://ja.example.com/wiki/AIがある暮らし',
  'https://zh.example.com/wiki/你好，世界',
  'https://ko.example.com/wiki/서울_(도시)',
  'https://example.com/wiki/Acme_Inc.',
  'https://example.com/a?ids[]=1&utm_source=x#part-2',
  'http://localhost:3000/a',
])('takes the lone URL %s whole', (url) => {
  expect(parseSharedText(url)).toEqual({ url, title: null });
});

it.each([
  ['example.com/a', 'https://example.com/a'],
  ['blog.example', 'https://blog.example'],
  ['example.com:8443/a', 'https://example.com:8443/a'],
  ['例え.jp/記事', 'https://例え.jp/記事'],
  ['archive.example.com/2020/https://example.com/a', 'https://archive.example.com/2020/https://example.com/a'],
  [' HTTPS://Example.com/a ', 'https://example.com/a'],
  ['\u202Ahttps://example.com/a\u202C\u200B', 'https://example.com/a'],
])('reads the typed link %j as %s', (text, expectedUrl) => {
  expect(parseSharedText(text)).toEqual({ url: expectedUrl, title: null });
});

it.each([
  '(https://example.com/a)',
  '<https://example.com/a>',
  '"https://example.com/a"',
  'See https://example.com/a.',
  'Seen https://example.com/a?',
  'Readhttps://example.com/a',
  'Source:https://example.com/a',
  '[Tea](https://example.com/a)',
  'Look https://example.com/a🍜',
  'https://example.com/a and https://example.com/b',
  'ftp://example.com/b or https://example.com/a',
  'From other.example.com/b\nhttps://example.com/a',
  'Open example.com/a today',
  'これ見てhttps://example.com/a',
  '「https://example.com/a」です',
  '詳細は https://example.com/aをご覧ください',
  '请看https://example.com/a了解详情',
  '網址：https://example.com/a。謝謝',
  'https://example.com/a，拷贝后看全文！',
  '자세한 내용은 https://example.com/a에서 확인',
])('finds the link in %j', (text) => {
  expect(parseSharedText(text)?.url).toBe('https://example.com/a');
});

it.each([
  ['周末食谱 🍜 http://short.example.com/a/Zx9，拷贝后看全文！', 'http://short.example.com/a/Zx9'],
  ['Read (https://example.com/wiki/Go_(game)).', 'https://example.com/wiki/Go_(game)'],
  ['年表 https://ja.example.com/wiki/2020年', 'https://ja.example.com/wiki/2020年'],
  ['これ見てhttps://ja.example.com/wiki/東京', 'https://ja.example.com/wiki/東京'],
  ['官网 https://example.com欢迎访问', 'https://example.com'],
  ['New post https://my_blog.example.com/a_b today', 'https://my_blog.example.com/a_b'],
])('ends the link in %j as %s', (text, expectedUrl) => {
  expect(parseSharedText(text)?.url).toBe(expectedUrl);
});

it.each([
  [
    'Why the smallest planet shrinks\n\nhttps://example.com/wiki/Mercury_(planet)',
    { url: 'https://example.com/wiki/Mercury_(planet)', title: 'Why the smallest planet shrinks' },
  ],
  [
    '【十分钟学会包饺子】https://v.example.com/Ab3dE',
    { url: 'https://v.example.com/Ab3dE', title: '十分钟学会包饺子' },
  ],
  [
    '한강 야간 버스 운행\n출처:https://me.example.com/5xYz',
    { url: 'https://me.example.com/5xYz', title: '한강 야간 버스 운행' },
  ],
])('reads the link and title of %j', (text, expected) => {
  expect(parseSharedText(text)).toEqual(expected);
});

it.each([
  ['Night trains - https://example.com/a', 'Night trains'],
  ['Night trains\r\nA long summary.\r\nhttps://example.com/a', 'Night trains'],
  ['https://example.com/a\nNight trains', 'Night trains'],
  ['https://example.com/a | Night trains', 'Night trains'],
  ['[Night trains](https://example.com/a)', 'Night trains'],
  ['JavaScript: a history https://example.com/a', 'JavaScript: a history'],
  ['【速報】桜が開花 https://example.com/a', '【速報】桜が開花'],
  ['「夜市的功課」 https://example.com/a', '夜市的功課'],
  ['출처: https://example.com/a', null],
  ['(https://example.com/a)', null],
  ['https://example.com/a https://example.com/b', null],
  ['https://example.com/a\nhttps://example.com/b', null],
])('reads the title of %j as %j', (text, expectedTitle) => {
  expect(parseSharedText(text)?.title).toBe(expectedTitle);
});

it('truncates a title at 300 code units', () => {
  expect(parseSharedText(`${'a'.repeat(1000)} https://example.com/a`)?.title).toHaveLength(300);
});

it.each([
  'javascript:alert(1)',
  "javascript:open('https://example.com/a')",
  'blob:https://example.com/a',
  'file:///a',
  'ftp://example.com/a',
  'user1@example.com',
  'hello',
  '3.14',
  'Edit README.md first',
  '안녕하세요.반갑습니다',
  'https://',
  '',
])('finds no link in %j', (text) => {
  expect(parseSharedText(text)).toBeNull();
});
