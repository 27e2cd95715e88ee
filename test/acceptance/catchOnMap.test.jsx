import { screen } from '@testing-library/react-native';

import { DEFAULT_POSITION } from '../../dev/simulator';
import { launchApp, openTab, tap, typeText } from '../support/launchApp';

test('acceptance 2: a catch logged at the GPS position appears in Recent and on the map', async () => {
  await launchApp();

  await tap('Log Catch');
  await tap(/^Species, /);
  await typeText('Species name', 'snapper');
  await tap('Snapper');
  await typeText('Weight', '2.4');
  expect(screen.getByLabelText('Count')).toHaveDisplayValue('1');
  await tap('Save Catch');
  await tap('Back');

  expect(screen.getByRole('heading', { name: 'Recent' })).toBeOnTheScreen();
  expect(screen.getByText('2.4 kg')).toBeOnTheScreen();
  await openTab('Map');
  const { lat, lon } = DEFAULT_POSITION;
  expect(screen.getByTestId('map').props.markers).toMatchObject([
    { kind: 'catch', name: 'Snapper', lat, lon },
  ]);
});
