import { screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../fakes/createFakePlatform';
import { createMark, createMooring, getCoordinatesAt } from '../../support/createMark';
import { launchApp, openTab, runAndSettle, tap, typeText } from '../../support/launchApp';

const MARKS = [
  createMooring({ name: 'A far berth', distanceKm: 12 }),
  createMooring({ name: 'B middle berth', distanceKm: 9 }),
  createMooring({ name: 'C near berth', distanceKm: 1.852 }),
  createMark({ name: 'Eastern ledge', distanceKm: 20 }),
];

const getListedNames = () =>
  screen.queryAllByText(/^. \w+ berth$/).map((text) => text.props.children);

async function openMoorings(simulatorState, marks = MARKS) {
  const application = await launchApp(createFakePlatform(simulatorState));
  await runAndSettle(() =>
    Promise.all(marks.map((mark) => application.services.locations.save(mark))),
  );
  await openTab('Boat');
  await tap('Moorings');
  return application;
}

test('Saved lists every mooring, nearest first', async () => {
  await openMoorings();

  expect(getListedNames()).toEqual(['C near berth', 'B middle berth', 'A far berth']);
  expect(screen.getByText('1.00 nm')).toBeOnTheScreen();
});

test('Saved lists by name when location is denied', async () => {
  await openMoorings({ locationPermission: 'denied' });

  expect(getListedNames()).toEqual(['A far berth', 'B middle berth', 'C near berth']);
});

test('Near Me lists the moorings within 10 km', async () => {
  await openMoorings();

  await tap('Near Me', 'tab');

  expect(getListedNames().sort()).toEqual(['B middle berth', 'C near berth']);
});

test('an area around a saved location lists the moorings near it', async () => {
  await openMoorings();

  await tap('Choose Area', 'tab');
  await tap(/Eastern ledge/);

  expect(screen.getByText('Around Eastern ledge')).toBeOnTheScreen();
  expect(getListedNames()).toEqual(['A far berth']);
});

test('an area around typed coordinates lists the moorings near them', async () => {
  await openMoorings({ locationPermission: 'denied' });
  const { lat, lon } = getCoordinatesAt(21);

  await tap('Choose Area', 'tab');
  await tap('Coordinates', 'tab');
  await typeText('Latitude and longitude', `${lat.toFixed(4)}, ${lon.toFixed(4)}`);
  await tap('Use This Area');

  expect(getListedNames()).toEqual(['A far berth']);
});

test('invalid typed coordinates keep the picker open with the cause', async () => {
  await openMoorings();

  await tap('Choose Area', 'tab');
  await tap('Coordinates', 'tab');
  await typeText('Latitude and longitude', '95, 153');
  await tap('Use This Area');

  expect(screen.getByText(/Latitude must be between −90 and 90/)).toBeOnTheScreen();
});

test('allowing location from the prompt shows the nearby moorings', async () => {
  const { platform } = await openMoorings({ locationPermission: 'denied' });
  await tap('Near Me', 'tab');

  platform.simulator.setState({ locationPermission: 'undetermined', answerToPrompts: 'granted' });
  await tap('Allow Location');

  expect(getListedNames()).toHaveLength(2);
});

test('no moorings shows the empty state', async () => {
  await openMoorings({}, []);

  expect(screen.getByText('No moorings yet')).toBeOnTheScreen();
});
