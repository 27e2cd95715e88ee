import { screen } from '@testing-library/react-native';

import { createFakePlatform } from '../fakes/createFakePlatform';
import { launchApp, openTab, tap } from '../support/launchApp';

test('acceptance 8: with location denied, Moorings Near Me prompts and offers Choose Area', async () => {
  await launchApp(
    createFakePlatform({ locationPermission: 'undetermined', answerToPrompts: 'denied' }),
  );

  await openTab('Boat');
  await tap('Moorings');
  await tap('Near Me', 'tab');

  expect(screen.getByText('Location is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Allow Location' })).toBeOnTheScreen();
  await tap('Choose Area');
  expect(screen.getByRole('heading', { name: 'Choose Area' })).toBeOnTheScreen();
});
