import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export const sqlite = {
  openDatabase: (name) => openDatabaseAsync(name),
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
