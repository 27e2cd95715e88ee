/**
 * @typedef {object} Queries
 * @property {(sql: string, parameters?: any[]) => Promise<object[]>} getAll Only for reads.
 * @property {(sql: string, parameters?: any[]) => Promise<object | null>} getFirst Only for reads.
 * @property {(sql: string, parameters?: any[]) => Promise<{ changes: number }>} run
 * @property {(sql: string, parameterLists: any[][]) => Promise<void>} runMany Prepares a statement
 *   once, and runs it with each list.
 * @property {(sql: string) => Promise<void>} execute Runs several statements.
 *
 * @typedef {<T>(task: (transaction: Queries) => Promise<T>) => Promise<T>} TransactionRunner
 *
 * @typedef {object} Transactions
 * @property {TransactionRunner} runTransaction Durable once it resolves.
 * @property {TransactionRunner} runBufferedTransaction For work that can be repeated. It is atomic
 *   and visible to reads, but shares one commit with the buffered transactions that follow it. Until
 *   that commit, a crash or the failure of one of them rolls them all back.
 * @property {() => Promise<void>} flushBuffer Commits the buffered transactions. Any other write,
 *   and `close`, does so first.
 * @property {() => Promise<void>} close
 *
 * @typedef {Queries & Transactions} Database
 */

async function runPreparedStatement(connection, sql, parameterLists) {
  const statement = await connection.prepareAsync(sql);
  try {
    for (const parameters of parameterLists) await statement.executeAsync(parameters);
  } finally {
    await statement.finalizeAsync();
  }
}

function createQueries(connection, scheduleRead, scheduleWrite = scheduleRead) {
  return {
    getAll: (sql, parameters = []) => scheduleRead(() => connection.getAllAsync(sql, parameters)),
    getFirst: (sql, parameters = []) =>
      scheduleRead(() => connection.getFirstAsync(sql, parameters)),
    run: (sql, parameters = []) => scheduleWrite(() => connection.runAsync(sql, parameters)),
    runMany: (sql, parameterLists) =>
      scheduleWrite(() => runPreparedStatement(connection, sql, parameterLists)),
    execute: (sql) => scheduleWrite(() => connection.execAsync(sql)),
  };
}

/**
 * Puts all work on `connection` in one queue, since expo-sqlite lets any query join an open
 * transaction.
 * @returns {Database}
 */
export function serializeConnection(connection) {
  const transaction = createQueries(connection, (query) => query());
  let queueTail = Promise.resolve();

  function enqueue(task) {
    const result = queueTail.then(task);
    queueTail = result.catch(() => {});
    return result;
  }

  // SQLite is asked each time, because it rolls back by itself on some errors, such as a full disk.
  async function endTransaction(sql) {
    if (await connection.isInTransactionAsync()) await connection.execAsync(sql);
  }

  async function rollBackOnError(task) {
    try {
      return await task();
    } catch (error) {
      await endTransaction('ROLLBACK');
      throw error;
    }
  }

  async function runUncommitted(task) {
    if (!(await connection.isInTransactionAsync())) await connection.execAsync('BEGIN IMMEDIATE');
    return rollBackOnError(() => task(transaction));
  }

  const commit = () => rollBackOnError(() => endTransaction('COMMIT'));
  const enqueueWrite = (task) => enqueue(() => commit().then(task));

  return {
    ...createQueries(connection, enqueue, enqueueWrite),
    runTransaction: (task) =>
      enqueueWrite(async () => {
        const result = await runUncommitted(task);
        await rollBackOnError(() => connection.execAsync('COMMIT'));
        return result;
      }),
    runBufferedTransaction: (task) => enqueue(() => runUncommitted(task)),
    flushBuffer: () => enqueue(commit),
    close: () => enqueue(() => commit().finally(() => connection.closeAsync())),
  };
}
