import type { Category } from '../../db/model';
import { validateCategoryName } from './validateCategoryName';

const WORK: Category = { id: '1', name: 'Work', icon: 'briefcase', color: '#3b82f6', sortOrder: 0, isSystem: false };

it.each([
  ['Food', 'valid'],
  ['🍜'.repeat(30), 'valid'],
  ['x'.repeat(31), 'tooLong'],
  [' \n', 'empty'],
  [' WORK ', 'duplicate'],
  ['Ｗｏｒｋ', 'duplicate'],
  ['uncategorized', 'duplicate'],
  ['未分類', 'duplicate'],
  ['未分类', 'duplicate'],
  ['미분류', 'duplicate'],
])('classifies %j as %s', (name, expected) => {
  expect(validateCategoryName(name, [WORK])).toBe(expected);
});
