import { test } from '../support/preview';

async function openSpecies(phone, commonName) {
  await phone.typeText('Search species', commonName);
  await phone.page.getByTestId('species-row').first().click();
}

test('Species list', async ({ phone }) => {
  await phone.launch();
  await phone.tap('Species');
  await phone.capture('species-list');
  await phone.tap('Reef');
  await phone.typeText('Search species', 'red');
  await phone.capture('species-list-filtered');
  await phone.typeText('Search species', 'marlin');
  await phone.capture('species-list-no-match');
});

test('Species detail', async ({ phone }) => {
  await phone.launch();
  await phone.loadSampleData();
  await phone.tap('Species');
  await openSpecies(phone, 'Snapper');
  await phone.capture('species-detail');
  await phone.tap('Enlarge the picture of Snapper');
  await phone.capture('species-picture');
  await phone.tap('Close photo');
  await phone.capture('species-detail-rules', 'Queensland rules');
  await phone.capture('species-detail-look-alikes', 'Look-alikes');
  await phone.tap(/Size and bag limits/, 'link');
  await phone.capture('species-web-page');
});

test('Species warnings with no signal', async ({ phone }) => {
  await phone.launch({ isOnline: false });
  await phone.tap('Species');
  await openSpecies(phone, 'Red bass');
  await phone.capture('species-detail-no-take');
  await phone.capture('species-detail-offline', 'Queensland rules');
  await phone.tap(/Closed seasons/, 'link');
  await phone.capture('species-web-page-offline');
  await phone.tap('Go Back');
  await phone.tap('Back');
  await openSpecies(phone, 'Estuary stonefish');
  await phone.capture('species-detail-venomous');
  await phone.tap('Change');
  await phone.tap('New Zealand', 'radio');
  await phone.capture('species-detail-no-links', 'New Zealand rules');
});

test('Species warnings in the catch form', async ({ phone }) => {
  await phone.launch();
  await phone.tap('Log Catch');
  await phone.tap('Species, not chosen');
  await phone.typeText('Species name', 'cod');
  await phone.capture('species-picker');
  await phone.tap('Barramundi cod');
  await phone.capture('species-catch-form-no-take');
});

test('a removed species', async ({ phone, page }) => {
  await phone.launch({ isOnline: false });
  await phone.tap('Species');
  await openSpecies(phone, 'Spanish mackerel');
  await phone.capture('species-detail-warning', 'Also called');
  await page.evaluate(() =>
    window.preview.services.reference.replaceCopy('species', 'AU-QLD', { records: [], etag: '1' }),
  );
  await phone.capture('species-removed');
});
