import { screen } from '@testing-library/react-native';

import { launchApp, openTab, tap, typeText } from '../support/launchApp';

async function addFillUp(litres) {
  await tap('Add Fill-up');
  await typeText('Litres', litres);
  await tap('Trip, No trip');
  await tap(/Mud Island run/, 'radio');
  await tap('Save Fill-up');
}

beforeEach(async () => {
  await launchApp();
  await openTab('Boat');
});

test('acceptance 4: premix of 7.5 L at ratio 25 shows 300 ml', async () => {
  await tap('Premix');

  await typeText('Litres', '7.5');
  await typeText('Ratio', '25');

  expect(screen.getByText('300 ml')).toBeOnTheScreen();
});

test('acceptance 5: a trip of 4 engine hours with fill-ups of 20 L and 12 L averages 8.0 L/h', async () => {
  await tap('Maintenance');
  await tap('Add Vessel');
  await typeText('Name', 'Reel Time');
  await tap('Save Vessel');
  await tap('Trips', 'tab');
  await tap('Add Trip');
  await typeText('Name', 'Mud Island run');
  await typeText('Engine hours', '4');
  await tap('Save Trip');

  await tap('Fuel Log', 'tab');
  await addFillUp('20');
  await addFillUp('12');
  await tap('Trips', 'tab');

  expect(screen.getByRole('button', { name: /Mud Island run/ })).toHaveTextContent(/8\.0 L\/h/);
});
