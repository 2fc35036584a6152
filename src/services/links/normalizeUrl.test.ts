import * as fc from 'fast-check';
// Expo installs this implementation as the global URL on a phone.
import { URL as PhoneUrl } from 'whatwg-url-minimum';

import { normalizeUrl } from './normalizeUrl';

const NodeUrl = URL;

describe.each([
  ['Node', NodeUrl],
  ['a phone', PhoneUrl],
])('with the URL class of %s', (_runtimeName, urlClass) => {
  beforeAll(() => {
    Object.assign(globalThis, { URL: urlClass });
  });
  afterAll(() => {
    Object.assign(globalThis, { URL: NodeUrl });
  });

  it.each([
    ['https://EXAMPLE.com/Tea?utm_source=x&page=2&UTM_Medium=y#top', 'https://example.com/Tea?page=2'],
    ['https://example.com/tea?utm_source=x', 'https://example.com/tea'],
    ['https://example.com/s?q=a%20b&flag&utm_term=z', 'https://example.com/s?q=a%20b&flag'],
    ['https://example.com/s?b=1+2&a=%2f&not_utm_x=utm_y', 'https://example.com/s?b=1+2&a=%2f&not_utm_x=utm_y'],
    ['https://docs.example.com/#/guide/install', 'https://docs.example.com/'],
    ['https://example.com/a?#', 'https://example.com/a'],
    ['https://example.com/a??b', 'https://example.com/a??b'],
    ['\u3000HTTPS://Example.com:443 ', 'https://example.com/'],
    ['http://[::1]:8080/a/../b', 'http://[::1]:8080/b'],
    ['https://example.com//a^b', 'https://example.com//a%5Eb'],
    ['https://ja.example.com/wiki/東京', 'https://ja.example.com/wiki/%E6%9D%B1%E4%BA%AC'],
    ['https://日本語.jp/', 'https://xn--wgv71a119e.jp/'],
    ['https://XN--WGV71A119E.jp/', 'https://xn--wgv71a119e.jp/'],
    ['https://%E6%97%A5%E6%9C%AC%E8%AA%9E.jp/', 'https://xn--wgv71a119e.jp/'],
    ['https://例子。中国/', 'https://xn--fsqu00a.xn--fiqs8s/'],
    ['https://例子.台灣/', 'https://xn--fsqu00a.xn--kpry57d/'],
    ['https://한국.kr/', 'https://xn--3e0b707e.kr/'],
    ['https://BU\u0308CHER.example/', 'https://xn--bcher-kva.example/'],
    ['https://ＥＸＡＭＰＬＥ．ｃｏｍ/a', 'https://example.com/a'],
    ['https://exam\u00ADple.com/a', 'https://example.com/a'],
  ])('normalizes %s to %s', (input, expected) => {
    expect(normalizeUrl(input)).toBe(expected);
  });

  it.each([
    'javascript:alert(1)',
    'file:///a',
    'ftp://example.com/a',
    'hello',
    'https://',
    'https://a／b.example/',
    '',
  ])('returns null for %j', (input) => {
    expect(normalizeUrl(input)).toBeNull();
  });

  it('is idempotent', () => {
    const property = fc.property(fc.webUrl({ withQueryParameters: true, withFragments: true }), (url) => {
      const normalizedUrl = normalizeUrl(url) ?? '';
      expect(normalizeUrl(normalizedUrl)).toBe(normalizedUrl);
    });

    fc.assert(property, { seed: 1 });
  });
});
