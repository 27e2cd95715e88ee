import NetInfo from '@react-native-community/netinfo';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { openURL } from 'expo-linking';
import { Appearance, Vibration } from 'react-native';

import { alarm } from '../../platform/alarm';
import { dialer } from '../../platform/dialer';
import { network } from '../../platform/network';
import { system } from '../../platform/system';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

async function signalArrival() {
  alarm.signalArrival();
  await new Promise(setImmediate);
}

describe('alarm', () => {
  test('a second arrival rewinds the chime and plays it again', async () => {
    const calls = [];
    createAudioPlayer.mockReturnValue({
      play: () => calls.push('play'),
      seekTo: async (seconds) => calls.push(`seek to ${seconds}`),
    });

    await signalArrival();
    await signalArrival();

    expect(calls).toEqual(['play', 'seek to 0', 'play']);
  });

  test('it vibrates when the audio session is refused', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();
    setAudioModeAsync.mockRejectedValueOnce(new Error('Session activation failed'));

    await signalArrival();

    expect(vibrate).toHaveBeenCalledTimes(1);
  });
});

describe('dialer', () => {
  test('it reports a call that opened', async () => {
    openURL.mockResolvedValue(true);

    expect(await dialer.open('tel:000')).toBe(true);
  });

  test('it reports a device that cannot call', async () => {
    openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));

    expect(await dialer.open('tel:000')).toBe(false);
  });
});

describe('network', () => {
  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('isConnected %s is online: %s, whatever the reachability', (isConnected, expected) => {
    const listener = jest.fn();
    network.subscribe(listener);
    const [reportState] = NetInfo.addEventListener.mock.lastCall;

    reportState({ isConnected, isInternetReachable: false });

    expect(listener).toHaveBeenCalledWith(expected);
  });

  test('NetInfo polls no third-party address', () => {
    const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

    expect(reachabilityShouldRun()).toBe(false);
  });
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('the theme %s sets the colour scheme %s', (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

  system.setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
