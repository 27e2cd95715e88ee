import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/launchApp';

test('acceptance 1: a fresh install shows the empty message and Log Catch', async () => {
  await launchApp();

  expect(screen.getByText('No catches yet – tap Log Catch.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log Catch' })).toBeOnTheScreen();
});
