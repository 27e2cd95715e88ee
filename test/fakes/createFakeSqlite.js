import { rmSync } from 'node:fs';

import sqlite3 from 'node-sqlite3-wasm';

function createDatabase(directory, name) {
  if (!directory || name === ':memory:') return new sqlite3.Database();
  const database = new sqlite3.Database(`${directory}/${name}`);
  // This build has no shared memory, so it can use a write-ahead log only with an exclusive lock.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return database;
}

/**
 * Real SQLite behind expo-sqlite's async API. Databases are in memory and outlive a close, so a
 * second launch with the same object finds them again. With `directory`, they are files in it.
 */
export function createFakeSqlite(directory) {
  const databases = new Map();
  return {
    databases,

    async openDatabase(name) {
      if (!databases.has(name)) databases.set(name, createDatabase(directory, name));
      const database = databases.get(name);
      return {
        execAsync: async (sql) => database.exec(sql),
        runAsync: async (sql, parameters) => database.run(sql, parameters),
        getAllAsync: async (sql, parameters) => database.all(sql, parameters),
        getFirstAsync: async (sql, parameters) => database.get(sql, parameters),
        async prepareAsync(sql) {
          const statement = database.prepare(sql);
          return {
            executeAsync: async (parameters) => statement.run(parameters),
            finalizeAsync: async () => statement.finalize(),
          };
        },
        isInTransactionAsync: async () => database.inTransaction,
        closeAsync: async () => {},
      };
    },

    async deleteDatabase(name) {
      databases.get(name)?.close();
      databases.delete(name);
      if (directory) rmSync(`${directory}/${name}`);
    },
  };
}
