import { createCatch } from '../support/createCatch';
import { createPhotoFile } from '../support/createPhotoFile';
import { test } from '../support/preview';

test('a first catch', async ({ phone }) => {
  await phone.launch();
  await phone.capture('fish-home-empty');
  await phone.tap('I Already Have a Log');
  await phone.capture('fish-existing-log');
  await phone.tap('Close');
  await phone.tap('My Catches');
  await phone.capture('catches-empty');
  await phone.tap('Log Catch');
  await phone.capture('catch-form-empty');
  await phone.typeText('Weight', '1,284');
  await phone.tap('Save Catch');
  await phone.capture('catch-form-errors');
  await phone.tap(/^Species/);
  await phone.capture('catch-species-picker');
  await phone.typeText('Species name', 'squire');
  await phone.capture('catch-species-search');
  await phone.tap('Snapper');
  await phone.typeText('Weight', '3.5');
  await phone.typeText('Length', '62');
  await phone.tap('Lure', 'radio');
  await phone.chooseFile('Library', await createPhotoFile());
  await phone.getControl('Remove photo 1').scrollIntoViewIfNeeded();
  await phone.capture('catch-form-photo');
  await phone.tap('Close');
  await phone.capture('catch-form-discard');
  await phone.tap('Keep Editing');
  await phone.tap('Save Catch');
  await phone.getControl('Log Another').waitFor();
  await phone.capture('catch-detail-photo');
  await phone.tap('View photo 1');
  await phone.capture('catch-photo-viewer');
  await phone.tap('Close photo');
  await phone.tap('Share');
  await phone.capture('catch-share');
});

test('the catch form', async ({ phone }) => {
  await phone.launch();
  await phone.loadSampleData();
  await phone.capture('fish-home');
  await phone.tap('Log Catch');
  await phone.tap('Snapper');
  await phone.typeText('Weight', '3.5');
  await phone.typeText('Length', '62');
  await phone.capture('catch-form');
  await phone.tap(/^When/);
  await phone.tap(/^Moon/);
  await phone.capture('catch-form-time', /^When$/);
  await phone.capture('catch-form-moon', /^Moon$/);
  await phone.tap('Lure', 'radio');
  await phone.tap(/^Lure, /);
  await phone.tap('White soft plastic');
  await phone.capture('catch-form-lure', 'White soft plastic');
  await phone.tap(/^Technique/);
  await phone.typeText('Notes', 'On the edge of the drop-off, just after the tide turned.');
  await phone.capture('catch-form-details', 'Technique, bottom, notes');
  await phone.tap('Save Catch');
  await phone.getControl('Log Another').waitFor();
  await phone.capture('catch-detail');
  await phone.tap('Delete Catch');
  await phone.capture('catch-delete');
  await phone.tap('Cancel');
  await phone.capture('catch-detail-foot', 'Navigate Here');
});

test('the catch form with no GPS or camera, in imperial units', async ({ phone, page }) => {
  await phone.launch({ locationPermission: 'blocked', cameraPermission: 'blocked' });
  await page.evaluate(() => window.preview.stores.settings.setState({ units: 'imperial' }));
  await phone.tap('Log Catch');
  await phone.capture('catch-form-denied');
  await phone.capture('catch-form-location-off', /^Position$/);
  await phone.simulate({ position: { lat: -27.358, lon: 153.285, accuracyM: 240 } });
  await phone.tap('Allow');
  await phone.tap(/^Species/);
  await phone.typeText('Species name', 'Long-nosed mystery fish from the back of the bay');
  await phone.tap(/^Use “/);
  await phone.tap('Save Catch');
  await phone.capture('catch-form-weak-gps');
  await phone.tap('Wait');
  await phone.typeText('Latitude', '95');
  await phone.tap('Save Catch');
  await phone.capture('catch-form-bad-latitude');
  await phone.tap('Clear');
  await phone.typeText('Weight', '12');
  await phone.typeText('Ounces', '14');
  await phone.tap('Save Catch');
  await phone.getControl('Log Another').waitFor();
  await phone.capture('catch-detail-own-species');
});

test('My Catches', async ({ phone }) => {
  await phone.launch();
  await phone.loadSampleData();
  await phone.tap('My Catches');
  for (const tab of ['Species', 'Location', 'Method', 'Recent', 'Largest']) {
    await phone.tap(tab, 'tab');
    await phone.capture(`catches-${tab.toLowerCase()}`);
  }
  await phone.page.getByTestId('catch-row').filter({ visible: true }).first().click();
  await phone.capture('catch-detail-earlier');
  await phone.tap('Share');
  await phone.capture('catch-share-drawing');
  await phone.tap('Close');
  await phone.tap('Edit');
  await phone.capture('catch-form-edit');
  await phone.tap('Close');
  await phone.tap('Back');
  await phone.typeText('Search catches', 'marlin');
  await phone.capture('catches-no-match');
  await phone.tap('Clear Search');
  await phone.tap('Species', 'tab');
  await phone.tap(/^Dusky flathead/);
  await phone.capture('catches-one-species');
  await phone.simulate({ locationPermission: 'blocked' });
  await phone.tap('Location', 'tab');
  await phone.capture('catches-location-denied');
});

test('a catch with several photos', async ({ phone }) => {
  await phone.launch();
  await phone.tap('Log Catch');
  await phone.tap(/^Species/);
  await phone.typeText('Species name', 'Snapper');
  await phone.tap('Snapper');
  const file = await createPhotoFile();
  for (const photoNumber of [1, 2, 3]) {
    await phone.chooseFile('Library', file);
    await phone.getControl(`Remove photo ${photoNumber}`).waitFor();
  }
  await phone.capture('catch-form-photos');
  await phone.tap('Save Catch');
  await phone.getControl('Log Another').waitFor();
  await phone.capture('catch-detail-photos');
});

test('long names in imperial units, and a deleted catch', async ({ phone, page }) => {
  const records = [
    { speciesName: 'Long-nosed mystery fish from the back of the bay', weightKg: 12.4 },
    {
      speciesId: 'spanish-mackerel',
      speciesName: 'Spanish mackerel',
      weightKg: 13.6,
      lengthCm: 126,
    },
    { speciesId: 'sand-whiting', speciesName: 'Sand whiting', count: 12 },
  ].map(createCatch);
  await phone.launch();
  await page.evaluate((values) => {
    window.preview.stores.settings.setState({ units: 'imperial' });
    return window.preview.services.records.write((writer) => writer.saveMany('catch', values));
  }, records);
  await phone.tap('Search');
  await phone.capture('catches-long-names');
  await phone.tap('Method', 'tab');
  await phone.capture('catches-method-empty');
  await phone.tap('Recent', 'tab');
  await phone.tap(/^Sand whiting/);
  await phone.getControl('Share').waitFor();
  await page.evaluate(async () => {
    const { catches } = window.preview.services;
    for (const { id } of (await catches.search({})).items) await catches.remove(id);
  });
  await phone.getText('This catch was deleted').waitFor();
  await phone.capture('catch-deleted');
});
