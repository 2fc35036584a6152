import { createArticleEntry, openLibrary } from '../../../test/helpers/library/exportFiles';
import { getCategoryId, listCategoryNames } from '../../../test/helpers/library/readLibrary';
import { openTestDatabase } from '../../../test/helpers/openTestConnection';
import type { Database } from '../../db/createDatabase';
import { getArticle } from '../articles/getArticle';
import { createCategory } from './createCategory';
import { deleteCategory } from './deleteCategory';
import { findCategoryByName } from './findCategoryByName';
import { countArticlesByCategory, listCategories } from './listCategories';
import { reorderCategories } from './reorderCategories';
import { updateCategory } from './updateCategory';

const STYLE = { icon: 'star', color: '#f43f5e' };

let database: Database;
let workId: string;
let foodId: string;
let systemId: string;

beforeEach(async () => {
  database = await openLibrary(createArticleEntry('a', { categoryId: 'Work', categorySource: 'user' }));
  workId = await getCategoryId(database, 'Work');
  foodId = await getCategoryId(database, 'Food');
  systemId = await getCategoryId(database, 'Uncategorized');
});

it('has only the system category on a fresh install', async () => {
  expect(await listCategories(await openTestDatabase())).toMatchObject([
    { name: 'Uncategorized', icon: 'file-tray', color: '#64748b', isSystem: true },
  ]);
});

it('counts the articles of every category', async () => {
  expect(await countArticlesByCategory(database)).toEqual({ [workId]: 1, [foodId]: 0, [systemId]: 0 });
});

it.each([
  [' work ', 'Work'],
  ['미분류', 'Uncategorized'],
  ['Travel', undefined],
])('finds for the name %j the category %s', async (name, expected) => {
  expect(findCategoryByName(await listCategories(database), name)?.name).toBe(expected);
});

describe('createCategory', () => {
  it('returns the category as stored', async () => {
    const category = await createCategory(database, { name: 'Travel', ...STYLE });

    expect(await listCategories(database)).toContainEqual(category);
  });

  it('inserts before a system category that is last', async () => {
    await createCategory(database, { name: ' Travel ' });

    expect(await listCategoryNames(database)).toEqual(['Work', 'Food', 'Travel', 'Uncategorized']);
  });

  it('appends when the system category is not last', async () => {
    await reorderCategories(database, [systemId, workId, foodId]);

    await createCategory(database, { name: 'Travel' });

    expect(await listCategoryNames(database)).toEqual(['Uncategorized', 'Work', 'Food', 'Travel']);
  });

  it('rejects a duplicate name', async () => {
    await expect(createCategory(database, { name: 'work' })).rejects.toThrow('duplicate');
  });
});

describe('updateCategory', () => {
  it.each(['Office', 'WORK'])('stores the name %s with the icon and color', async (name) => {
    await updateCategory(database, workId, { name, ...STYLE });

    expect((await listCategories(database))[0]).toMatchObject({ name, ...STYLE });
  });

  it('rejects the name of another category', async () => {
    await expect(updateCategory(database, workId, { name: 'food', ...STYLE })).rejects.toThrow('duplicate');
  });

  it('changes only the icon and color of the system category', async () => {
    await updateCategory(database, systemId, { name: '未分類', ...STYLE });

    expect((await listCategories(database))[2]).toMatchObject({ name: 'Uncategorized', ...STYLE });
  });
});

describe('deleteCategory', () => {
  it('removes the category', async () => {
    await deleteCategory(database, workId);

    expect(await listCategoryNames(database)).toEqual(['Food', 'Uncategorized']);
  });

  it('moves its articles to the system category', async () => {
    await deleteCategory(database, workId);

    expect(await getArticle(database, 'a')).toMatchObject({ categoryId: systemId, categorySource: 'auto' });
  });

  it('rejects the system category', async () => {
    await expect(deleteCategory(database, systemId)).rejects.toThrow('cannot be deleted');
  });
});

describe('reorderCategories', () => {
  it('stores the order', async () => {
    await reorderCategories(database, [foodId, systemId, workId]);

    expect(await listCategoryNames(database)).toEqual(['Food', 'Uncategorized', 'Work']);
  });

  it('accepts a stale list of ids', async () => {
    await reorderCategories(database, ['deleted', foodId]);

    expect(await listCategoryNames(database)).toEqual(['Food', 'Work', 'Uncategorized']);
  });
});
