import { expect, test } from '../support/preview';

const FREMANTLE = { lat: -32.06, lon: 115.72, accuracyM: 6 };
const ALICE_SPRINGS = { lat: -23.7, lon: 133.88, accuracyM: 6 };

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
  await phone.capture('almanac-tides', /^Tides$/);
  await phone.capture('almanac-lower', 'Major bite');
  await phone.capture('almanac-rating', 'How the rating works');
  await phone.tap(/^Change tide station/);
  await phone.capture('almanac-stations');
  await phone.tap('Close');
  await phone.tap('Pick a date');
  await phone.capture('almanac-date');
  const { localDate } = await phone.page.evaluate(() =>
    window.preview.services.database.getFirst('SELECT max(localDate) AS localDate FROM catches'),
  );
  await phone.typeText('Date', localDate);
  await phone.tap('Show This Day');
  await phone.capture('almanac-catches', 'Your catches');
});

test('The tide of a catch', async ({ phone }) => {
  await phone.launch();
  await phone.tap('Log Catch');
  await phone.tap(/^Tide, (Rising|Falling|High|Low)/);
  await phone.capture('catch-form-tide', /^Tide$/);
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
  await phone.capture('conditions-sea', /^Sea$/);
  await phone.capture('conditions-hourly', 'Hourly');
  await phone.tap(/Today.*kn/);
  await phone.capture('conditions-week', '7-day forecast');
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

test('Conditions while the weather loads, and when it fails', async ({ phone, page }) => {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(/\/conditions\?/, (route) => failure.then(() => route.abort()));
  await phone.launch();
  await openConditions(phone);
  await phone.capture('conditions-loading');
  failRequests();
  await phone.getControl('Retry').waitFor();
  await phone.capture('conditions-failed');
});

test('Conditions with no position', async ({ phone }) => {
  await phone.launch({ locationPermission: 'blocked' });
  await phone.capture('almanac-summary-no-position', 'Today’s fishing');
  await phone.tap('Almanac');
  await phone.capture('almanac-no-position');
  await phone.openTab('Boat');
  await phone.capture('conditions-summary-no-position');
  await phone.tap('Conditions');
  await phone.capture('conditions-no-position');
});
