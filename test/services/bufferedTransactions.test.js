import { openDatabase } from '../../services/database/openDatabase';
import { createFakeSqlite } from '../fakes/createFakeSqlite';

let database;
let connection;

const insertNote = (text) => (queries) => queries.run('INSERT INTO notes VALUES (?)', [text]);
const readNotes = async () => (await database.getAll('SELECT * FROM notes')).map((row) => row.text);
const throwError = () => Promise.reject(new Error('Transaction failure'));

function readNotesAfterCrash() {
  if (connection.inTransaction) connection.exec('ROLLBACK');
  return readNotes();
}

beforeEach(async () => {
  const sqlite = createFakeSqlite();
  database = await openDatabase(sqlite, 'test.db', ['CREATE TABLE notes (text TEXT)']);
  connection = sqlite.databases.get('test.db');
  await database.runBufferedTransaction(insertNote('buffered'));
});

test('a read sees a buffered transaction', async () => {
  expect(await readNotes()).toEqual(['buffered']);
});

test('a crash before the commit loses a buffered transaction', async () => {
  expect(await readNotesAfterCrash()).toEqual([]);
});

test.each(['flushBuffer', 'close'])('%s commits a buffered transaction', async (methodName) => {
  await database[methodName]();

  expect(await readNotesAfterCrash()).toEqual(['buffered']);
});

test('a transaction that follows a buffered one is durable', async () => {
  await database.runTransaction(insertNote('saved'));

  expect(await readNotesAfterCrash()).toEqual(['buffered', 'saved']);
});

test('a single write that follows a buffered transaction is durable', async () => {
  await insertNote('saved')(database);

  expect(await readNotesAfterCrash()).toEqual(['buffered', 'saved']);
});

test('a failed transaction keeps an earlier buffered one', async () => {
  await expect(database.runTransaction(throwError)).rejects.toThrow('Transaction failure');

  expect(await readNotes()).toEqual(['buffered']);
});

test('a failed buffered transaction keeps an earlier durable one', async () => {
  await database.runTransaction(insertNote('saved'));

  await expect(database.runBufferedTransaction(throwError)).rejects.toThrow('Transaction failure');

  expect(await readNotes()).toEqual(['buffered', 'saved']);
});
