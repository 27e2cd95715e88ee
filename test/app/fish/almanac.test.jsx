import { screen, within } from '@testing-library/react-native';

import { createFakePlatform } from '../../fakes/createFakePlatform';
import { saveCatches } from '../../support/catchSteps';
import { launchApp, tap, typeText } from '../../support/launchApp';
import { setSystemTime } from '../../support/setSystemTime';

const BRISBANE = { lat: -27.47, lon: 153.03 };
const getPanel = (title) => within(screen.getByTestId(`${title} panel`));

async function openAlmanac(coordinates = BRISBANE) {
  const application = await launchApp(
    createFakePlatform({ position: { ...coordinates, accuracyM: 5 } }),
  );
  await tap('Almanac');
  return application;
}

async function pickDate(date) {
  await tap('Pick a date');
  await typeText('Date', date);
  await tap('Show This Day');
}

beforeEach(() => setSystemTime('2026-12-15T23:55:00+10:00'));
afterEach(() => jest.useRealTimers());

test("shows the day's own sun five minutes before midnight", async () => {
  await openAlmanac();

  expect(screen.getByLabelText('Sunrise, 04:47')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sunset, 18:39')).toBeOnTheScreen();
});

test("after today's last bite time, Fish home gives tomorrow's first", async () => {
  setSystemTime('2027-01-10T21:30:00+10:00');

  await launchApp();

  expect(await screen.findByText('Next 00:59–02:59')).toBeOnTheScreen();
});

test("uses the place's time zone, where it is already tomorrow", async () => {
  await openAlmanac({ lat: -36.85, lon: 174.76 });

  expect(screen.getByText('Today, 16 December')).toBeOnTheScreen();
});

test.each([
  ['southern', 'left', BRISBANE],
  ['northern', 'right', { lat: 50.37, lon: -4.14 }],
])('in the %s hemisphere a waxing moon is lit on the %s', async (_, side, coordinates) => {
  await openAlmanac(coordinates);

  expect(getPanel('Moon').getByTestId(`moon-lit-${side}`)).toBeOnTheScreen();
});

test('shows a picked date, which has no moonrise', async () => {
  await openAlmanac();

  await pickDate('2026-12-01');

  expect(screen.getByLabelText('Moonrise, None')).toBeOnTheScreen();
  expect(screen.getByLabelText('Moonset, 11:21')).toBeOnTheScreen();
});

test('says that the midnight sun is up all day', async () => {
  await openAlmanac({ lat: 69.65, lon: 18.96 });

  await pickDate('2026-06-21');

  expect(getPanel('Sun').getByText('Up all day')).toBeOnTheScreen();
});

test('rates and explains a day of the next week', async () => {
  await openAlmanac();

  await tap('Next week');
  await tap('Thursday 24 December, rated 5 of 5');

  expect(screen.getByText('Excellent fishing')).toBeOnTheScreen();
  expect(screen.getByText('The day of the full moon')).toBeOnTheScreen();
});

test('lets the user pick another tide station', async () => {
  await openAlmanac();

  await tap(/^Change tide station, Brisbane Bar/);
  await tap(/Gold Coast Southport/, 'radio');

  expect(getPanel('Tides').getByText('Gold Coast Southport · 67 km away')).toBeOnTheScreen();
});

test.each([
  ['Queensland', BRISBANE, /navigation\.$/],
  ['Western Australia', { lat: -32.06, lon: 115.74 }, /navigation\. The datum is estimated/],
])('states the limits of the predictions in %s', async (_, coordinates, expected) => {
  await openAlmanac(coordinates);

  expect(getPanel('Tides').getByText(expected)).toBeOnTheScreen();
});

test('says why there is no tide far from the coast', async () => {
  await openAlmanac({ lat: -23.7, lon: 133.88 });

  expect(getPanel('Tides').getByText(/no tide station within 100 km/)).toBeOnTheScreen();
});

test('Log Catch fills in the tide offline and follows a change of station', async () => {
  setSystemTime('2027-01-20T06:00:00+10:00');
  await launchApp();
  await tap('Log Catch');
  await tap(/^Tide, Rising, high 07:4\d$/);

  await tap('Change tide station, Brisbane Bar · 11 km away');
  await tap(/Mooloolaba/, 'radio');

  expect(screen.getByRole('button', { name: /^Tide, High, 06:[0-2]\d$/ })).toBeOnTheScreen();
});

test('the summary card on Fish home shows the rating and the tide', async () => {
  await launchApp();

  expect(screen.getByLabelText(/^Rated \d of 5$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^(High|Low) \d\d:\d\d \d\.\d m, /)).toBeOnTheScreen();
});

test('lists the catches of the chosen day only', async () => {
  const { services } = await openAlmanac();
  await saveCatches(services, [
    { speciesName: 'Tailor', caughtAt: '2026-12-09T19:30:00.000Z' },
    { speciesName: 'Cobia', caughtAt: '2026-12-10T19:30:00.000Z' },
  ]);

  await pickDate('2026-12-10');

  expect(screen.getByTestId('catch-row')).toHaveTextContent(/Tailor/);
});
