import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { createPhotoFile } from '../support/createPhotoFile';
import { expect, test } from '../support/preview';

async function logCatchWithPhoto(phone) {
  await phone.launch({ isOnline: false });
  await phone.tap('Log Catch');
  await phone.chooseFile('Library', await createPhotoFile());
  await expect(phone.getControl('Remove photo 1')).toBeVisible();
  await phone.tap(/^Species/);
  await phone.typeText('Species name', 'snapper');
  await phone.tap('Snapper');
  await phone.typeText('Weight', '2,4');
  await phone.tap('Save Catch');
  await expect(phone.getControl('View photo 1')).toBeVisible();
}

test('a catch logged offline with a photo is there after a restart', async ({ phone, page }) => {
  await logCatchWithPhoto(phone);

  await phone.relaunch();
  await phone.tap(/Snapper.*2\.4 kg/);

  const photo = phone.getControl('View photo 1').locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 2048);
  await expect(page.getByLabel('Weight, 2.4 kg')).toBeVisible();
});

test('a photo tagged with a position is stored and shared with no EXIF', async ({
  phone,
  page,
}) => {
  await logCatchWithPhoto(phone);
  const download = page.waitForEvent('download');

  await phone.tap('Share');

  const sharedBytes = await readFile(await (await download).path());
  const storedBytes = await page.evaluate(async () => {
    const { services, platform } = window.preview;
    const { items } = await services.catches.search({});
    return [...(await platform.files.readBytes(items[0].photoUri))];
  });
  expect((await sharp(sharedBytes).metadata()).exif).toBeUndefined();
  expect((await sharp(Buffer.from(storedBytes)).metadata()).exif).toBeUndefined();
});

test('a blocked save scrolls to the first error', async ({ phone }) => {
  await phone.launch();
  await phone.tap('Log Catch');
  await phone.tap(/^Technique/);
  await phone.typeText('Notes', 'Off the point');
  await phone.getControl(/^Moon/).click();
  await phone.page.getByLabel('Notes', { exact: true }).scrollIntoViewIfNeeded();

  await phone.tap('Save Catch');

  await expect(phone.getText('Species is required')).toBeInViewport();
});
