import { screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../fakes/createFakePlatform';
import { createMark, createMooring } from '../../support/createMark';
import { openTab, runAndSettle, tap, typeText } from '../../support/launchApp';
import { launchNavTab } from '../../support/navigation';

const MARKS = [
  createMark({ name: 'Bait school', distanceKm: 3 }),
  createMark({ name: 'Eastern ledge', distanceKm: 2 }),
  createMark({ name: 'Sunken log', kind: 'snag', distanceKm: 1 }),
];

function getListedNames() {
  return screen
    .queryAllByLabelText(/^Navigate to /)
    .map((button) => button.props.accessibilityLabel.replace('Navigate to ', ''));
}

async function launchPage(tileLabel, marks = MARKS, platform = undefined) {
  const application = await launchNavTab(marks, platform);
  await tap(tileLabel);
  return application;
}

describe('Go To Coordinates', () => {
  async function submitCoordinates(latText, lonText) {
    const { stores } = await launchPage('Go To Coordinates', []);
    await typeText('Latitude', latText);
    await typeText('Longitude', lonText);
    await tap('Start Course');
    return () => stores.course.getState().course?.target;
  }

  test('starts a course to typed degrees and minutes', async () => {
    const getTarget = await submitCoordinates('27 30 S', '153 15 E');
    expect(getTarget()).toMatchObject({ lat: -27.5, lon: 153.25 });
  });

  test('refuses a latitude of 95', async () => {
    const getTarget = await submitCoordinates('95', '153');
    expect(screen.getByText('Latitude must be between −90 and 90')).toBeOnTheScreen();
    expect(getTarget()).toBeUndefined();
  });

  test('asks for a latitude when the form is blank', async () => {
    await submitCoordinates('', '');
    expect(screen.getByText('Enter a latitude')).toBeOnTheScreen();
  });

  test.each([
    ['Use South', -27.3],
    ['Keep North', 27.3],
  ])('asks whether South was meant, and obeys %s', async (answer, lat) => {
    const getTarget = await submitCoordinates('27.3', '153.3');
    await tap(answer);
    expect(getTarget()).toMatchObject({ lat, lon: 153.3 });
  });

  test('fills both boxes from the clipboard', async () => {
    const { platform } = await launchPage('Go To Coordinates', []);
    platform.clipboard.readText.mockResolvedValue('S27 30.0 E153 15.0');
    await tap('Paste');
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('27° 30.000′ S');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('153° 15.000′ E');
  });

  test('says why the clipboard could not be used', async () => {
    const { platform } = await launchPage('Go To Coordinates', []);
    platform.clipboard.readText.mockResolvedValue('27 61 S 153 15 E');
    await tap('Paste');
    expect(screen.getByText(/minutes must be less than 60/)).toBeOnTheScreen();
  });
});

describe('Saved Waypoints', () => {
  test('narrows to the search text', async () => {
    await launchPage('Saved Waypoints');
    await typeText('Search waypoints', 'LEDGE');
    expect(getListedNames()).toEqual(['Eastern ledge']);
  });

  test('narrows to one kind', async () => {
    await launchPage('Saved Waypoints');
    await tap('Snags');
    expect(getListedNames()).toEqual(['Sunken log']);
  });

  test('turns the GPS off after one fix', async () => {
    const { platform } = await launchPage('Saved Waypoints');
    expect(platform.location.getWatchCount()).toBe(0);
  });

  describe('selection', () => {
    async function selectTwoMarks() {
      const application = await launchPage('Saved Waypoints');
      await tap('Select');
      await tap(/^Bait school/, 'checkbox');
      await tap(/^Sunken log/, 'checkbox');
      return application;
    }

    test('changes the kind of the selected marks only', async () => {
      const { services } = await selectTwoMarks();
      await tap('Change Kind');
      await tap('Obstacle', 'radio');
      const kinds = (await services.locations.search()).map(({ kind }) => kind);
      expect(kinds).toEqual(['obstacle', 'hotspot', 'obstacle']);
    });

    test('deletes the selected marks after a question', async () => {
      await selectTwoMarks();
      await tap('Delete');
      await tap('Delete');
      expect(getListedNames()).toEqual(['Eastern ledge']);
    });

    test('exports the selected marks as a GPX file', async () => {
      const { platform, services } = await selectTwoMarks();
      const exportMarks = jest.spyOn(services.exporter, 'exportMarks');
      await tap('Export GPX');
      expect(exportMarks.mock.calls[0][0]).toHaveLength(2);
      expect(platform.share.shareFile.mock.calls[0][0]).toMatch(/\.gpx$/);
    });

    test('stays after a failed change, which is shown', async () => {
      const { services } = await selectTwoMarks();
      jest.spyOn(services.locations, 'removeMany').mockRejectedValue(new Error('disk full'));
      await tap('Delete');
      await tap('Delete');
      await tap('OK');
      expect(screen.getByText('2 Selected')).toBeOnTheScreen();
    });

    test('takes every match with Select All, beyond the first page', async () => {
      const { services } = await launchPage('Saved Waypoints');
      const marks = Array.from({ length: 120 }, (_, index) =>
        createMark({ name: `Reef ${index}` }),
      );
      await runAndSettle(() =>
        services.records.write((writer) => writer.saveMany('location', marks)),
      );
      await typeText('Search waypoints', 'reef');
      await tap('Select');
      await tap('Select All');
      expect(await screen.findByText('120 Selected')).toBeOnTheScreen();
    });

    test('ends with Back, which stays on the list', async () => {
      await selectTwoMarks();
      await tap('Back');
      expect(getListedNames()).toHaveLength(3);
    });
  });
});

describe('Nearby Marks', () => {
  test('lists the nearest mark first', async () => {
    await launchPage('Nearby Marks');
    expect(getListedNames()).toEqual(['Sunken log', 'Eastern ledge', 'Bait school']);
  });

  test('offers Choose Area when location is denied', async () => {
    const platform = createFakePlatform({ locationPermission: 'blocked' });
    await launchPage('Nearby Marks', MARKS, platform);
    expect(screen.getByRole('button', { name: 'Choose Area' })).toBeOnTheScreen();
  });
});

test('Mark This Spot saves a waypoint that Nav home then lists', async () => {
  await launchNavTab();
  await tap('Mark This Spot');
  expect(await screen.findByRole('button', { name: /^Waypoint \d/ })).toBeOnTheScreen();
});

test('Boat home lists the nearest moorings with their distance', async () => {
  await launchNavTab([createMooring({ distanceKm: 1.852 }), ...MARKS]);
  await openTab('Boat');
  expect(screen.getByRole('button', { name: 'Home pen' })).toHaveTextContent(/1\.00 nm/);
  expect(screen.queryByText('Sunken log')).toBeNull();
});
