import { isStorageError } from '../../domain/errors';
import { CACHE_MIGRATIONS } from './cacheMigrations';
import { openDatabase } from './openDatabase';

const DATABASE_NAME = 'cache.db';
const CORRUPTION_PATTERN = /malformed|not a database/;

const openInMemory = (sqlite) => openDatabase(sqlite, ':memory:', CACHE_MIGRATIONS);

/** Replaces the file with an empty database, or uses memory until the next launch if that fails. */
async function recreateDatabase(sqlite) {
  try {
    await sqlite.deleteDatabase(DATABASE_NAME);
    return await openDatabase(sqlite, DATABASE_NAME, CACHE_MIGRATIONS);
  } catch {
    return openInMemory(sqlite);
  }
}

/**
 * Opens the database of downloads. All of it can be downloaded again, so a damaged file is
 * replaced, whether the damage shows when it opens or in a later query.
 * @returns {Promise<import('./serializeConnection').Database>}
 */
export async function openCacheDatabase(sqlite) {
  let databasePromise = openDatabase(sqlite, DATABASE_NAME, CACHE_MIGRATIONS).catch((error) =>
    // A full disk leaves the file intact, and there may be no signal to download it again.
    isStorageError(error) ? openInMemory(sqlite) : recreateDatabase(sqlite),
  );
  await databasePromise;

  async function runWithRecovery(task) {
    const initialPromise = databasePromise;
    const database = await initialPromise;
    try {
      return await task(database);
    } catch (error) {
      if (!CORRUPTION_PATTERN.test(error.message)) throw error;
      // Several queries may fail on the same damage; only the first replaces the file.
      if (databasePromise === initialPromise) {
        const replaceFile = () => recreateDatabase(sqlite);
        databasePromise = database.close().then(replaceFile, replaceFile);
      }
      return task(await databasePromise);
    }
  }

  return {
    getAll: (sql, parameters) => runWithRecovery((database) => database.getAll(sql, parameters)),
    getFirst: (sql, parameters) =>
      runWithRecovery((database) => database.getFirst(sql, parameters)),
    run: (sql, parameters) => runWithRecovery((database) => database.run(sql, parameters)),
    execute: (sql) => runWithRecovery((database) => database.execute(sql)),
    runTransaction: (task) => runWithRecovery((database) => database.runTransaction(task)),
    close: async () => (await databasePromise).close(),
  };
}
