import { UserError } from '../../domain/errors';

/**
 * @typedef {object} Queries
 * @property {(sql: string, parameters?: any[]) => Promise<object[]>} getAll
 * @property {(sql: string, parameters?: any[]) => Promise<object | null>} getFirst
 * @property {(sql: string, parameters?: any[]) => Promise<{ changes: number }>} run
 * @property {(sql: string) => Promise<void>} execute Runs several statements.
 *
 * @typedef {Queries & {
 *   runTransaction: <T>(task: (transaction: Queries) => Promise<T>) => Promise<T>,
 *   close: () => Promise<void>,
 * }} Database
 */

function createQueries(connection, schedule) {
  return {
    getAll: (sql, parameters = []) => schedule(() => connection.getAllAsync(sql, parameters)),
    getFirst: (sql, parameters = []) => schedule(() => connection.getFirstAsync(sql, parameters)),
    run: (sql, parameters = []) => schedule(() => connection.runAsync(sql, parameters)),
    execute: (sql) => schedule(() => connection.execAsync(sql)),
  };
}

// expo-sqlite lets any query join an open transaction, so all work goes through one queue.
function serializeConnection(connection) {
  let queueTail = Promise.resolve();
  function enqueue(task) {
    const result = queueTail.then(task);
    queueTail = result.catch(() => {});
    return result;
  }

  async function runInTransaction(task) {
    await connection.execAsync('BEGIN IMMEDIATE');
    try {
      const result = await task(createQueries(connection, (query) => query()));
      await connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // SQLite rolls back by itself on some errors, a full disk among them.
      if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
      throw error;
    }
  }

  return {
    ...createQueries(connection, enqueue),
    runTransaction: (task) => enqueue(() => runInTransaction(task)),
    close: () => enqueue(() => connection.closeAsync()),
  };
}

async function applyMigrations(database, migrations) {
  const { user_version: version } = await database.getFirst('PRAGMA user_version');
  if (version > migrations.length) {
    throw new UserError('Your log was saved by a newer Tidemark. Update the app to open it.');
  }
  if (version === migrations.length) return;
  await database.runTransaction(async (transaction) => {
    for (const sql of migrations.slice(version)) await transaction.execute(sql);
    await transaction.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}

/**
 * Opens the database `name` and applies its pending `migrations` in one transaction.
 * Inside `runTransaction`, query only through the transaction: the database itself is waiting.
 * @returns {Promise<Database>}
 */
export async function openDatabase(sqlite, name, migrations) {
  const database = serializeConnection(await sqlite.openDatabase(name));
  try {
    await database.execute('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
    // A bulk write touches every index, which the default cache of 2 MB cannot hold.
    await database.execute('PRAGMA cache_size = -16000; PRAGMA temp_store = MEMORY');
    // A bulk write rewrites the same index pages many times, so checkpoints are 32 MB apart.
    await database.execute('PRAGMA wal_autocheckpoint = 8000; PRAGMA journal_size_limit = 0');
    await applyMigrations(database, migrations);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
