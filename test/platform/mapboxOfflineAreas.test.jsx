import { offlineManager } from '@rnmapbox/maps';

import { createMapboxMaps } from '../../platform/mapbox';

// The SDK needs native code. Its offline packs become a Map.
jest.mock('@rnmapbox/maps', () => {
  const packs = new Map();
  const listeners = new Map();
  function emitProgress(name, status) {
    listeners.get(name)?.onProgress(null, status);
    if (status.state === 'complete') listeners.delete(name);
  }
  return {
    setAccessToken: jest.fn(async () => {}),
    setTelemetryEnabled: jest.fn(),
    OfflinePackDownloadState: { Complete: 'complete' },
    offlineManager: {
      packs,
      getPacks: async () => [...packs.values()],
      getPack: async (name) => packs.get(name),
      deletePack: async (name) => packs.delete(name),
      subscribe: (name, onProgress, onError) => listeners.set(name, { onProgress, onError }),
      unsubscribe: (name) => listeners.delete(name),
      emitProgress,
      emitError: (name, message) => listeners.get(name)?.onError(null, { message }),
      createPack: jest.fn(),
    },
  };
});

const AREA = {
  id: 'area',
  name: 'Mud Island',
  createdAt: '2027-01-10T00:00:00.000Z',
  includesSatellite: false,
  bounds: { minLat: -27.5, maxLat: -27.3, minLon: 153.1, maxLon: 153.4 },
};
const COMPLETE_STATUS = {
  state: 'complete',
  percentage: 100,
  requiredResourceCount: 4,
  completedResourceSize: 1000,
};
// What the SDK reports before it has counted a pack's resources.
const UNCOUNTED_STATUS = { state: 'complete', percentage: NaN, requiredResourceCount: 0 };
const { offlineAreas } = createMapboxMaps('pk.test');

/** Returns a `createPack` whose pack has `getStatus` and sends no event by itself. */
const createSilentPack = (getStatus) => async (options, onProgress, onError) => {
  offlineManager.packs.set(options.name, { ...options, status: getStatus });
  offlineManager.subscribe(options.name, onProgress, onError);
};

/** Starts a download whose first pack is silent. Its `result` resolves to the error, if any. */
async function startSilentDownload(getStatus) {
  offlineManager.createPack.mockImplementationOnce(createSilentPack(getStatus));
  const result = offlineAreas.downloadArea(AREA, jest.fn()).catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);
  return { result };
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  jest.clearAllMocks();
  offlineManager.packs.clear();
  offlineManager.createPack.mockImplementation(async (options, ...listeners) => {
    await createSilentPack(async () => COMPLETE_STATUS)(options, ...listeners);
    offlineManager.emitProgress(options.name, COMPLETE_STATUS);
  });
});

test('the packs of both themes are listed as one area', async () => {
  const onProgress = jest.fn();

  await offlineAreas.downloadArea(AREA, onProgress);

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  expect(await offlineAreas.listAreas()).toEqual([{ ...AREA, isComplete: true, sizeBytes: 2000 }]);
});

test('an area across the antimeridian is saved as its two sides', async () => {
  const bounds = { minLat: -17, maxLat: -16, minLon: 179.8, maxLon: -179.8 };

  await offlineAreas.downloadArea({ ...AREA, bounds }, jest.fn());

  const lonRanges = [...offlineManager.packs.values()].map(({ bounds: [northEast, southWest] }) => [
    southWest[0],
    northEast[0],
  ]);
  expect(lonRanges.slice(0, 2)).toEqual([
    [179.8, 180],
    [-180, -179.8],
  ]);
});

test('resuming downloads only the missing pack', async () => {
  await offlineAreas.downloadArea(AREA, jest.fn());
  offlineManager.packs.delete('area-1');
  const [storedArea] = await offlineAreas.listAreas();
  expect(storedArea.isComplete).toBe(false);
  offlineManager.createPack.mockClear();

  await offlineAreas.downloadArea(storedArea, jest.fn());

  expect(offlineManager.createPack).toHaveBeenCalledTimes(1);
  expect(await offlineAreas.listAreas()).toMatchObject([{ isComplete: true }]);
});

test('a pack error rejects the download', async () => {
  offlineManager.createPack.mockImplementationOnce(async (options, onProgress, onError) =>
    onError(null, { message: 'Tile limit exceeded' }),
  );

  await expect(offlineAreas.downloadArea(AREA, jest.fn())).rejects.toThrow('Tile limit exceeded');
});

test('an error after an event with no resources counted still rejects the download', async () => {
  const { result } = await startSilentDownload(async () => UNCOUNTED_STATUS);

  offlineManager.emitProgress('area-0', UNCOUNTED_STATUS);
  await jest.advanceTimersByTimeAsync(0);
  offlineManager.emitError('area-0', 'No connection');

  expect((await result)?.message).toContain('No connection');
});

test('a stored pack with no resources counted leaves its area incomplete', async () => {
  await offlineAreas.downloadArea(AREA, jest.fn());
  offlineManager.packs.get('area-1').status = async () => UNCOUNTED_STATUS;

  expect(await offlineAreas.listAreas()).toMatchObject([{ isComplete: false }]);
});

test('a pack that never starts rejects the download', async () => {
  const { result } = await startSilentDownload(async () => UNCOUNTED_STATUS);

  await jest.advanceTimersByTimeAsync(60_000);

  expect((await result)?.message).toContain('did not start');
});

test('a pack that completes with no event does not stop the download', async () => {
  const { result } = await startSilentDownload(async () => COMPLETE_STATUS);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await result).toBeUndefined();
});

test('a pack that failed before anything was stored can be resumed', async () => {
  const { result } = await startSilentDownload(() => Promise.reject(new Error('No region')));
  offlineManager.emitError('area-0', 'No connection');
  await result;
  const [storedArea] = await offlineAreas.listAreas();

  await offlineAreas.downloadArea(storedArea, jest.fn());

  expect(await offlineAreas.listAreas()).toMatchObject([{ isComplete: true }]);
});

test('deleting an area deletes every pack', async () => {
  const area = { ...AREA, includesSatellite: true };
  await offlineAreas.downloadArea(area, jest.fn());

  await offlineAreas.deleteArea(area);

  expect(offlineManager.packs.size).toBe(0);
});
