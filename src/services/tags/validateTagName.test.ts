import { validateTagName } from './validateTagName';

it.each([
  ['a', 'valid'],
  [` #${'x'.repeat(24)} `, 'valid'],
  ['🍜'.repeat(24), 'valid'],
  ['x'.repeat(25), 'tooLong'],
  ['', 'empty'],
  ['\u3000', 'empty'],
  ['#', 'empty'],
  ['\0', 'empty'],
])('classifies %j as %s', (name, expected) => {
  expect(validateTagName(name)).toBe(expected);
});
