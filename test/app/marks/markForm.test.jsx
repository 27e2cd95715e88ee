import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_POSITION } from '../../../dev/simulator';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import { createCatch } from '../../support/createCatch';
import { createMark, createMooring, getCoordinatesAt } from '../../support/createMark';
import {
  launchApp,
  openTab,
  relaunchApp,
  runAndSettle,
  tap,
  typeText,
} from '../../support/launchApp';

const POOR_FIX = { ...DEFAULT_POSITION, accuracyM: 240 };

async function openNewMarkForm(simulatorState) {
  const application = await launchApp(createFakePlatform(simulatorState));
  await openTab('Map');
  await tap('Add a mark');
  return application;
}

async function openDetail(values, prepare = () => {}) {
  const application = await launchApp();
  const location = await runAndSettle(() => application.services.locations.save(values));
  await runAndSettle(() => prepare(application));
  await openTab('Map');
  await tap(values.name);
  await tap('Details');
  return { ...application, location };
}

describe('a new mark', () => {
  test('a mooring is saved with its type, depth and GPS position', async () => {
    const { services } = await openNewMarkForm();

    await tap('Mooring');
    await typeText('Name', ' Home  pen ');
    await tap('Pen', 'radio');
    await typeText('Depth', '2,5');
    await tap('Save Mooring');

    const { lat, lon } = DEFAULT_POSITION;
    expect(await services.locations.search()).toMatchObject([
      { kind: 'mooring', name: 'Home pen', lat, lon, mooring: { type: 'pen', depthM: 2.5 } },
    ]);
  });

  test('a mooring takes five photos and no more', async () => {
    const { services } = await openNewMarkForm();
    await tap('Mooring');

    for (let count = 0; count < 5; count += 1) await tap('Take Photo');

    expect(screen.queryByRole('button', { name: 'Take Photo' })).toBeNull();
    await tap('Save Mooring');
    const [{ id }] = await services.locations.search();
    expect((await services.locations.get(id)).photos).toHaveLength(5);
  });

  test('a blank name becomes the kind and the time', async () => {
    const { services } = await openNewMarkForm();

    await tap('Snag');
    await tap('Save Snag');

    const [{ name }] = await services.locations.search();
    expect(name).toMatch(/^Snag \d+ \w+ \d{4} \d\d:\d\d$/);
  });

  test('a depth past the limit blocks the save', async () => {
    const { services } = await openNewMarkForm();

    await tap('Mooring');
    await typeText('Depth', '1001');
    await tap('Save Mooring');

    expect(screen.getByText('Depth must be between 0 and 1,000 m')).toBeOnTheScreen();
    expect(await services.locations.search()).toEqual([]);
  });

  test('a poor fix is saved only after a warning', async () => {
    const { services } = await openNewMarkForm({ position: POOR_FIX });

    await tap('Save Waypoint');
    expect(await services.locations.search()).toEqual([]);
    await tap('Save Anyway');

    expect(await services.locations.search()).toHaveLength(1);
  });

  test('with location denied, the position is pinned on the map', async () => {
    const { services } = await openNewMarkForm({ locationPermission: 'denied' });

    await tap('Pin on map');
    await runAndSettle(() =>
      fireEvent(screen.getByTestId('map'), 'press', { lat: -27.2, lon: 153.1 }),
    );
    await tap('Use This Position');
    await tap('Save Waypoint');

    expect(await services.locations.search()).toMatchObject([{ lat: -27.2, lon: 153.1 }]);
  });

  test('with no position the form asks for one', async () => {
    await openNewMarkForm({ locationPermission: 'denied' });

    await tap('Save Waypoint');

    expect(screen.getByText('Add a position first')).toBeOnTheScreen();
  });
});

describe('a saved mark', () => {
  test('renaming in imperial units leaves the stored depth and position', async () => {
    const { services, location } = await openDetail(createMooring(), ({ stores }) =>
      stores.settings.setState({ units: 'imperial' }),
    );

    await tap('Edit');
    expect(screen.getByLabelText('Depth')).toHaveDisplayValue('8.2');
    await typeText('Name', 'Berth 12');
    await tap('Save Changes');

    expect(screen.getByRole('heading', { name: 'Berth 12' })).toBeOnTheScreen();
    expect(await services.locations.get(location.id)).toMatchObject({
      lat: location.lat,
      lon: location.lon,
      mooring: { depthM: 2.5 },
    });
  });

  test('the draft of an edit comes back after the mark was deleted, and restores it', async () => {
    const { platform, services, location } = await openDetail(createMark());
    await tap('Edit');
    await typeText('Name', 'Outer ledge');
    await runAndSettle(() => services.locations.remove(location.id));

    const relaunched = await relaunchApp(platform);
    await tap('Save Changes');

    expect(await relaunched.services.locations.search()).toMatchObject([{ name: 'Outer ledge' }]);
  });

  test('its detail lists the catches and marks within 500 m', async () => {
    await openDetail(createMark(), async ({ services }) => {
      await services.catches.save(createCatch({ ...getCoordinatesAt(1.2), weightKg: 3.5 }));
      await services.locations.save(createMark({ name: 'Sunken log', distanceKm: 1.4 }));
      await services.locations.save(createMark({ name: 'Far bank', distanceKm: 1.6 }));
    });

    expect(screen.getByText(/3\.5 kg/)).toBeOnTheScreen();
    expect(screen.getByText('Sunken log')).toBeOnTheScreen();
    expect(screen.queryByText('Far bank')).toBeNull();
  });

  test('deleting it leaves a catch at the same spot its coordinates', async () => {
    const coordinates = getCoordinatesAt(1);
    const { services } = await openDetail(createMark(), (application) =>
      application.services.catches.save(createCatch(coordinates)),
    );

    await tap('Delete Hotspot');
    await tap('Delete');

    expect(screen.getByTestId('map').props.markers).toMatchObject([
      { kind: 'catch', ...coordinates },
    ]);
    expect(await services.locations.search()).toEqual([]);
  });
});
