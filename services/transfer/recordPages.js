const PAGE_SIZE = 500;

/**
 * Reads a whole query a page at a time, and awaits `processPage(rows)` for each.
 * Pages follow a key and not an offset, so the cost is linear and no row is missed if another
 * one is deleted meanwhile.
 * @param {(sql: string, parameters: any[]) => Promise<object[]>} select
 * @param {string} sql A SELECT whose result has the columns in `keyColumns`.
 * @param {string[]} keyColumns The sort order; together unique, and never null.
 */
export async function forEachPage(select, sql, keyColumns, processPage) {
  let lastKey = [];
  for (;;) {
    const condition =
      lastKey.length === 0 ? 'TRUE' : `(${keyColumns}) > (${keyColumns.map(() => '?')})`;
    const rows = await select(
      `SELECT * FROM (${sql}) WHERE ${condition} ORDER BY ${keyColumns} LIMIT ${PAGE_SIZE}`,
      lastKey,
    );
    if (rows.length > 0) await processPage(rows);
    if (rows.length < PAGE_SIZE) return;
    lastKey = keyColumns.map((column) => rows[rows.length - 1][column]);
  }
}
