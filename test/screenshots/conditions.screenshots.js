import { expect, test } from '../support/preview';

const FREMANTLE = { lat: -32.06, lon: 115.72, accuracyM: 6 };
const ALICE_SPRINGS = { lat: -23.7, lon: 133.88, accuracyM: 6 };

function scrollToText(phone, text) {
  return phone.getText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

async function openConditions(phone) {
  await phone.openTab('Boat');
  await phone.tap('Conditions');
}

test('Almanac', async ({ phone }) => {
  await phone.launch();
  await phone.loadSampleData();
  await expect(phone.getText(/^Brisbane Bar/)).toBeVisible();
  await phone.capture('almanac-summary');
  await phone.tap('Almanac');
  await phone.capture('almanac');
  await scrollToText(phone, 'Major bite');
  await phone.capture('almanac-lower');
  await phone.tap(/^Change tide station/);
  await phone.capture('almanac-stations');
  await phone.tap('Close');
  await phone.tap('Pick a date');
  await phone.capture('almanac-date');
});

test('The tide of a catch', async ({ phone }) => {
  await phone.launch();
  await phone.tap('Log Catch');
  await phone.tap(/^Tide, (Rising|Falling|High|Low)/);
  await scrollToText(phone, 'Automatic');
  await phone.capture('catch-form-tide');
});

test('Almanac away from Queensland', async ({ phone }) => {
  await phone.launch({ position: FREMANTLE });
  await phone.tap('Almanac');
  await phone.tap('Next week');
  await phone.capture('almanac-estimated-datum');
  await phone.simulate({ position: ALICE_SPRINGS });
  await phone.tap('Here');
  await phone.capture('almanac-no-station');
});

test('Conditions', async ({ phone }) => {
  await phone.launch();
  await phone.loadSampleData();
  await phone.openTab('Boat');
  await expect(phone.getText(/Conditions · Updated/)).toBeVisible();
  await phone.capture('conditions-summary');
  await phone.tap('Conditions');
  await phone.capture('conditions');
  await scrollToText(phone, /^Sea$/);
  await phone.capture('conditions-sea');
  await phone.tap(/Today.*kn/);
  await scrollToText(phone, '7-day forecast');
  await phone.capture('conditions-week');
});

test('Conditions with an old snapshot', async ({ phone }) => {
  await phone.launch();
  await openConditions(phone);
  await expect(phone.getText(/^Now$/)).toBeVisible();
  await phone.page.clock.setSystemTime(Date.now() + 20 * 3_600_000);
  await phone.launch({ isOnline: false });
  await phone.openTab('Boat');
  await phone.capture('conditions-summary-old');
  await phone.tap('Conditions');
  await phone.capture('conditions-old');
});

test('Conditions with no data', async ({ phone }) => {
  await phone.launch({ isOnline: false });
  await phone.openTab('Boat');
  await phone.capture('conditions-summary-no-data');
  await phone.tap('Conditions');
  await phone.capture('conditions-no-data');
});

test('Conditions with no position', async ({ phone }) => {
  await phone.launch({ locationPermission: 'blocked' });
  await phone.capture('almanac-summary-no-position');
  await phone.openTab('Boat');
  await phone.capture('conditions-summary-no-position');
  await phone.tap('Conditions');
  await phone.capture('conditions-no-position');
});
