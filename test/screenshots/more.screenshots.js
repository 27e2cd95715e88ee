import { test } from '../support/preview';

test('More', async ({ phone }) => {
  await phone.launch();
  await phone.capture('fish-home-empty');
  await phone.loadSampleData();
  await phone.capture('fish-home');
  await phone.openTab('More');
  await phone.capture('more-home');
  await phone.tap(/^Region/);
  await phone.capture('more-region');
});
