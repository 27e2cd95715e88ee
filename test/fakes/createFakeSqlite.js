import sqlite3 from 'node-sqlite3-wasm';

/**
 * Real SQLite behind expo-sqlite's async API. Databases are in memory and outlive a close, so a
 * second launch with the same object finds them again.
 */
export function createFakeSqlite() {
  const databases = new Map();
  return {
    databases,

    async openDatabase(name) {
      if (!databases.has(name)) databases.set(name, new sqlite3.Database());
      const database = databases.get(name);
      return {
        execAsync: async (sql) => database.exec(sql),
        runAsync: async (sql, parameters) => database.run(sql, parameters),
        getAllAsync: async (sql, parameters) => database.all(sql, parameters),
        getFirstAsync: async (sql, parameters) => database.get(sql, parameters),
        isInTransactionAsync: async () => database.inTransaction,
        closeAsync: async () => {},
      };
    },

    async deleteDatabase(name) {
      databases.get(name)?.close();
      databases.delete(name);
    },
  };
}
