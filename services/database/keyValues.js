/** JSON values by key, in the `keyValues` table. `queries` is a database or a transaction. */

export async function getValue(queries, key) {
  const row = await queries.getFirst('SELECT value FROM keyValues WHERE key = ?', [key]);
  return row ? JSON.parse(row.value) : null;
}

export async function setValue(queries, key, value) {
  await queries.run('INSERT OR REPLACE INTO keyValues VALUES (?, ?)', [key, JSON.stringify(value)]);
}

export async function deleteValue(queries, key) {
  await queries.run('DELETE FROM keyValues WHERE key = ?', [key]);
}
