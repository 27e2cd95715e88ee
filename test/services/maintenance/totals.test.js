import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { LITRE } from '../../../domain/fuelUnits';
import { calculateRate } from '../../../domain/maintenance/consumption';
import { createFuelEntryValues, toFuelEntryFields } from '../../../domain/maintenance/fuelForm';
import { toCents } from '../../../domain/money';
import { openLogServices } from '../../../services/openLogServices';
import { createServicePlatform } from '../../fakes/createServicePlatform';
import { addVessel } from '../../support/maintenance';
import { setSystemTime } from '../../support/setSystemTime';

let log;
let vessel;

const getAverages = () => log.maintenance.getAverages(vessel.id);
const getYearlyTotals = async () => (await log.maintenance.getSummary(vessel.id)).yearlyTotals;

async function addFuelledTrip(litres, tripValues) {
  const trip = await vessel.addTrip(tripValues);
  await vessel.addFuelEntry({ tripId: trip.id, litres });
  return trip;
}

beforeEach(async () => {
  log = await openLogServices(createServicePlatform());
  vessel = await addVessel(log);
});

afterEach(() => jest.useRealTimers());

describe('the vessel average', () => {
  test('is total litres over total hours, not the mean of the trip averages', async () => {
    await addFuelledTrip(32, { engineHours: 4 });
    await addFuelledTrip(18, { engineHours: 1 });

    expect(await getAverages()).toEqual({ litresPerHour: 10, litresPerNm: null });
  });

  test('leaves out a trip that is under way', async () => {
    await addFuelledTrip(32, { engineHours: 4 });
    await addFuelledTrip(90, { engineHours: 1, end: null });

    expect((await getAverages()).litresPerHour).toBe(8);
  });

  test('leaves out the litres of a trip with no hours', async () => {
    await addFuelledTrip(32, { engineHours: 4 });
    await addFuelledTrip(90, { distanceNm: 45 });

    expect(await getAverages()).toEqual({ litresPerHour: 8, litresPerNm: 2 });
  });

  test('per hour includes the hours of a trip with no fill-up', async () => {
    await addFuelledTrip(32, { engineHours: 4 });
    await vessel.addTrip({ engineHours: 4 });

    expect((await getAverages()).litresPerHour).toBe(4);
  });

  test('per mile leaves out a trip with no fill-up, which would lower the fuel estimate', async () => {
    await addFuelledTrip(32, { distanceNm: 16 });
    await vessel.addTrip({ distanceNm: 100 });

    expect((await getAverages()).litresPerNm).toBe(2);
  });
});

describe('yearly totals', () => {
  test('are exact to the cent', async () => {
    for (const cost of [0.1, 0.2, 1.15, 1284.5, null]) await vessel.addFuelEntry({ cost });

    expect(await getYearlyTotals()).toMatchObject([{ fuelCents: 128_595, litres: 100 }]);
  });

  test('add fuel and service by month', async () => {
    await vessel.addFuelEntry({ date: '2026-01-31', cost: 40 });
    await vessel.addServiceEntry({ date: '2026-01-02', cost: 100 });
    await vessel.addServiceEntry({ date: '2026-10-01', cost: 7 });

    const [{ monthlyCents }] = await getYearlyTotals();

    expect(monthlyCents).toEqual([14_000, 0, 0, 0, 0, 0, 0, 0, 0, 700, 0, 0]);
  });

  test('leave out other vessels', async () => {
    await (await addVessel(log)).addFuelEntry({ cost: 40 });

    expect(await getYearlyTotals()).toEqual([]);
  });

  test('count a fill-up at 06:00 on 1 January 2027 in Brisbane in 2027', async () => {
    setSystemTime('2026-12-31T20:00:00.000Z');
    const context = { vessel, trip: null, fuelUnit: LITRE, timeZone: 'Australia/Brisbane' };
    const values = { ...createFuelEntryValues(null, context), vesselId: vessel.id };

    await log.maintenance.saveFuelEntry(toFuelEntryFields({ ...values, volumeText: '20' }));

    expect(await getYearlyTotals()).toMatchObject([{ year: '2027', litres: 20 }]);
  });
});

describe('after any sequence of writes', () => {
  const tripIds = [randomUUID(), randomUUID()];
  const divisor = fc.constantFrom(null, 0, 1.5, 4);
  const deleted = fc.constantFrom(false, false, true);
  const tripWrite = fc.record({
    id: fc.constantFrom(...tripIds),
    end: fc.constantFrom(null, '2026-03-15T00:00:00.000Z', '2026-03-16T00:00:00.000Z'),
    engineHours: divisor,
    distanceNm: divisor,
    deleted,
  });
  const fuelWrite = fc.record({
    id: fc.constantFrom(randomUUID(), randomUUID(), randomUUID()),
    tripId: fc.constantFrom(null, ...tripIds),
    date: fc.constantFrom('2025-12-31', '2026-01-01'),
    litres: fc.constantFrom(0.5, 12, 20),
    cost: fc.constantFrom(null, 0.1, 41.8),
    deleted,
  });
  const sumValues = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);
  const readLiveRows = (table) => log.database.getAll(`SELECT * FROM ${table} WHERE deleted = 0`);

  async function recountTotals() {
    const entries = await readLiveRows('fuelEntries');
    const getLitres = ({ id }) =>
      sumValues(entries, ({ tripId, litres }) => (tripId === id ? litres : 0));
    const completedTrips = (await readLiveRows('trips')).filter(({ end }) => end !== null);
    function getRate(trips, divisorName) {
      const measuredTrips = trips.filter((trip) => trip[divisorName] > 0);
      const total = sumValues(measuredTrips, (trip) => trip[divisorName]);
      return calculateRate(sumValues(measuredTrips, getLitres), total);
    }
    return {
      litresPerHour: getRate(completedTrips, 'engineHours'),
      litresPerNm: getRate(completedTrips.filter(getLitres), 'distanceNm'),
      fuelCents: sumValues(entries, ({ cost }) => toCents(cost)),
    };
  }

  test('the running totals equal a recount', async () => {
    const writes = fc.array(fc.oneof(tripWrite, fuelWrite), { minLength: 4, maxLength: 12 });
    const property = fc.asyncProperty(writes, async (valuesList) => {
      for (const values of valuesList) {
        await ('litres' in values ? vessel.addFuelEntry(values) : vessel.addTrip(values));
      }
      const fuelCents = sumValues(await getYearlyTotals(), (totals) => totals.fuelCents);

      expect({ ...(await getAverages()), fuelCents }).toEqual(await recountTotals());
    });

    await fc.assert(property, { seed: 7, numRuns: 60 });
  });
});
