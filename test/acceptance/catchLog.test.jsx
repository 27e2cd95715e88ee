import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { chooseSpecies, getCatches, getRowTexts, saveCatches } from '../support/catchSteps';
import { launchApp, runAndSettle, tap, typeText } from '../support/launchApp';

test('acceptance 1: a fresh install shows the empty message and Log Catch', async () => {
  await launchApp();

  expect(screen.getByText('No catches yet – tap Log Catch.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log Catch' })).toBeOnTheScreen();
});

test('acceptance 3: Largest lists catches by weight', async () => {
  const { services } = await launchApp();
  await saveCatches(services, [{ weightKg: 1.2 }, { weightKg: 3.5 }, { weightKg: 2 }]);

  await tap('Search');
  await tap('Largest', 'tab');

  expect(getRowTexts(/kg$/)).toEqual(['3.5 kg', '2.0 kg', '1.2 kg']);
});

test('acceptance 7: latitude 95 blocks the save and says why', async () => {
  const { services } = await launchApp();
  await tap('Log Catch');
  await chooseSpecies('Snapper');
  await tap(/^GPS/);

  await typeText('Latitude', '95');
  await tap('Save Catch');

  expect(screen.getByText('Latitude must be between −90 and 90')).toBeOnTheScreen();
  expect(await getCatches(services)).toEqual([]);
});

test('acceptance 12: Share opens the share sheet with the photo and its caption', async () => {
  const { platform } = await launchApp();
  await tap('Log Catch');
  await tap('Take Photo');
  await chooseSpecies('Snapper');
  await typeText('Weight', '2.4');
  await tap('Save Catch');

  await tap('Share');
  const card = within(screen.getByTestId('share-card'));
  await runAndSettle(() => fireEvent(card.getByTestId('stored-photo'), 'display'));

  await waitFor(() =>
    expect(platform.share.shareFile).toHaveBeenCalledWith(
      'file:///cache/capture.jpg',
      expect.objectContaining({ mimeType: 'image/jpeg' }),
    ),
  );
  expect(platform.images.captureView.mock.lastCall[0].current.props.testID).toBe('share-card');
  expect(card.getByText('Snapper')).toBeOnTheScreen();
  expect(card.getByText(/^2\.4 kg · /)).toBeOnTheScreen();
});
