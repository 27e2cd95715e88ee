import { fireEvent, screen } from '@testing-library/react-native';

import { ZONE_STYLES } from '../../config/zoneStyles';
import { DEFAULT_POSITION } from '../../dev/simulator';
import { createFakePlatform } from '../fakes/createFakePlatform';
import {
  createArea,
  createRamp,
  createZone,
  storeReferenceRecords,
} from '../support/createReferenceRecords';
import { launchApp, openTab, runAndSettle, tap, typeText } from '../support/launchApp';

const GREEN_ZONE = createZone({ minLat: -27.45, maxLat: -27.4, minLon: 153.3, maxLon: 153.35 });
const DISTANT_ZONE = createZone({ minLat: -26.2, maxLat: -26.1, minLon: 153.2, maxLon: 153.3 });
const PARK = createArea({ minLat: -27.5, maxLat: -27, minLon: 153, maxLon: 153.5 });
const IN_ZONE = { ...DEFAULT_POSITION, lat: -27.42, lon: 153.32 };
const BESIDE_PARK = { ...DEFAULT_POSITION, lat: -27.42, lon: 153.52 };
const RAMPS = [
  createRamp({ name: 'Far ramp', lat: -27.6, lon: 153.3 }),
  createRamp({ name: 'Near ramp', lat: -27.45, lon: 153.19, facilities: ['Pontoon', 'Toilets'] }),
  createRamp({ lat: -27.5, lon: 153.2 }),
  createRamp({ name: 'Distant ramp', lat: -25, lon: 153 }),
];

async function launchWithData(simulatorState) {
  const app = await launchApp(createFakePlatform(simulatorState));
  await runAndSettle(async () => {
    await storeReferenceRecords(app.services, 'zones', [GREEN_ZONE, DISTANT_ZONE]);
    await storeReferenceRecords(app.services, 'zone-coverage', [PARK]);
    await storeReferenceRecords(app.services, 'ramps', RAMPS);
  });
  return app;
}

const getMap = () => screen.getByTestId('map');
const pressMap = (coordinates) => runAndSettle(() => fireEvent(getMap(), 'press', coordinates));

describe('Green Zones', () => {
  async function openGreenZones(simulatorState) {
    const app = await launchWithData(simulatorState);
    await tap('Green Zones');
    return app;
  }

  test('warns once the boat drifts into a zone', async () => {
    const { platform } = await openGreenZones();
    expect(screen.getByText(/outside the park’s restricted zones/)).toBeVisible();

    await runAndSettle(() => platform.simulator.setState({ position: IN_ZONE }));

    expect(screen.getByText('You are inside a green zone. No fishing.')).toBeVisible();
  });

  test('draws only the nearby zones, in their colour', async () => {
    await openGreenZones();

    expect(getMap().props.zones).toEqual([{ ...GREEN_ZONE, color: ZONE_STYLES['no-take'].color }]);
  });

  test('a tapped zone shows its name, restrictions, source and date', async () => {
    await openGreenZones();

    await pressMap(IN_ZONE);

    expect(screen.getByRole('heading', { name: 'Test Bank' })).toBeVisible();
    expect(screen.getByText(GREEN_ZONE.rules)).toBeVisible();
    expect(screen.getByText(/Test Agency.*Zoning Plan 2019/)).toBeVisible();
  });

  test('a tapped point in no zone is marked on the map', async () => {
    await openGreenZones();
    const point = { lat: -27.2, lon: 153.2 };

    await pressMap(point);

    expect(getMap().props.markers).toEqual([expect.objectContaining(point)]);
  });

  test('lists the zones within 25 km', async () => {
    await openGreenZones();

    await tap('Zones within 25 km');

    expect(screen.getByText('1 zone within 25 km')).toBeVisible();
  });

  test('beside a park, says that there is no data rather than no zone', async () => {
    await openGreenZones({ position: BESIDE_PARK });

    expect(screen.getByText(/No zone data for this spot/)).toBeVisible();
    expect(screen.queryByText(/outside the park/)).toBeNull();
  });

  test('before the first download, says that the zones need signal', async () => {
    await launchApp();

    await tap('Green Zones');

    expect(screen.getByText(/The zones aren’t on this phone yet/)).toBeVisible();
  });

  test('with location denied, checks a chosen area', async () => {
    await openGreenZones({ locationPermission: 'denied' });

    await tap('Choose Area');
    await tap('Coordinates', 'tab');
    await typeText('Latitude and longitude', '-27.42, 153.32');
    await tap('Use This Area');

    expect(screen.getByText('This spot is inside a green zone. No fishing.')).toBeVisible();
  });
});

test('a zone tapped on the Map tab shows its rules', async () => {
  await launchWithData();
  await openTab('Map');

  await pressMap(IN_ZONE);

  expect(getMap().props.selectedZoneId).toBe(GREEN_ZONE.id);
  expect(screen.getByText(GREEN_ZONE.rules)).toBeVisible();
});

describe('a catch inside a zone', () => {
  async function saveCatchInZone() {
    const { services } = await launchWithData({ position: IN_ZONE });
    await tap('Log Catch');
    await tap(/^Species/);
    await typeText('Species name', 'snapper');
    await tap('Snapper');
    await tap('Save Catch');
    return services;
  }

  test('is not saved before the warning is answered', async () => {
    const { catches } = await saveCatchInZone();

    expect(screen.getByText('This catch is inside a green zone')).toBeVisible();
    expect((await catches.search({})).items).toEqual([]);
  });

  test('can still be saved', async () => {
    const { catches } = await saveCatchInZone();

    await tap('Save Anyway');

    expect((await catches.search({})).items).toHaveLength(1);
  });
});

describe('Boat Ramps', () => {
  async function openBoatRamps(simulatorState) {
    await launchWithData(simulatorState);
    await openTab('Boat');
    await tap('Boat Ramps');
  }

  test('shows the ramps in range, nearest first, each with a title', async () => {
    await openBoatRamps();

    expect(getMap().props.markers.map((marker) => marker.name)).toEqual([
      'Near ramp',
      'Boat ramp, 27°30.00′S 153°12.00′E',
      'Far ramp',
    ]);
  });

  test('a ramp’s detail lists its facilities', async () => {
    await openBoatRamps();

    await tap(/Pontoon/);

    expect(screen.getByText('Toilets')).toBeVisible();
  });

  test('Navigate Here starts a course to the ramp, with the zones on its map', async () => {
    await openBoatRamps({ position: IN_ZONE });
    await tap(/Pontoon/);

    await tap('Navigate Here');

    expect(getMap().props.courseLine.destination).toMatchObject({ lat: -27.45, lon: 153.19 });
    expect(getMap().props.zones.map((zone) => zone.id)).toEqual([GREEN_ZONE.id]);
  });

  test('an area with no ramps says so', async () => {
    await openBoatRamps({ position: { ...DEFAULT_POSITION, lat: -20, lon: 149 } });

    expect(screen.getByText('No ramps listed within 50 km')).toBeVisible();
  });
});
