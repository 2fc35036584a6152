import { collapseWhitespace, countCodePoints, truncateText } from './text';

it.each([
  ['abc', 5, 'abc'],
  ['abcdef', 3, 'abc'],
  ['ab😀c', 3, 'ab'],
  ['ab😀c', 4, 'ab😀'],
])('truncates %s at %i code units to %s', (text, maxLength, expected) => {
  expect(truncateText(text, maxLength)).toBe(expected);
});

it('counts a surrogate pair as one code point', () => {
  expect(countCodePoints('a😀')).toBe(2);
});

it('collapses and trims whitespace', () => {
  expect(collapseWhitespace(' a\n\tb\u3000c ')).toBe('a b c');
});
