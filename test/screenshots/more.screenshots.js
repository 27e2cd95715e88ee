import { test } from '../support/preview';

test('More', async ({ phone }) => {
  await phone.launch({ cameraPermission: 'blocked', locationPermission: 'undetermined' });
  await phone.openTab('More');
  await phone.capture('more-home');
  await phone.getControl(/^Credits/).scrollIntoViewIfNeeded();
  await phone.capture('more-home-end');
  await phone.tap(/^Region/);
  await phone.capture('more-region');
  await phone.tap('Close');
  await phone.tap(/^Offline data/);
  await phone.capture('more-offline-data');
  await phone.simulate({ isOnline: false });
  await phone.capture('more-offline-data-no-signal');
  await phone.tap('Back');
  await phone.tap(/^Permissions/);
  await phone.capture('more-permissions');
  await phone.tap('Back');
  await phone.tap(/^Credits/);
  await phone.capture('more-credits');
});

test('More before the first download', async ({ phone, page }) => {
  await phone.launch({ isOnline: false });
  await phone.openTab('More');
  await phone.tap(/^Permissions/);
  await phone.capture('more-permissions-allowed');
  await phone.tap('Back');
  await phone.tap(/^Offline data/);
  await phone.capture('more-offline-data-missing');
  await page.evaluate(() => window.preview.stores.settings.setState({ regionCode: null }));
  await phone.capture('more-offline-data-no-region');
});
