import { createPositionStore } from '../../stores/positionStore';
import { createServicePlatform } from '../fakes/createServicePlatform';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createStoreWith(simulatorState) {
  const platform = createServicePlatform(simulatorState);
  return { platform, store: createPositionStore(platform) };
}

test('a GPS that never answers times out at 10 s', async () => {
  const { store } = createStoreWith({ position: null });
  store.getState().acquire();

  await jest.advanceTimersByTimeAsync(9999);
  expect(store.getState().status).toBe('locating');
  await jest.advanceTimersByTimeAsync(1);

  expect(store.getState().status).toBe('unavailable');
});

test('one watch runs until its last user releases it', async () => {
  const { platform, store } = createStoreWith();
  const releaseFunctions = [store.getState().acquire(), store.getState().acquire()];
  const watchCounts = [];

  for (const release of [() => {}, ...releaseFunctions]) {
    release();
    await jest.advanceTimersByTimeAsync(0);
    watchCounts.push(platform.location.getWatchCount());
  }

  expect(watchCounts).toEqual([1, 1, 0]);
});

test('a user that does not prompt leaves the permission unasked', async () => {
  const { store } = createStoreWith({ locationPermission: 'undetermined' });

  store.getState().acquire({ shouldPrompt: false });
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().status).toBe('undetermined');
});

describe('a request for a permission that reads as blocked', () => {
  function createBlockedStore() {
    const platform = createServicePlatform({ locationPermission: 'blocked' });
    platform.system.openSettings = jest.fn();
    return { platform, store: createPositionStore(platform) };
  }

  test('opens the settings if the phone does not ask', async () => {
    const { platform, store } = createBlockedStore();

    await store.getState().requestAccess();

    expect(platform.system.openSettings).toHaveBeenCalled();
  });

  test('stays in the app if the phone asks and the user allows it', async () => {
    const { platform, store } = createBlockedStore();
    platform.location.requestPermission = async () => 'granted';

    await store.getState().requestAccess();

    expect(platform.system.openSettings).not.toHaveBeenCalled();
  });
});
