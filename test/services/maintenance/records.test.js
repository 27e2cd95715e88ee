import { addVessel } from '../../support/maintenance';
import { openTransferLog } from '../../support/openTransferLog';
import { startRealServer } from '../../support/startRealServer';
import { createEmail, createSyncPhone, requestCredentials } from '../../support/syncPhone';

async function addVesselWithRecords(log) {
  const vessel = await addVessel(log, { engineType: 'two-stroke-premix', defaultRatio: 50 });
  const trip = await vessel.addTrip({ engineHours: 4, distanceNm: 16 });
  const fuelEntry = await log.maintenance.saveFuelEntry({
    vesselId: vessel.id,
    tripId: trip.id,
    date: '2026-03-14',
    litres: 32,
    cost: 66.9,
    premixRatio: 50,
  });
  await vessel.addServiceEntry({ description: '=Impeller, "new"', cost: 142.5 });
  await vessel.addReminder();
  return { vessel, trip, fuelEntry };
}

async function readScreenData({ maintenance }, vesselId) {
  return {
    vessels: await maintenance.getVessels(),
    summary: await maintenance.getSummary(vesselId),
    fuelEntries: (await maintenance.getFuelPage(vesselId)).items,
    trips: (await maintenance.getTripPage(vesselId)).items,
    serviceEntries: (await maintenance.getServicePage(vesselId)).items,
    reminders: await maintenance.getReminders(),
  };
}

const EMPTY_SCREEN_DATA = {
  vessels: [],
  summary: { averages: { litresPerHour: null, litresPerNm: null }, yearlyTotals: [] },
  fuelEntries: [],
  trips: [],
  serviceEntries: [],
  reminders: [],
};

describe('on one phone', () => {
  let log;
  let vessel;
  let trip;
  let fuelEntry;

  beforeEach(async () => {
    log = await openTransferLog();
    ({ vessel, trip, fuelEntry } = await addVesselWithRecords(log));
  });

  test('the oil follows an edit of the litres', async () => {
    const saved = await log.maintenance.saveFuelEntry({ id: fuelEntry.id, litres: 10 });

    expect(saved.oilMl).toBe(200);
  });

  test('a fill-up that is refused leaves its trip unchanged', async () => {
    const saving = log.maintenance.saveFuelEntry(
      { id: fuelEntry.id, cost: -1 },
      { id: trip.id, engineHours: 9 },
    );

    await expect(saving).rejects.toThrow('fuelEntry.cost');
    expect((await log.maintenance.getTrip(trip.id)).engineHours).toBe(4);
  });

  test('pages list each fill-up once, newest first', async () => {
    const dates = Array.from({ length: 40 }, (_, index) => `${1980 + index}-01-01`);
    for (const date of dates) await vessel.addFuelEntry({ date });

    const firstPage = await log.maintenance.getFuelPage(vessel.id);
    const secondPage = await log.maintenance.getFuelPage(vessel.id, firstPage.nextOffset);

    const listedDates = [...firstPage.items, ...secondPage.items].map(({ date }) => date);
    expect(listedDates).toEqual([fuelEntry.date, ...dates.reverse()]);
    expect(secondPage.nextOffset).toBeNull();
  });

  test('deleting a vessel deletes all its records', async () => {
    await log.maintenance.removeVessel(vessel.id);

    expect(await readScreenData(log, vessel.id)).toEqual(EMPTY_SCREEN_DATA);
  });

  test('restoring a vessel restores its records and totals', async () => {
    const expectedSummary = await log.maintenance.getSummary(vessel.id);
    await log.maintenance.removeVessel(vessel.id);

    await log.deletedRecords.restore('vessel', vessel.id);

    expect(await readScreenData(log, vessel.id)).toMatchObject({
      summary: expectedSummary,
      reminders: [{ kind: 'flares' }],
    });
  });

  test('restoring a trip links its fill-ups again', async () => {
    await log.records.remove('trip', trip.id);

    await log.deletedRecords.restore('trip', trip.id);

    expect((await log.maintenance.getAverages(vessel.id)).litresPerHour).toBe(8);
  });

  test.each([
    ['fuel', '2026-03-14,Reel Time,32,66.9,50,640,Mud Island run,4,16'],
    ['service', `2026-03-14,Reel Time,"'=Impeller, ""new""",142.5`],
  ])('the %s export holds the saved entry', async (name, expectedRow) => {
    const file = await log.exporter.exportAll(name, { units: 'metric' });

    expect(log.platform.documents.readText(file.uri)).toContain(expectedRow);
  });
});

describe('on a second phone', () => {
  let server;
  let phoneA;
  let phoneB;
  let vessel;
  let trip;

  async function syncPhones() {
    for (const phone of [phoneA, phoneB, phoneA]) await phone.sync();
  }

  beforeAll(async () => {
    server = await startRealServer();
  });
  afterAll(() => server.stop());

  beforeEach(async () => {
    const { token } = await requestCredentials(server, createEmail());
    phoneA = await createSyncPhone(server, token);
    phoneB = await createSyncPhone(server, token);
    ({ vessel, trip } = await addVesselWithRecords(phoneA.log));
    await syncPhones();
  });

  test('every record and total arrives', async () => {
    const screenData = await readScreenData(phoneB.log, vessel.id);

    expect(screenData.summary.averages).toEqual({ litresPerHour: 8, litresPerNm: 2 });
    expect(screenData).toEqual(await readScreenData(phoneA.log, vessel.id));
  });

  test('a fill-up added on one phone and hours edited on the other give one average', async () => {
    await vessel.addFuelEntry({ tripId: trip.id, litres: 18 });
    await phoneB.log.records.save('trip', { id: trip.id, engineHours: 5 });

    await syncPhones();

    for (const { log } of [phoneA, phoneB]) {
      expect((await log.maintenance.getAverages(vessel.id)).litresPerHour).toBe(10);
    }
  });

  test('a deleted vessel is gone with its records', async () => {
    await phoneA.log.maintenance.removeVessel(vessel.id);

    await syncPhones();

    expect(await readScreenData(phoneB.log, vessel.id)).toEqual(EMPTY_SCREEN_DATA);
  });
});
