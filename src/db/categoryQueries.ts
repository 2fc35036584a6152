import type { Transaction } from './createDatabase';
import type { Category } from './model';
import type { SqlReader } from './SqlConnection';
import { selectRequiredRow } from './statements';

type CategoryRow = Omit<Category, 'isSystem'> & { isSystem: number };
type CategoryFields = Pick<Category, 'name' | 'icon' | 'color'> & { nameKey: string };

const CATEGORY_COLUMNS = 'id, name, icon, color, sort_order AS sortOrder, is_system AS isSystem';

function parseCategoryRow(row: CategoryRow): Category {
  return { ...row, isSystem: row.isSystem === 1 };
}

export async function selectCategories(reader: SqlReader): Promise<Category[]> {
  const rows = await reader.selectRows<CategoryRow>(`SELECT ${CATEGORY_COLUMNS} FROM categories ORDER BY sort_order`);
  return rows.map(parseCategoryRow);
}

export async function findCategoryById(reader: SqlReader, id: string): Promise<Category | null> {
  const [row] = await reader.selectRows<CategoryRow>(`SELECT ${CATEGORY_COLUMNS} FROM categories WHERE id = ?`, [id]);
  return row ? parseCategoryRow(row) : null;
}

export async function getSystemCategory(reader: SqlReader): Promise<Category> {
  const sql = `SELECT ${CATEGORY_COLUMNS} FROM categories WHERE is_system = 1`;
  return parseCategoryRow(await selectRequiredRow<CategoryRow>(reader, sql));
}

/** The new category is last in the order. */
export async function insertCategory(transaction: Transaction, fields: CategoryFields): Promise<Category> {
  const row = await selectRequiredRow<CategoryRow>(
    transaction,
    `INSERT INTO categories (name, name_key, icon, color, sort_order)
     VALUES (?, ?, ?, ?, (SELECT max(sort_order) + 1 FROM categories)) RETURNING ${CATEGORY_COLUMNS}`,
    [fields.name, fields.nameKey, fields.icon, fields.color],
  );
  return parseCategoryRow(row);
}

export async function updateCategoryRow(transaction: Transaction, id: string, fields: CategoryFields): Promise<void> {
  const sql = 'UPDATE categories SET name = ?, name_key = ?, icon = ?, color = ? WHERE id = ?';
  await transaction.runStatement(sql, [fields.name, fields.nameKey, fields.icon, fields.color, id]);
}

/** Sets each category's sort_order to its index in `orderedIds`. */
export async function updateCategoryOrder(transaction: Transaction, orderedIds: string[]): Promise<void> {
  await transaction.runStatement(
    'UPDATE categories SET sort_order = list.key FROM json_each(?) AS list WHERE categories.id = list.value',
    [JSON.stringify(orderedIds)],
  );
}

export async function moveArticlesToSystemCategory(transaction: Transaction, categoryId: string): Promise<void> {
  await transaction.runStatement(
    `UPDATE articles SET category_id = (SELECT id FROM categories WHERE is_system = 1), category_source = 'auto'
     WHERE category_id = ?`,
    [categoryId],
  );
}

export async function deleteCategoryRow(transaction: Transaction, id: string): Promise<void> {
  await transaction.runStatement('DELETE FROM categories WHERE id = ?', [id]);
}

export function selectCategoryCounts(reader: SqlReader): Promise<{ id: string; articleCount: number }[]> {
  return reader.selectRows(
    'SELECT id, (SELECT count(*) FROM articles WHERE category_id = categories.id) AS articleCount FROM categories',
  );
}
