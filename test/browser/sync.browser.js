import { randomUUID } from 'node:crypto';

import { createCatch } from '../support/createCatch';
import { createPhotoFile } from '../support/createPhotoFile';
import { createPhone, expect, test } from '../support/preview';
import { signIn } from '../support/previewAccount';

test('a catch and its photo reach a second phone, and so does its deletion', async ({
  phone,
  browser,
}) => {
  const email = `${randomUUID()}@example.com`;
  const secondContext = await browser.newContext();
  const secondPhone = createPhone(await secondContext.newPage());
  await secondPhone.launch();
  await signIn(secondPhone, email);
  await secondPhone.openTab('Fish');

  await phone.launch();
  await phone.tap('Log Catch');
  await phone.chooseFile('Library', await createPhotoFile());
  await phone.getControl('Remove photo 1').waitFor();
  await phone.tap(/^Species/);
  await phone.typeText('Species name', 'snapper');
  await phone.tap('Snapper');
  await phone.tap('Save Catch');
  await phone.getControl('View photo 1').waitFor();
  await signIn(phone, email);

  await test.step('the second phone is notified, and then shows the photo offline', async () => {
    await expect(secondPhone.page.getByTestId('stored-photo')).toBeVisible();
    await secondPhone.simulate({ isOnline: false });
    await secondPhone.tap(/^Snapper/);
    const photo = secondPhone.getControl('View photo 1').locator('img');
    await expect(photo).toHaveJSProperty('naturalWidth', 2048);
    await secondPhone.tap('Back');
    await secondPhone.simulate({ isOnline: true });
  });

  await test.step('a deletion made offline arrives after the reconnect', async () => {
    await phone.simulate({ isOnline: false });
    await phone.openTab('Fish');
    await phone.tap('Delete Catch');
    await phone.tap('Delete');
    await expect(phone.getText('No catches yet')).toBeVisible();
    await expect(secondPhone.page.getByTestId('catch-row')).toBeVisible();
    await phone.simulate({ isOnline: true });
    await expect(secondPhone.getText('No catches yet')).toBeVisible();
  });
  await secondContext.close();
});

test('a catch logged while signed out joins the account that returns', async ({ phone, page }) => {
  const email = `${randomUUID()}@example.com`;
  const saveCatch = (speciesName) =>
    page.evaluate(
      (values) => window.preview.services.catches.save(values),
      createCatch({ speciesName }),
    );
  await phone.launch();
  await saveCatch('Bream');
  await signIn(phone, email);
  await phone.tap(/^Account/);
  await phone.tap('Sign Out');
  await phone.getText('Sign out?').waitFor();
  await phone.tap('Sign Out');
  await phone.getText('Your log is only on this phone').waitFor();
  await saveCatch('Tailor');

  await signIn(phone, email);

  await phone.relaunch();
  await expect(page.getByTestId('catch-row')).toHaveCount(2);
});
