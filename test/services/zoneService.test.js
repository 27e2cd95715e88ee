import * as fc from 'fast-check';

import { getZoneStatus } from '../../domain/zones';
import { openDeviceServices } from '../../services/openDeviceServices';
import { createServicePlatform } from '../fakes/createServicePlatform';
import { createArea, createZone, storeReferenceRecords } from '../support/createReferenceRecords';

const BOUNDS = { minLat: -27.4, maxLat: -27.3, minLon: 153.2, maxLon: 153.3 };
const CENTER = { lat: -27.35, lon: 153.25 };

let services;
beforeEach(async () => {
  services = await openDeviceServices(createServicePlatform());
});

test('a download replaces the zones that an earlier check cached', async () => {
  await services.zones.findAt(CENTER);

  await storeReferenceRecords(services, 'zones', [createZone(BOUNDS)]);

  expect(await services.zones.findAt(CENTER)).toHaveLength(1);
});

test('a park counts as having no data if its coverage downloads but its zones do not', async () => {
  async function sendRequest(config) {
    if (config.url !== '/reference/zone-coverage') throw new Error('Connection lost');
    return { status: 200, headers: {}, data: { records: [createArea(BOUNDS)] }, config };
  }
  const { reference, zones } = await openDeviceServices(createServicePlatform({ sendRequest }));

  await reference.refresh('AU-QLD');

  expect((await zones.getStatus(CENTER)).parkName).toBeNull();
});

test('a second check nearby reads nothing from the database', async () => {
  await services.zones.getStatus(CENTER);
  const getInBounds = jest.spyOn(services.reference, 'getInBounds');

  await services.zones.getStatus({ lat: -27.351, lon: 153.251 });

  expect(getInBounds).not.toHaveBeenCalled();
});

test('the status equals that from every zone, also at the corners of the cache’s cells', async () => {
  const corner = { lat: -0.125, lon: 153.125 };
  const zones = [-0.0012, 0.0002].map((offset) =>
    createZone({
      minLat: corner.lat + offset,
      maxLat: corner.lat + offset + 0.001,
      minLon: corner.lon + offset,
      maxLon: corner.lon + offset + 0.001,
    }),
  );
  await storeReferenceRecords(services, 'zones', zones);
  const offsets = fc.integer({ min: -300, max: 300 }).map((value) => value * 1.001e-5);

  await fc.assert(
    fc.asyncProperty(offsets, offsets, async (latOffset, lonOffset) => {
      const position = { lat: corner.lat + latOffset, lon: corner.lon + lonOffset };
      expect(await services.zones.getStatus(position)).toEqual(getZoneStatus(position, zones, []));
    }),
    { seed: 1 },
  );
});
