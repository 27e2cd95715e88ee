import { UserError } from '../../domain/errors';
import { serializeConnection } from './serializeConnection';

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
 * @returns {Promise<import('./serializeConnection').Database>}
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
