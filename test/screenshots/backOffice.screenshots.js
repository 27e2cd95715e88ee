import { test } from '@playwright/test';

import { BACK_OFFICE_URL, openRecordForm, signInToBackOffice } from '../support/backOffice';

const RAMPS_CSV = 'name,lat,lon\nExample ramp,-27.5,153.25\nSwapped,153.2,-27.4\nNo position,,\n';

test.use({ viewport: { width: 1280, height: 860 }, deviceScaleFactor: 1 });

test('Back office', async ({ page }) => {
  const capture = (name) => page.screenshot({ path: `screenshots/back-office/${name}.png` });
  const pressButton = (name) => page.getByRole('button', { name, exact: true }).click();

  await page.goto(BACK_OFFICE_URL);
  await capture('sign-in');
  await signInToBackOffice(page);
  await capture('home');
  await page.goto(`${BACK_OFFICE_URL}species/list`);
  await capture('species-list');
  await page.goto(`${BACK_OFFICE_URL}ramp/list?search=nowhere`);
  await capture('ramp-list-no-match');

  for (const [identity, searchText] of [
    ['species', 'Snapper'],
    ['knot', 'Bowline'],
    ['zone', 'yellow'],
    ['emergency-contact', '000'],
    ['tide-station', 'Brisbane'],
    ['ramp', 'harbour'],
  ]) {
    await openRecordForm(page, identity, searchText);
    await capture(`${identity}-form`);
  }
  await page.getByLabel('Latitude').fill('95');
  await pressButton('Save');
  await page.getByRole('alert').waitFor();
  await capture('ramp-form-invalid');

  await page.getByRole('link', { name: 'Import a file' }).click();
  await page
    .getByLabel('File', { exact: true })
    .setInputFiles({ name: 'ramps.csv', mimeType: 'text/csv', buffer: Buffer.from(RAMPS_CSV) });
  await page.getByLabel('It holds').selectOption('ramps');
  await page.getByLabel('Region').selectOption('AU-QLD');
  await page.getByLabel('Source', { exact: true }).fill('Example Council');
  await capture('import');
  await pressButton('Preview');
  await page.getByText('Rows that will be skipped').waitFor();
  await capture('import-preview');
});
