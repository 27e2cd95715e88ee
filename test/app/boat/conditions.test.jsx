import { fireEvent, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { DAY_MS, HOUR_MS } from '../../../domain/time';
import {
  createConditionsReply,
  createFakeConditionsServer,
} from '../../fakes/createFakeConditionsServer';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import { launchApp, openTab, relaunchApp, runAndSettle, tap } from '../../support/launchApp';
import { setSystemTime } from '../../support/setSystemTime';

const getPanel = (title) => within(screen.getByTestId(`${title} panel`));

async function openConditions() {
  await openTab('Boat');
  await tap('Conditions');
}

async function launchOnline(simulatorState) {
  const { createReply, sendRequest } = createFakeConditionsServer();
  const platform = createFakePlatform({ sendRequest, ...simulatorState });
  return { createReply, ...(await launchApp(platform)) };
}

/** Downloads a snapshot on Boat home, then launches again offline `ageMs` later. */
async function launchWithOldSnapshot(ageMs) {
  const { platform } = await launchOnline();
  await openTab('Boat');
  await runAndSettle(() => platform.simulator.setState({ isOnline: false }));
  setSystemTime(Date.now() + ageMs);
  await relaunchApp(platform);
}

afterEach(() => jest.useRealTimers());

describe('Conditions', () => {
  test('shows the weather, the sea and the credit', async () => {
    await launchOnline();

    await openConditions();

    expect(screen.getByLabelText('Gusts 17 kn, 12 kn SE')).toBeOnTheScreen();
    expect(screen.getByLabelText('Steady, 1016 hPa')).toBeOnTheScreen();
    expect(getPanel('Sea').getByLabelText('Swell, 9 s, 0.4 m E')).toBeOnTheScreen();
    expect(getPanel('7-day forecast').getAllByText('Showers, 3 mm')).toHaveLength(7);
    expect(screen.getByText(/Open-Meteo/)).toBeOnTheScreen();
  });

  test('opens the official marine warnings', async () => {
    await launchOnline();
    await openConditions();

    await tap(/^Official marine warnings/);

    expect(screen.getByTestId('web-page').props.url).toMatch(/^https:\/\/www\.bom\.gov\.au\//);
  });

  test('shows "Not available" when the server has no weather, and still the tide', async () => {
    const { createReply } = await launchOnline();
    createReply.mockReturnValue(createConditionsReply({ weather: null, marine: null }));

    await openConditions();

    expect(getPanel('Hourly').getByText('Not available')).toBeOnTheScreen();
    expect(getPanel('Tides').getByText('Brisbane Bar · 11 km away')).toBeOnTheScreen();
  });

  test('offline with no snapshot, loads the weather once signal returns', async () => {
    const { platform } = await launchOnline({ isOnline: false });
    await openConditions();
    expect(screen.getByText('Offline – no data')).toBeOnTheScreen();

    await runAndSettle(() => platform.simulator.setState({ isOnline: true }));

    expect(screen.getByText('Now')).toBeOnTheScreen();
  });

  test('recovers from a failed download with Retry', async () => {
    const { createReply } = await launchOnline();
    createReply.mockImplementation(() => Promise.reject(new Error('timeout')));
    await openConditions();
    createReply.mockImplementation(() => createConditionsReply());

    await tap('Retry');

    expect(screen.getByText('Now')).toBeOnTheScreen();
    expect(screen.queryByText(/Couldn’t update/)).toBeNull();
  });

  test('downloads again on pull to refresh', async () => {
    const { createReply } = await launchOnline();
    await openConditions();
    const reply = createConditionsReply();
    reply.weather.current.temperatureC = 31;
    createReply.mockReturnValue(reply);

    await runAndSettle(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

    expect(screen.getByText('31°')).toBeOnTheScreen();
  });

  test("shows an old snapshot's forecast for this hour, not its reading", async () => {
    await launchWithOldSnapshot(5 * HOUR_MS);

    await openConditions();

    expect(screen.getByText(/^Forecast for \d\d:00$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Gusts 24 kn, 18 kn SE')).toBeOnTheScreen();
  });

  test('shows no figures from a snapshot whose forecast has run out', async () => {
    await launchWithOldSnapshot(10 * DAY_MS);

    await openConditions();

    expect(screen.getByText('Offline – no data')).toBeOnTheScreen();
    expect(getPanel('7-day forecast').getByText('Not available')).toBeOnTheScreen();
  });

  test('refreshes a saved place, viewed offline, at the next launch with signal', async () => {
    const { platform, services, createReply } = await launchOnline({ isOnline: false });
    const location = { kind: 'hotspot', name: 'Cairns ledge', lat: -16.87, lon: 145.83 };
    await runAndSettle(() => services.locations.save(location));
    await openConditions();
    await tap('Cairns ledge');
    screen.unmount();
    platform.simulator.setState({ isOnline: true });

    await launchApp(platform);

    expect(createReply).toHaveBeenCalledWith({ lat: -16.85, lon: 145.85 });
  });

  test('with location denied, offers Choose Area and shows the moon', async () => {
    await launchOnline({ locationPermission: 'blocked' });

    await openConditions();

    expect(screen.getByRole('button', { name: 'Choose Area' })).toBeOnTheScreen();
    expect(screen.getByText(/% lit$/)).toBeOnTheScreen();
  });
});

describe('the summary card on Boat home', () => {
  test('shows wind, waves and the next tide with its station', async () => {
    await launchOnline();

    await openTab('Boat');

    expect(screen.getByLabelText('Wind, 12 kn SE')).toBeOnTheScreen();
    expect(screen.getByLabelText('Waves, 0.6 m')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Next (high|low), \d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByText(/^Brisbane Bar · 11 km away/)).toBeOnTheScreen();
  });

  test('gives the age of an old snapshot', async () => {
    await launchWithOldSnapshot(5 * HOUR_MS);

    await openTab('Boat');

    expect(screen.getByText('Conditions · Forecast from 5 h ago')).toBeOnTheScreen();
  });

  test('explains a missing position without asking for the permission', async () => {
    const { platform } = await launchOnline({ locationPermission: 'undetermined' });

    await openTab('Boat');

    expect(screen.getByText(/^Allow location or choose a place/)).toBeOnTheScreen();
    expect(platform.simulator.getState().locationPermission).toBe('undetermined');
  });
});
