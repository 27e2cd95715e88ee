import { openRecordForm, signInToBackOffice } from '../support/backOffice';
import { expect, test } from '../support/preview';

async function openHarbourRamp(phone) {
  await phone.openTab('Boat');
  await phone.tap('Boat Ramps');
  await phone.tap(/Sample harbour ramp.*Manly/);
}

test('a ramp edited in the back office changes in the app', async ({ phone, browser }) => {
  const notes = `Pontoon closed for repairs, notice ${Date.now()}`;
  await phone.launch();
  await openHarbourRamp(phone);

  const backOffice = await browser.newPage({ viewport: { width: 1280, height: 800 } });
  await signInToBackOffice(backOffice);
  await openRecordForm(backOffice, 'ramp', 'Sample harbour ramp');
  await backOffice.getByLabel('Notes').fill(notes);
  await backOffice.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(backOffice.getByText('Saved.')).toBeVisible();

  await phone.relaunch();
  await openHarbourRamp(phone);

  await expect(phone.getText(notes)).toBeVisible();
});
