import { DAY_MS, HOUR_MS } from '../../domain/time';
import { openDeviceServices } from '../../services/openDeviceServices';
import {
  createConditionsReply,
  createFakeConditionsServer,
} from '../fakes/createFakeConditionsServer';
import { createServicePlatform } from '../fakes/createServicePlatform';

const MUD_ISLAND = { lat: -27.358, lon: 153.285 };
const MANLY = { lat: -27.452, lon: 153.197 };
const CAIRNS = { lat: -16.87, lon: 145.83 };

async function openServices() {
  const { createReply, sendRequest } = createFakeConditionsServer();
  const services = await openDeviceServices(createServicePlatform({ sendRequest }));
  return { ...services, createReply };
}

const advanceClock = (milliseconds) => jest.setSystemTime(Date.now() + milliseconds);

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T06:30:00+10:00') }));
afterEach(() => jest.useRealTimers());

test('sends only the rounded position', async () => {
  const { conditions, createReply } = await openServices();

  await conditions.refresh({ ...MUD_ISLAND, accuracyM: 5 });

  expect(createReply).toHaveBeenCalledWith({ lat: -27.35, lon: 153.3 });
});

test('merges concurrent refreshes of one place', async () => {
  const { conditions, createReply } = await openServices();

  await Promise.all([conditions.refresh(MUD_ISLAND), conditions.refresh(MUD_ISLAND)]);

  expect(createReply).toHaveBeenCalledTimes(1);
});

test('keeps the snapshot when a captive portal answers with HTML', async () => {
  const { conditions, createReply } = await openServices();
  await conditions.refresh(MUD_ISLAND);
  const expected = await conditions.getSnapshot(MUD_ISLAND);
  createReply.mockReturnValue('<html>Sign in to the marina Wi-Fi</html>');

  await expect(conditions.refresh(MUD_ISLAND)).rejects.toThrow('has no serverTime');

  expect(await conditions.getSnapshot(MUD_ISLAND)).toEqual(expected);
});

test('keeps the earlier marine part, with its own age, when a reply lacks one', async () => {
  const { conditions, createReply } = await openServices();
  await conditions.refresh(MUD_ISLAND);
  advanceClock(2 * HOUR_MS);
  createReply.mockReturnValue(createConditionsReply({ marine: null }));

  await conditions.refresh(MUD_ISLAND);

  const { weather, marine } = await conditions.getSnapshot(MUD_ISLAND);
  expect(Date.parse(weather.fetchedAt) - Date.parse(marine.fetchedAt)).toBe(2 * HOUR_MS);
});

test("dates data by the phone's clock when that differs from the server's", async () => {
  const { conditions, createReply } = await openServices();
  createReply.mockReturnValue(createConditionsReply({}, new Date(Date.now() - 3 * HOUR_MS)));

  await conditions.refresh(MUD_ISLAND);

  const { weather } = await conditions.getSnapshot(MUD_ISLAND);
  expect(Date.parse(weather.fetchedAt)).toBe(Date.now());
});

test("offers the ramp's snapshot to a boat that has left its grid cell", async () => {
  const { conditions } = await openServices();
  await conditions.refresh(MANLY);

  expect((await conditions.getSnapshot(MUD_ISLAND)).placeKey).toBe('-27.45,153.20');
});

test('prefers a fresh snapshot nearby to an old one of the same cell', async () => {
  const { conditions } = await openServices();
  await conditions.refresh(MUD_ISLAND);
  advanceClock(3 * DAY_MS);
  await conditions.refresh(MANLY);

  expect((await conditions.getSnapshot(MUD_ISLAND)).placeKey).toBe('-27.45,153.20');
});

test('offers no snapshot of a distant place', async () => {
  const { conditions } = await openServices();
  await conditions.refresh(CAIRNS);

  expect(await conditions.getSnapshot(MUD_ISLAND)).toBeNull();
});

test('keeps the tide station of a reply that has no weather', async () => {
  const { conditions, tides, createReply } = await openServices();
  const tideStation = { id: 'suva', name: 'Suva', lat: -18.13, lon: 178.43 };
  createReply.mockReturnValue(createConditionsReply({ weather: null, marine: null, tideStation }));

  await conditions.refresh(tideStation);

  expect((await tides.findStation(tideStation)).name).toBe('Suva');
});

describe('refreshRecentViews', () => {
  test('downloads only the places whose snapshot is missing or has expired', async () => {
    const { conditions, createReply } = await openServices();
    await conditions.recordView(CAIRNS);
    await conditions.recordView(MUD_ISLAND);
    await conditions.refresh(MUD_ISLAND);
    createReply.mockClear();

    await conditions.refreshRecentViews();

    expect(createReply.mock.calls).toEqual([[{ lat: -16.85, lon: 145.85 }]]);
  });

  test('continues past a place that fails', async () => {
    const { conditions, createReply } = await openServices();
    await conditions.recordView(MUD_ISLAND);
    await conditions.recordView(CAIRNS);
    createReply.mockRejectedValueOnce(new Error('Network Error'));

    expect(await conditions.refreshRecentViews()).toBe(false);
    expect(await conditions.getSnapshot(MUD_ISLAND)).not.toBeNull();
  });

  test('skips a place last viewed over two weeks ago', async () => {
    const { conditions, createReply } = await openServices();
    await conditions.recordView(MUD_ISLAND);
    advanceClock(15 * DAY_MS);

    await conditions.refreshRecentViews();

    expect(createReply).not.toHaveBeenCalled();
  });
});
