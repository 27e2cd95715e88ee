import { test } from '../support/preview';

const tapRow = (phone, name, role = 'button') =>
  phone.page.getByRole(role, { name }).filter({ visible: true }).first().click();

// `capture` waits for the toast to go, so the toast must have appeared first.
async function saveForm(phone, buttonName) {
  await phone.tap(buttonName);
  await phone.page.getByTestId('toast').waitFor();
}

const deleteRecord = (page, type, { id }) =>
  page.evaluate((args) => window.preview.services.records.remove(...args), [type, id]);

async function openBoatTab(phone, { hasSamples }) {
  await phone.launch({ isOnline: false });
  if (hasSamples) await phone.loadSampleData();
  await phone.openTab('Boat');
}

test('premix calculator', async ({ phone }) => {
  await openBoatTab(phone, { hasSamples: false });
  await phone.tap('Premix');
  await phone.capture('premix-empty');
  await phone.typeText('Litres', '7.5');
  await phone.tap('25:1', 'radio');
  await phone.capture('premix');
  await phone.typeText('Litres', '600');
  await phone.capture('premix-invalid');
});

test('empty logs', async ({ phone }) => {
  await openBoatTab(phone, { hasSamples: false });
  await phone.tap('Maintenance');
  await phone.capture('maintenance-no-vessel');
  await phone.tap('Add Vessel');
  await phone.capture('maintenance-vessel-form-empty');
  await phone.typeText('Name', 'Reel Time');
  await saveForm(phone, 'Save Vessel');
  await phone.capture('maintenance-fuel-empty');
  await phone.tap('Trips', 'tab');
  await phone.capture('maintenance-trips-empty');
  await phone.tap('Service', 'tab');
  await phone.capture('maintenance-service-empty');
  await tapRow(phone, /^Due dates/);
  await phone.capture('maintenance-due-dates-empty');
  await phone.tap('Add Due Date');
  await phone.capture('maintenance-due-date-form-empty');
});

test('empty forms', async ({ phone }) => {
  await openBoatTab(phone, { hasSamples: false });
  await phone.page.evaluate(() =>
    window.preview.services.records.save('vessel', { name: 'Reel Time', engineType: 'diesel' }),
  );
  await phone.tap('Maintenance');
  await phone.tap('Add Fill-up');
  await phone.capture('maintenance-fuel-form-empty');
  await phone.tap('Save Fill-up');
  await phone.capture('maintenance-fuel-form-invalid');
  await phone.typeText('Litres', '20');
  await phone.tap('Close');
  await phone.capture('maintenance-discard');
  await phone.tap('Discard');
  await phone.tap('Service', 'tab');
  await phone.tap('Add Service');
  await phone.capture('maintenance-service-form-empty');
  await phone.tap('Close');
  await phone.tap('Trips', 'tab');
  await phone.tap('Add Trip');
  await phone.capture('maintenance-trip-form-empty');
  await phone.tap('Under way', 'radio');
  await saveForm(phone, 'Save Trip');
  await phone.capture('maintenance-trip-under-way');
  await tapRow(phone, /Trip on/);
  await phone.capture('maintenance-trip-empty');
});

test('fuel log', async ({ phone }) => {
  await openBoatTab(phone, { hasSamples: true });
  await phone.capture('maintenance-boat-home');
  await phone.tap('Maintenance');
  await phone.tap('Earlier year');
  await phone.capture('maintenance-fuel');
  await tapRow(phone, /ml oil/);
  await phone.capture('maintenance-fuel-form');
  await tapRow(phone, /^Trip, /);
  await phone.capture('maintenance-trip-picker');
  await phone.tap('New trip', 'radio');
  await phone.getControl('Delete Fill-up').scrollIntoViewIfNeeded();
  await phone.capture('maintenance-fuel-form-new-trip');
});

test('trips and totals', async ({ phone }) => {
  await openBoatTab(phone, { hasSamples: true });
  await phone.tap('Maintenance');
  await phone.tap('Totals per Year');
  await phone.capture('maintenance-totals');
  await phone.tap('Back');
  await phone.tap('Trips', 'tab');
  await phone.capture('maintenance-trips');
  await tapRow(phone, /L\/h/);
  await phone.capture('maintenance-trip');
  await phone.tap('Edit');
  await phone.capture('maintenance-trip-form');
});

test('records that another phone deletes', async ({ phone, page }) => {
  await openBoatTab(phone, { hasSamples: false });
  const { fuelEntry, trip } = await page.evaluate(async () => {
    const { records } = window.preview.services;
    const vessel = await records.save('vessel', { name: 'Reel Time', engineType: 'diesel' });
    const vesselId = vessel.id;
    const start = '2026-03-13T20:00:00.000Z';
    return {
      fuelEntry: await records.save('fuelEntry', { vesselId, date: '2026-03-14', litres: 20 }),
      trip: await records.save('trip', { vesselId, start, end: start, timeZone: 'UTC' }),
    };
  });
  await phone.tap('Maintenance');
  await phone.tap('Totals per Year');
  await deleteRecord(page, 'fuelEntry', fuelEntry);
  await phone.getText('Nothing spent yet').waitFor();
  await phone.capture('maintenance-totals-empty');
  await phone.tap('Back to Maintenance');
  await phone.tap('Trips', 'tab');
  await tapRow(phone, /Trip on/);
  await deleteRecord(page, 'trip', trip);
  await phone.getText('This trip has been deleted').waitFor();
  await phone.capture('maintenance-trip-deleted');
});

test('service and due dates', async ({ phone }) => {
  await openBoatTab(phone, { hasSamples: true });
  await phone.tap('Maintenance');
  await phone.tap('Service', 'tab');
  await phone.capture('maintenance-service');
  await tapRow(phone, /100-hour service/);
  await phone.capture('maintenance-service-form');
  await phone.tap('Close');
  await tapRow(phone, /^Due dates/);
  await phone.capture('maintenance-due-dates');
  await tapRow(phone, /Registration/);
  await phone.capture('maintenance-due-date-form');
});

test('vessels', async ({ phone }) => {
  await openBoatTab(phone, { hasSamples: true });
  await phone.tap('Maintenance');
  await phone.tap('Vessel, Reel Time');
  await phone.capture('maintenance-vessels');
  await phone.tap('Edit Vessel');
  await phone.capture('maintenance-vessel-form');
  await phone.tap('Delete Vessel');
  await phone.capture('maintenance-vessel-delete');
});

test('imperial units', async ({ phone }) => {
  await openBoatTab(phone, { hasSamples: true });
  await phone.page.evaluate(() =>
    window.preview.stores.settings.setState({ units: 'imperial', regionCode: 'US' }),
  );
  await phone.tap('Maintenance');
  await phone.capture('maintenance-fuel-imperial');
  await phone.tap('Premix', 'tab');
  await phone.typeText('US gallons', '6');
  await phone.capture('maintenance-premix-imperial');
});

test('fuel estimate and Mayday', async ({ phone }) => {
  await openBoatTab(phone, { hasSamples: true });
  await phone.tap('Moorings');
  await phone.page.getByRole('button', { name: / nm/ }).filter({ visible: true }).last().click();
  await phone.tap('Navigate Here');
  await phone.getText('Fuel estimate').scrollIntoViewIfNeeded();
  await phone.capture('maintenance-fuel-estimate');
  await tapRow(phone, /SOS|Emergency/);
  await tapRow(phone, /Mayday/);
  await phone.capture('maintenance-mayday');
});
