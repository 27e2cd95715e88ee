import { deleteValue, getValue, setValue } from './database/keyValues';

const KEY_PREFIX = 'draft:';

/** Keeps each open form's values, by route name, so that it reopens after the app is killed. */
export function createDrafts(database) {
  return {
    get: (routeName) => getValue(database, KEY_PREFIX + routeName),
    save: (routeName, params, values) =>
      setValue(database, KEY_PREFIX + routeName, { routeName, params, values }),
    remove: (routeName) => deleteValue(database, KEY_PREFIX + routeName),

    /** Returns every `{ routeName, params, values }`, least recently saved first. */
    async getAll() {
      const rows = await database.getAll(
        'SELECT value FROM keyValues WHERE key GLOB ? ORDER BY rowid',
        [`${KEY_PREFIX}*`],
      );
      return rows.map((row) => JSON.parse(row.value));
    },
  };
}
