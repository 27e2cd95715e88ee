const TRIP_START = '2026-03-13T20:00:00.000Z';
const TRIP_END = '2026-03-14T02:00:00.000Z';

/** Saves a vessel, and returns it with functions that save its records from partial values. */
export async function addVessel({ records }, values) {
  const vessel = await records.save('vessel', {
    name: 'Reel Time',
    engineType: 'four-stroke',
    ...values,
  });
  const createAdder = (type, defaults) => (overrides) =>
    records.save(type, { vesselId: vessel.id, ...defaults, ...overrides });
  return {
    ...vessel,
    addTrip: createAdder('trip', {
      name: 'Mud Island run',
      start: TRIP_START,
      end: TRIP_END,
      timeZone: 'Australia/Brisbane',
    }),
    addFuelEntry: createAdder('fuelEntry', { date: '2026-03-14', litres: 20 }),
    addServiceEntry: createAdder('serviceEntry', { date: '2026-03-14', description: 'Impeller' }),
    addReminder: createAdder('reminder', { kind: 'flares', dueDate: '2026-03-14' }),
  };
}
