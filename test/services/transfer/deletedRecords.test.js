import { DAY_MS } from '../../../domain/time';
import { upsertRecords } from '../../../services/records/tables';
import { createTombstone } from '../../../services/sync/mergeRecords';
import { createCatch } from '../../support/createCatch';
import { openTransferLog } from '../../support/openTransferLog';

let log;
beforeEach(async () => {
  log = await openTransferLog();
});

async function saveDeleted(type, values, ageDays = 0) {
  const record = await log.records.save(type, { ...values, deleted: true });
  const updatedAt = new Date(Date.now() - ageDays * DAY_MS).toISOString();
  await upsertRecords(log.database, type, [{ ...record, updatedAt }], 'local');
  return record;
}

async function saveDeletedVessel() {
  const vessel = await saveDeleted('vessel', { name: 'Tinny', engineType: 'other' });
  const entry = { vesselId: vessel.id, date: '2026-03-14' };
  await saveDeleted('serviceEntry', { ...entry, description: 'With the boat' });
  await saveDeleted('serviceEntry', { ...entry, description: 'Earlier' }, 2);
  return vessel;
}

const listItems = async (group = 'all') => (await log.deletedRecords.search(group)).items;

test('lists deletions of the last 30 days, the latest first', async () => {
  await saveDeleted('catch', createCatch(), 29.5);
  await saveDeleted('catch', createCatch(), 30.5);
  await saveDeleted('location', { kind: 'snag', name: 'Log', lat: 1, lon: 2 });
  expect(await listItems()).toMatchObject([
    { type: 'location', remainingDays: 30, record: { name: 'Log' } },
    { type: 'catch', remainingDays: 1 },
  ]);
});

test('leaves out a purged record', async () => {
  const record = await saveDeleted('catch', createCatch());
  await upsertRecords(log.database, 'catch', [createTombstone(record)], 'synced');
  expect(await listItems()).toEqual([]);
});

test('a restored catch comes back with its photo', async () => {
  const photo = await log.photos.importImage('file:///cache/camera.jpg');
  const { id } = await log.catches.save(createCatch(), [photo]);
  await log.catches.remove(id);
  await log.deletedRecords.restore('catch', id);
  expect((await log.catches.get(id)).photos).toEqual([photo]);
});

test('lists a deleted vessel without its entries', async () => {
  await saveDeletedVessel();
  expect(await listItems('boat')).toMatchObject([{ type: 'vessel' }]);
});

test('a vessel comes back with the entries that were deleted along with it', async () => {
  const vessel = await saveDeletedVessel();
  await log.deletedRecords.restore('vessel', vessel.id);
  expect(await log.readRows('serviceEntry')).toMatchObject([{ description: 'With the boat' }]);
});
