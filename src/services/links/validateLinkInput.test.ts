import { validateLinkInput } from './validateLinkInput';

function createUrl(length: number): string {
  return 'https://example.com/'.padEnd(length, 'a');
}

it('returns the title and the ASCII form of the link, with its fragment and parameters', () => {
  expect(validateLinkInput('東京\nhttps://ja.example.com/wiki/東京?utm_source=x#top')).toEqual({
    status: 'valid',
    url: 'https://ja.example.com/wiki/%E6%9D%B1%E4%BA%AC?utm_source=x#top',
    title: '東京',
  });
});

it.each([
  [' \n\u3000', 'empty'],
  ['hello', 'noLink'],
  ['Note: buy tea', 'noLink'],
  ['user1@example.com', 'noLink'],
  ['https://', 'noLink'],
  ['javascript:alert(1)', 'unsupportedScheme'],
  ['mailto:user1@example.com', 'unsupportedScheme'],
  ['file:///a', 'unsupportedScheme'],
  ['Mirror at ftp://example.com/a', 'unsupportedScheme'],
])('reports %j as %s', (text, expectedStatus) => {
  expect(validateLinkInput(text)).toEqual({ status: expectedStatus });
});

it('accepts a URL of 8,192 characters', () => {
  expect(validateLinkInput(createUrl(8192)).status).toBe('valid');
});

it.each([
  ['a URL of 8,193 characters', createUrl(8193)],
  ['a URL of 50,000 characters in a sentence', `See ${createUrl(50_000)} today`],
  ['text of more than 100,000 characters', 'a '.repeat(50_001)],
  ['a URL that exceeds the limit once encoded', `https://example.com/${'東'.repeat(1000)}`],
])('refuses %s', (_description, text) => {
  expect(validateLinkInput(text)).toEqual({ status: 'tooLong' });
});
