import { calculatePremixOilMl } from '../../domain/premix';
import { addCalendarDays, getLocalDate, HOUR_MS, parseLocalTime } from '../../domain/time';
import { createRandom, createSampleId } from './random';

const TIME_ZONE = 'Australia/Brisbane';
const RATIO = 50;
const TRIPS_PER_SERVICE = 7;
const GROUP_INDEXES = { vessel: 10, trip: 11, fuelEntry: 12, serviceEntry: 13, reminder: 14 };
const TRIP_NAMES = [
  'Mud Island run',
  'Peel Island',
  'Harry’s Reef',
  'Rous Channel',
  'Green Island',
];
const SERVICES = [
  { description: '100-hour service (sample)', cost: 385 },
  { description: 'Impeller and gear oil (sample)', cost: 142.5 },
  { description: 'Trailer bearings (sample)', cost: 96.9 },
  { description: 'Spark plugs and anodes (sample)', cost: 74.35 },
];
const REMINDERS = [
  { kind: 'flares', dayCount: -4 },
  { kind: 'registration', dayCount: 12 },
  { kind: 'service', label: 'Annual service', dayCount: 95 },
  { kind: 'epirb', label: 'EPIRB battery', dayCount: 640 },
];

const roundTo = (value, digitCount) => Number(value.toFixed(digitCount));

/** Returns two invented vessels and the logs of the first, as arrays of records by record type. */
export function createSampleMaintenance({ tripCount = 34, dayCount = 420 } = {}) {
  const random = createRandom(7919);
  const today = getLocalDate(Date.now(), TIME_ZONE);
  const samples = { vessel: [], trip: [], fuelEntry: [], serviceEntry: [], reminder: [] };
  function addRecord(type, fields) {
    const id = createSampleId(GROUP_INDEXES[type], samples[type].length);
    samples[type].push({ id, ...fields });
    return id;
  }

  const vesselId = addRecord('vessel', {
    name: 'Reel Time',
    engineType: 'two-stroke-premix',
    defaultRatio: RATIO,
  });
  addRecord('vessel', { name: 'Sample Tender', engineType: 'four-stroke' });

  for (let index = 0; index < tripCount; index += 1) {
    const date = addCalendarDays(today, -2 - Math.floor((index * dayCount) / tripCount));
    const start = parseLocalTime(date, '05:30', TIME_ZONE);
    const engineHours = roundTo(random.getBetween(1.5, 5), 1);
    const tripId = addRecord('trip', {
      vesselId,
      name: random.pickItem(TRIP_NAMES),
      start: start.toISOString(),
      end: new Date(start.getTime() + Math.ceil(engineHours + 3) * HOUR_MS).toISOString(),
      timeZone: TIME_ZONE,
      engineHours,
      distanceNm: roundTo(engineHours * random.getBetween(7, 10), 1),
    });
    const litres = roundTo(engineHours * random.getBetween(7, 9), 1);
    const cost = roundTo(litres * random.getBetween(1.9, 2.2), 2);
    const oilMl = calculatePremixOilMl(litres, RATIO);
    addRecord('fuelEntry', { vesselId, tripId, date, litres, cost, premixRatio: RATIO, oilMl });
    if (index % TRIPS_PER_SERVICE === 0) {
      const service = SERVICES[samples.serviceEntry.length % SERVICES.length];
      addRecord('serviceEntry', { vesselId, date, ...service });
    }
  }

  for (const { dayCount: remainingDays, ...fields } of REMINDERS) {
    addRecord('reminder', { vesselId, dueDate: addCalendarDays(today, remainingDays), ...fields });
  }
  return samples;
}
