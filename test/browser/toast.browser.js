import { expect, test } from '../support/preview';

test('a toast stays above the footer button of the page that a form returns to', async ({
  phone,
  page,
}) => {
  await phone.launch({ isOnline: false });
  await phone.openTab('Boat');
  await phone.tap('Maintenance');
  await phone.tap('Add Vessel');
  await phone.typeText('Name', 'Reel Time');

  await phone.tap('Save Vessel');

  const button = await phone.getControl('Add Fill-up').boundingBox();
  await expect(async () => {
    const toast = await page.getByTestId('toast').boundingBox();
    expect(toast.y + toast.height).toBeLessThan(button.y);
  }).toPass({ timeout: 2000 });
});
