// Saves one catch in the directory given as the argument, then kills itself inside a transaction.
import { openLogServices } from '../../services/openLogServices';
import { createFakeSqlite } from '../fakes/createFakeSqlite';
import { createServicePlatform } from '../fakes/createServicePlatform';
import { createCatch } from './createCatch';

async function writeUntilKilled(directory) {
  const platform = { ...createServicePlatform(), sqlite: createFakeSqlite(directory) };
  const { database, records } = await openLogServices(platform);
  const { id } = await records.save('catch', createCatch({ notes: 'Committed' }));
  // A small page cache makes SQLite write uncommitted pages to the disk.
  await database.execute('PRAGMA cache_size = 10');
  await records.write(async (writer) => {
    await writer.save('catch', { id, notes: 'Uncommitted' });
    await writer.saveMany('catch', Array(200).fill(createCatch({ notes: 'x'.repeat(10_000) })));
    process.kill(process.pid, 'SIGKILL');
  });
}

writeUntilKilled(process.argv[2]);
