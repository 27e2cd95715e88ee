import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_POSITION } from '../../../dev/simulator';
import { getDestination } from '../../../domain/geo';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import { createCatch } from '../../support/createCatch';
import { createMark, getCoordinatesAt } from '../../support/createMark';
import { createArea, storeReferenceRecords } from '../../support/createReferenceRecords';
import { openTab, relaunchApp, runAndSettle, tap } from '../../support/launchApp';
import { launchCourse, launchNavTab, reportFix } from '../../support/navigation';

const HAZARD_NOTICE = 'Straight line – check charts for hazards';
const getMapProps = () => screen.getByTestId('map').props;

function countKeepAwakeTags({ keepAwake }) {
  return keepAwake.activate.mock.calls.length - keepAwake.deactivate.mock.calls.length;
}

describe('figures', () => {
  test('follow the boat', async () => {
    const { platform } = await launchCourse();
    await reportFix(platform, { ...getCoordinatesAt(0.926), speedMps: 5, headingDegrees: 82 });

    expect(screen.getByLabelText('Distance, 0.50 nm')).toBeOnTheScreen();
    for (const text of [
      '926 m to go',
      'Steer 8° right',
      'Bearing, 079° M',
      '9.7 kn',
      'ETA, 3 min',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('are marked stale, with the age of the fix, when the GPS stops', async () => {
    await launchCourse();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 120_000);
    await runAndSettle(() => new Promise((resolve) => setTimeout(resolve, 1100)));
    clock.mockRestore();

    expect(screen.getByText('Old fix')).toBeOnTheScreen();
    expect(screen.getByText(/Last fix 2 min ago/)).toBeOnTheScreen();
  });

  test('give no ETA from a stale fix', async () => {
    const { platform } = await launchCourse();
    await reportFix(platform, { speedMps: 5, headingDegrees: 90, timestamp: Date.now() - 120_000 });
    expect(screen.getByLabelText('ETA, none')).toBeOnTheScreen();
  });

  test('start once a denied permission is granted', async () => {
    const platform = createFakePlatform({ locationPermission: 'blocked' });
    await launchCourse([], platform);
    platform.simulator.setState({ locationPermission: 'granted' });
    await tap('Allow');
    expect(screen.getByText('1.85 km to go')).toBeOnTheScreen();
  });
});

describe('map', () => {
  test('draws the line ahead and the track behind', async () => {
    const { platform } = await launchCourse();
    await reportFix(platform, getCoordinatesAt(0.5));
    expect(getMapProps()).toMatchObject({
      courseLine: { origin: getCoordinatesAt(0.5), destination: getCoordinatesAt(1.852) },
      track: [{ lon: DEFAULT_POSITION.lon }, getCoordinatesAt(0.5)],
    });
  });

  test('stops following the boat once the user has moved it', async () => {
    const { platform } = await launchCourse();
    const { camera } = getMapProps();
    const viewport = {
      center: DEFAULT_POSITION,
      zoom: 9,
      bounds: camera.bounds,
      isUserGesture: true,
    };
    await runAndSettle(() => fireEvent(screen.getByTestId('map'), 'viewportChange', viewport));
    await reportFix(platform, getCoordinatesAt(1));
    expect(getMapProps().camera).toBe(camera);
  });
});

describe('warnings', () => {
  const snag = createMark({
    kind: 'snag',
    name: 'Log',
    ...getDestination(getCoordinatesAt(1), 0, 0.04),
  });

  test('name a saved snag near the line ahead', async () => {
    await launchCourse([snag]);
    expect(
      await screen.findByText('Saved snag 40 m off your line, 0.54 nm ahead'),
    ).toBeOnTheScreen();
  });

  test('drop a snag that has been passed', async () => {
    const { platform } = await launchCourse([snag]);
    await reportFix(platform, getCoordinatesAt(1.2));
    expect(screen.queryByText(/^Saved snag/)).toBeNull();
  });

  test('say where the line crosses land', async () => {
    const { services } = await launchCourse();
    const { lon } = getCoordinatesAt(0.926);
    const island = createArea({ minLat: -27.37, maxLat: -27.35, minLon: lon, maxLon: lon + 0.002 });
    await runAndSettle(() => storeReferenceRecords(services, 'coastline', [island]));
    expect(await screen.findByText('Your line crosses land 0.50 nm ahead')).toBeOnTheScreen();
  });

  test('say where the line enters a no-entry zone', async () => {
    const { services } = await launchCourse();
    const { lon } = getCoordinatesAt(0.926);
    const area = createArea({ minLat: -27.37, maxLat: -27.35, minLon: lon, maxLon: lon + 0.002 });
    await runAndSettle(() =>
      storeReferenceRecords(services, 'zones', [{ ...area, kind: 'no-entry', source: 'Test' }]),
    );
    expect(
      await screen.findByText('Your line enters a no-entry zone 0.50 nm ahead'),
    ).toBeOnTheScreen();
  });

  test('include the hazard notice on the first course of a session only', async () => {
    await launchCourse();
    expect(screen.getByText(HAZARD_NOTICE)).toBeOnTheScreen();

    await tap('End Course');
    await tap('Saved Waypoints');
    await tap('Navigate to Eastern ledge');
    expect(screen.queryByText(HAZARD_NOTICE)).toBeNull();
  });
});

describe('arrival', () => {
  test('alerts once when the boat passes the target between two fixes', async () => {
    const { platform } = await launchCourse();
    for (const distanceKm of [1.772, 1.932, 1.852])
      await reportFix(platform, getCoordinatesAt(distanceKm));
    expect(platform.alarm.signalArrival).toHaveBeenCalledTimes(1);
    expect(screen.getByText('You reached Eastern ledge')).toBeOnTheScreen();
  });

  test('alerts while another tab is open', async () => {
    const { platform } = await launchCourse();
    await openTab('More');
    await reportFix(platform, getCoordinatesAt(1.84));
    expect(platform.alarm.signalArrival).toHaveBeenCalledTimes(1);
  });
});

describe('an active course', () => {
  test('keeps the GPS and the screen on in another tab', async () => {
    const { platform } = await launchCourse();
    await openTab('More');
    expect([platform.location.getWatchCount(), countKeepAwakeTags(platform)]).toEqual([1, 1]);
  });

  test('releases the GPS and the screen when it ends', async () => {
    const { platform } = await launchCourse();
    await tap('End Course');
    await openTab('More');
    expect([platform.location.getWatchCount(), countKeepAwakeTags(platform)]).toEqual([0, 0]);
  });

  test('reopens after a restart, with its track', async () => {
    const { platform } = await launchCourse();
    await reportFix(platform, getCoordinatesAt(0.5));
    await relaunchApp(platform);
    expect(getMapProps().track).toHaveLength(2);
  });

  test('leads back to its waypoint', async () => {
    await launchCourse();
    await tap('Waypoint details');
    expect(screen.getByRole('button', { name: 'Navigate Here' })).toBeOnTheScreen();
  });

  test('follows its waypoint when that is moved', async () => {
    const { services, stores } = await launchCourse();
    const id = stores.course.getState().course.target.locationId;
    await runAndSettle(() => services.locations.save({ id, ...getCoordinatesAt(3.704) }));
    expect(await screen.findByLabelText('Distance, 2.00 nm')).toBeOnTheScreen();
  });
});

test('Navigate Here on a catch steers to where it was caught', async () => {
  const { services } = await launchNavTab();
  const values = createCatch({ speciesName: 'Snapper', ...getCoordinatesAt(1.852) });
  await runAndSettle(() => services.records.save('catch', values));
  await openTab('Fish');
  await tap(/^Snapper/);
  await tap('Navigate Here');
  expect(screen.getByLabelText('Distance, 1.00 nm')).toBeOnTheScreen();
});

describe('man overboard', () => {
  async function launchManOverboard(platform) {
    const application = await launchNavTab([], platform);
    await tap(/^Man Overboard/);
    return application;
  }

  test('points back at the mark, with no arrival alert', async () => {
    const { platform } = await launchManOverboard();
    await reportFix(platform, getCoordinatesAt(0.01));
    await reportFix(platform, getCoordinatesAt(0.2));
    expect(screen.getByText('270° T')).toBeOnTheScreen();
    expect(platform.alarm.signalArrival).not.toHaveBeenCalled();
  });

  test('starts from Emergency with one tap and no hazard notice', async () => {
    await launchNavTab();
    await tap('Emergency');
    await tap('Man Overboard');
    expect(screen.getByRole('button', { name: 'End Course' })).toBeOnTheScreen();
    expect(screen.queryByText(HAZARD_NOTICE)).toBeNull();
  });

  test('gives no direction to steer while the boat is at the mark', async () => {
    await launchManOverboard();
    expect(screen.getByText('At the mark')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bearing, none')).toBeOnTheScreen();
  });

  test('starts from another course with one tap', async () => {
    const { stores } = await launchCourse();
    await tap('Man Overboard');
    expect(stores.course.getState().course.target.name).toBe('Man overboard');
  });

  test('leads to a Mayday script that gives its mark', async () => {
    const { platform } = await launchManOverboard();
    await reportFix(platform, getCoordinatesAt(0.2));
    await tap('Mayday Call');
    expect(screen.getByText(/person overboard.*153 degrees 17.100 minutes East/)).toBeOnTheScreen();
  });

  test('shows the age of the fix that it marked', async () => {
    const position = { ...DEFAULT_POSITION, timestamp: Date.now() - 60_000 };
    await launchManOverboard(createFakePlatform({ position }));
    expect(screen.getByText(/from a fix 1 min old/)).toBeOnTheScreen();
  });

  test('saves the mark as a waypoint', async () => {
    const { services } = await launchManOverboard();
    expect(await services.locations.search()).toMatchObject([
      { name: expect.stringMatching(/^Man overboard/), lat: DEFAULT_POSITION.lat },
    ]);
  });

  test('marks the first fix when there was none', async () => {
    const { platform } = await launchManOverboard(createFakePlatform({ position: null }));
    await reportFix(platform, getCoordinatesAt(0.1));
    expect(getMapProps().selectedMarker).toMatchObject(getCoordinatesAt(0.1));
  });

  test('keeps its mark on a second press', async () => {
    const { platform } = await launchManOverboard();
    await reportFix(platform, getCoordinatesAt(0.2));
    await tap('Back');
    await tap('Return to Man Overboard');
    expect(screen.getByText('200 m to go')).toBeOnTheScreen();
  });

  test('is not replaced by another course without a question', async () => {
    const { stores } = await launchNavTab([createMark()]);
    await tap('Man Overboard');
    await tap('Back');
    await tap('Saved Waypoints');
    await tap('Navigate to Eastern ledge');
    await tap('Keep Course');
    expect(stores.course.getState().course.target.name).toBe('Man overboard');
  });
});
