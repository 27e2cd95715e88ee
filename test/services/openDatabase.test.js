import { openDatabase } from '../../services/database/openDatabase';
import { createFakeSqlite } from '../fakes/createFakeSqlite';

const CREATE_NOTES = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('first')";

test('only pending migrations run', async () => {
  const sqlite = createFakeSqlite();
  await openDatabase(sqlite, 'test.db', [CREATE_NOTES]);

  const database = await openDatabase(sqlite, 'test.db', [
    CREATE_NOTES,
    'ALTER TABLE notes ADD rank',
  ]);

  expect(await database.getAll('SELECT * FROM notes')).toEqual([{ text: 'first', rank: null }]);
});

test('a failed migration leaves the data and the version as they were', async () => {
  const sqlite = createFakeSqlite();
  await openDatabase(sqlite, 'test.db', [CREATE_NOTES]);

  const upgrade = openDatabase(sqlite, 'test.db', [CREATE_NOTES, 'DELETE FROM notes', 'INVALID']);

  await expect(upgrade).rejects.toThrow('syntax error');
  const database = await openDatabase(sqlite, 'test.db', [CREATE_NOTES]);
  expect(await database.getAll('SELECT text FROM notes')).toEqual([{ text: 'first' }]);
});

test('a failed transaction does not roll back a write issued meanwhile', async () => {
  const database = await openDatabase(createFakeSqlite(), 'test.db', [CREATE_NOTES]);

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.run('DELETE FROM notes');
      throw new Error('Transaction failure');
    }),
    database.run("INSERT INTO notes VALUES ('second')"),
  ]);

  expect(await database.getAll('SELECT text FROM notes')).toEqual([
    { text: 'first' },
    { text: 'second' },
  ]);
});
