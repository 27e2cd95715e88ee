import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_POSITION } from '../../../dev/simulator';
import { createProjection } from '../../../domain/map/projection';
import { createMark, createMooring, getCoordinatesAt } from '../../support/createMark';
import { openTab, runAndSettle, tap, typeText } from '../../support/launchApp';
import { fireMapEvent, getMapProps, openMap } from '../../support/mapTab';

const getMarkerNames = () =>
  getMapProps()
    .markers.map((marker) => marker.name)
    .sort();

describe('marks', () => {
  const LOG = {
    marks: [createMark(), createMooring({ distanceKm: 3 })],
    catches: [getCoordinatesAt(2)],
  };

  test('the map shows catches and locations', async () => {
    await openMap(LOG);

    expect(getMarkerNames()).toEqual(['Eastern ledge', 'Home pen', 'Snapper']);
  });

  test('the list button lists the marks on the map', async () => {
    await openMap(LOG);

    await tap('List these marks');

    expect(screen.getByRole('button', { name: 'Navigate to Home pen' })).toBeOnTheScreen();
  });

  test('the map draws the active course', async () => {
    const { stores } = await openMap();

    await runAndSettle(() => stores.course.getState().startCourse(createMark()));

    expect(getMapProps().courseLine.destination.name).toBe('Eastern ledge');
  });

  test('filter chips limit the map to their kinds', async () => {
    await openMap(LOG);

    await tap('Catches');
    await tap('Moorings');

    expect(getMarkerNames()).toEqual(['Home pen', 'Snapper']);
  });

  test('the All chip clears the filter', async () => {
    await openMap(LOG);
    await tap('Catches');

    await tap('All');

    expect(getMarkerNames()).toEqual(['Eastern ledge', 'Home pen', 'Snapper']);
  });

  test('See all under a mark’s catches lists catches only', async () => {
    const catches = Array(5).fill(getCoordinatesAt(1.2));
    await openMap({ marks: [createMark(), createMooring({ distanceKm: 1.1 })], catches });
    await tap('Eastern ledge');
    await tap('Details');

    await tap('See all 5');

    expect(screen.getAllByText('Snapper')).toHaveLength(5);
    expect(screen.queryByText('Home pen')).toBeNull();
  });

  test('an empty map says how to add a mark', async () => {
    await openMap();

    expect(screen.getByText('Press and hold to add a mark.')).toBeOnTheScreen();
  });

  test('a long press adds a mark at that point', async () => {
    await openMap();

    await fireMapEvent('longPress', { lat: -27.35, lon: 153.29 });
    await typeText('Name', 'New ledge');
    await tap('Save Waypoint');

    expect(getMapProps().markers).toMatchObject([{ name: 'New ledge', lat: -27.35, lon: 153.29 }]);
  });
});

describe('the sheet', () => {
  test('shows the distance, the bearing and the catches nearby', async () => {
    await openMap({ marks: [createMark({ distanceKm: 1.852 })], catches: [getCoordinatesAt(2)] });

    await tap('Eastern ledge');

    expect(screen.getByText('1.00 nm')).toBeOnTheScreen();
    expect(screen.getByText('090°T')).toBeOnTheScreen();
    expect(screen.getByText('Hotspot · 1 catch nearby')).toBeOnTheScreen();
  });

  test('Navigate Here starts a course to the mark', async () => {
    await openMap({ marks: [createMark()] });

    await tap('Eastern ledge');
    await tap('Navigate Here');

    expect(screen.getByRole('button', { name: 'End Course' })).toBeOnTheScreen();
    expect(getMapProps().courseLine).toMatchObject({ destination: getCoordinatesAt(1) });
  });

  test('lists the other marks at the same spot', async () => {
    await openMap({ marks: [createMark()], catches: [getCoordinatesAt(1), getCoordinatesAt(1)] });

    await tap('Eastern ledge');

    expect(screen.getByText('2 more at this spot')).toBeOnTheScreen();
  });

  describe('300 points high', () => {
    async function openSheet(coordinates) {
      await openMap({ marks: [createMark(coordinates)] });
      await tap('Eastern ledge');
      const layout = { width: 390, height: 280 };
      await runAndSettle(() =>
        fireEvent(screen.getByTestId('map-sheet'), 'layout', { nativeEvent: { layout } }),
      );
    }

    test('moves a mark that it covers to the middle of the map above it', async () => {
      const coordinates = { lat: DEFAULT_POSITION.lat - 0.02, lon: DEFAULT_POSITION.lon };

      await openSheet(coordinates);

      const view = { center: getMapProps().camera.center, zoom: 11 };
      const { toScreenPoint } = createProjection(view, { width: 390, height: 600 });
      expect(toScreenPoint(coordinates).y).toBeCloseTo(150);
    });

    test('leaves the map still for a mark above it', async () => {
      await openSheet({ lat: DEFAULT_POSITION.lat + 0.04, lon: DEFAULT_POSITION.lon });

      expect(getMapProps().camera.center.lat).toBe(DEFAULT_POSITION.lat);
    });
  });

  test('closes on a press on open water', async () => {
    await openMap({ marks: [createMark()] });
    await tap('Eastern ledge');

    await fireMapEvent('press', DEFAULT_POSITION);

    expect(screen.queryByRole('button', { name: 'Details' })).toBeNull();
  });

  test('does not cover another tab', async () => {
    await openMap({ marks: [createMark()] });
    await tap('Eastern ledge');

    await openTab('Fish');

    expect(screen.queryByRole('button', { name: 'Details' })).toBeNull();
  });
});

describe('the camera', () => {
  test('opens on the latest mark when location is denied', async () => {
    await openMap({ marks: [createMark({ distanceKm: 400 })], locationPermission: 'denied' });

    expect(getMarkerNames()).toEqual(['Eastern ledge']);
  });

  test('does not follow later fixes', async () => {
    const { platform } = await openMap();
    const { camera } = getMapProps();

    const position = { ...DEFAULT_POSITION, ...getCoordinatesAt(5) };
    await runAndSettle(() => platform.simulator.setState({ position }));

    expect(getMapProps().position).toMatchObject(position);
    expect(getMapProps().camera).toBe(camera);
  });

  test('Show all marks fits a distant mark', async () => {
    await openMap({ marks: [createMark(), createMooring({ distanceKm: 400 })] });

    await tap('Show all marks');

    expect(getMarkerNames()).toEqual(['Eastern ledge', 'Home pen']);
  });

  test('the GPS stops when the tab is left', async () => {
    const { platform } = await openMap();

    await openTab('More');

    expect(platform.location.getWatchCount()).toBe(0);
  });
});

describe('one-tap mark', () => {
  test('saves the current position as a waypoint', async () => {
    await openMap();

    await tap('Mark my position');

    const { lat, lon } = DEFAULT_POSITION;
    expect(getMapProps().markers).toMatchObject([{ kind: 'location', lat, lon }]);
  });

  test('two quick taps save one mark', async () => {
    await openMap();
    const button = screen.getByRole('button', { name: 'Mark my position' });

    await runAndSettle(() => [fireEvent.press(button), fireEvent.press(button)]);

    expect(getMapProps().markers).toHaveLength(1);
  });

  test('waits for a new fix instead of saving an old one', async () => {
    const oldFix = { ...DEFAULT_POSITION, timestamp: Date.now() - 60_000 };
    const { platform } = await openMap({ position: oldFix });

    await tap('Mark my position');
    const position = { ...DEFAULT_POSITION, ...getCoordinatesAt(1) };
    await runAndSettle(() => platform.simulator.setState({ position }));

    expect(getMapProps().markers).toMatchObject([getCoordinatesAt(1)]);
  });

  test('warns of a poor fix', async () => {
    await openMap({ position: { ...DEFAULT_POSITION, accuracyM: 240 } });

    await tap('Mark my position');
    await tap('Wait');

    expect(getMapProps().markers).toEqual([]);
  });

  test('offers the form when location is denied', async () => {
    await openMap({ locationPermission: 'denied' });

    await tap('Mark my position');
    await tap('Place It Myself');

    expect(screen.getByRole('heading', { name: 'Add Mark' })).toBeOnTheScreen();
  });
});
