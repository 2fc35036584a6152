import { getDisplayHost, getDisplayUrl } from './formatUrl';

it.each([
  ['https://www.example.com/a', 'example.com'],
  ['https://user:secret@blog.example.com:8443/a', 'blog.example.com'],
  ['https://www.example/', 'www.example'],
  ['https://日本語.jp/', 'xn--wgv71a119e.jp'],
  ['about:blank', 'about:blank'],
])('displays the host of %s as %s', (url, expected) => {
  expect(getDisplayHost(url)).toBe(expected);
});

it.each([
  ['https://example.com/', 'example.com'],
  ['http://example.com:8080/a/?page=2#top', 'example.com:8080/a/?page=2#top'],
  ['https://user:secret@example.com/a', 'example.com/a'],
  ['https://example.com/wiki/%E6%9D%B1%E4%BA%AC', 'example.com/wiki/東京'],
  ['https://example.com/%93%8C/%E4%BA%AC/100%', 'example.com/%93%8C/京/100%'],
  ['https://example.com/a%0Ab%E2%80%AEc%2Fd', 'example.com/a%0Ab%E2%80%AEc%2Fd'],
  ['about:blank', 'about:blank'],
])('displays the URL %s as %s', (url, expected) => {
  expect(getDisplayUrl(url)).toBe(expected);
});
