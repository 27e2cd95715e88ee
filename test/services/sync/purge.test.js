// The purge on a phone with no account.
import { DAY_MS } from '../../../domain/time';
import { openLogServices } from '../../../services/openLogServices';
import { purgeDeletedRecords } from '../../../services/sync/purge';
import { createServicePlatform } from '../../fakes/createServicePlatform';
import { createCatch } from '../../support/createCatch';
import { addPhoto } from '../../support/syncPhone';

let time;
let phone;

const saveCatch = (values) => phone.log.records.save('catch', createCatch(values));

beforeEach(async () => {
  time = Date.parse('2026-03-14T09:00:00.000Z');
  const platform = createServicePlatform();
  phone = { platform, log: await openLogServices(platform, 'log', () => time) };
});

async function deleteCatchAndPurgeAfter(dayCount) {
  const { id } = await saveCatch({ notes: 'Secret spot' });
  await addPhoto(phone, id);
  await phone.log.catches.remove(id);
  time += dayCount * DAY_MS;
  await purgeDeletedRecords(phone.log, phone.platform.files);
  const row = await phone.log.database.getFirst('SELECT notes FROM catches WHERE id = ?', [id]);
  return { notes: row.notes, fileCount: phone.platform.files.contents.size };
}

test('keeps a catch deleted 29 days ago', async () => {
  expect(await deleteCatchAndPurgeAfter(29)).toEqual({ notes: 'Secret spot', fileCount: 1 });
});

test('erases the content and photos of a catch deleted 31 days ago', async () => {
  expect(await deleteCatchAndPurgeAfter(31)).toEqual({ notes: null, fileCount: 0 });
});

test('erases the mooring of a purged location', async () => {
  const { locations, records } = phone.log;
  const mooring = { type: 'buoy', depthM: 4 };
  const { id } = await locations.save({ kind: 'mooring', name: 'Bay', lat: 0, lon: 0, mooring });
  await locations.remove(id);
  await deleteCatchAndPurgeAfter(31);
  expect(await records.get('mooring', id)).toBeNull();
});

test('keeps live records of any age', async () => {
  const { id } = await saveCatch();
  await deleteCatchAndPurgeAfter(400);
  expect(await phone.log.records.get('catch', id)).toMatchObject({ speciesName: 'Snapper' });
});
