import { launchApp, openTab, runAndSettle, tap } from '../../support/launchApp';

test('with no region, Offline Data offers to choose one', async () => {
  const { stores } = await launchApp();
  await runAndSettle(() => stores.settings.setState({ regionCode: null }));
  await openTab('More');
  await tap(/^Offline data/);

  await tap('Choose');
  await tap('Victoria', 'radio');

  expect(stores.settings.getState().regionCode).toBe('AU-VIC');
});
