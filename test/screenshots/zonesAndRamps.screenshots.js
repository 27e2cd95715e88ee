import { expect, test } from '../support/preview';

const createPosition = (lat, lon) => ({ lat, lon, accuracyM: 6 });
const IN_GREEN_ZONE = createPosition(-27.405, 153.325);
const IN_YELLOW_BESIDE_GREEN = createPosition(-27.4, 153.3528);
const IN_PINK_ZONE = createPosition(-27.268, 153.32);
const OUTSIDE_PARK = createPosition(-27.35, 153.58);
const OFF_TOWNSVILLE = createPosition(-19.2, 146.9);

async function openBoatRamps(phone) {
  await phone.openTab('Boat');
  await phone.tap('Boat Ramps');
}

test('Green Zones', async ({ phone }) => {
  await phone.launch();
  await phone.tap('Green Zones');
  await expect(phone.getText('outside the park’s restricted zones')).toBeVisible();
  await phone.capture('zones-clear');
  await phone.page.getByLabel('Map of zones').click();
  await expect(phone.getText('Not in a restricted zone')).toBeVisible();
  await phone.capture('zones-unzoned-spot');
  await phone.tap('Back');
  await phone.simulate({ position: IN_YELLOW_BESIDE_GREEN });
  await phone.tap('Green Zones');
  await phone.capture('zones-yellow');
  await phone.simulate({ position: IN_PINK_ZONE });
  await phone.tap('Zones within 25 km');
  await phone.capture('zones-list');
  await phone.simulate({ position: IN_GREEN_ZONE });
  await expect(phone.getText('inside a green zone')).toBeVisible();
  await phone.tap('Rules');
  await phone.capture('zones-green');
});

test('Green Zones with no data', async ({ phone }) => {
  await phone.launch({ position: OUTSIDE_PARK, isOnline: false });
  await phone.tap('Green Zones');
  await phone.capture('zones-not-downloaded');
  await phone.simulate({ isOnline: true });
  await expect(phone.getText('Zones from Sample Marine Park')).toBeVisible();
  await phone.capture('zones-no-data');
});

test('Green Zones with location denied', async ({ phone }) => {
  await phone.launch({ locationPermission: 'denied' });
  await phone.tap('Green Zones');
  await phone.capture('zones-denied');
  await phone.tap('Choose Area');
  await phone.capture('zones-area-picker');
  await phone.tap('Coordinates', 'tab');
  await phone.typeText('Latitude and longitude', '-27.268, 153.32');
  await phone.tap('Use This Area');
  await expect(phone.getText('This spot is inside a pink zone')).toBeVisible();
  await phone.capture('zones-chosen');
});

test('A catch in a zone', async ({ phone }) => {
  await phone.launch({ position: IN_GREEN_ZONE });
  await phone.openTab('Map');
  await phone.capture('zones-map-tab');
  await phone.openTab('Fish');
  await phone.tap('Log Catch');
  await phone.tap(/^Species/);
  await phone.typeText('Species name', 'snapper');
  await phone.tap('Snapper');
  await phone.tap('Save Catch');
  await phone.capture('zones-catch-warning');
});

test('Boat Ramps', async ({ phone }) => {
  await phone.launch({ position: IN_GREEN_ZONE });
  await openBoatRamps(phone);
  await expect(phone.getText('8 ramps within 50 km')).toBeVisible();
  await phone.capture('ramps');
  await phone.tap(/Sample bay ramp.*Cleveland/);
  await phone.capture('ramps-detail');
  await phone.tap('Navigate Here');
  await phone.capture('ramps-course');
});

test('Boat Ramps with none nearby, and with location denied', async ({ phone }) => {
  await phone.launch({ position: OFF_TOWNSVILLE });
  await openBoatRamps(phone);
  await expect(phone.getText('for Queensland only')).toBeVisible();
  await phone.capture('ramps-empty');
  await phone.simulate({ locationPermission: 'denied' });
  await phone.tap('Near Me', 'tab');
  await phone.capture('ramps-denied');
});
