const LIST_PAGE_SIZE = 30;
const SCAN_PAGE_SIZE = 500;

/**
 * Returns one page of a list, for `usePagedLogQuery`.
 * @param {(limit: number) => Promise<object[]>} selectRows Reads up to `limit` rows from `offset`.
 * @returns {Promise<{ items: object[], nextOffset: number | null }>}
 */
export async function readPage(offset, selectRows, pageSize = LIST_PAGE_SIZE) {
  // The extra row tells whether another page follows.
  const rows = await selectRows(pageSize + 1);
  return {
    items: rows.slice(0, pageSize),
    nextOffset: rows.length > pageSize ? offset + pageSize : null,
  };
}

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
      `SELECT * FROM (${sql}) WHERE ${condition} ORDER BY ${keyColumns} LIMIT ${SCAN_PAGE_SIZE}`,
      lastKey,
    );
    if (rows.length > 0) await processPage(rows);
    if (rows.length < SCAN_PAGE_SIZE) return;
    lastKey = keyColumns.map((column) => rows[rows.length - 1][column]);
  }
}
