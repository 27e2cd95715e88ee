import { DEFAULT_POSITION } from '../../dev/simulator';
import { getBearingDegrees, getDestination } from '../../domain/geo';
import { expect, test } from '../support/preview';

const EASTERN_LEDGE = { lat: -27.468, lon: 153.345 };
const SOS = 'SOS, emergency help';

function createUnderwayFix(distanceKm, changes) {
  const bearingDegrees = getBearingDegrees(DEFAULT_POSITION, EASTERN_LEDGE);
  const coordinates = getDestination(DEFAULT_POSITION, bearingDegrees, distanceKm);
  const motion = { speedMps: 9.4, headingDegrees: bearingDegrees - 8 };
  return { position: { ...DEFAULT_POSITION, ...coordinates, ...motion, ...changes } };
}

test('Boat home, Nav home and the lists of marks', async ({ phone }) => {
  await phone.launch();
  await phone.openTab('Boat');
  await phone.capture('boat-home-empty');
  await phone.openTab('Nav');
  await phone.capture('nav-home-empty');
  await phone.tap('Nearby Marks');
  await phone.capture('nav-nearby-empty');
  await phone.tap('Back');
  await phone.tap('Saved Waypoints');
  await phone.capture('nav-waypoints-empty');

  await phone.loadSampleData();
  await phone.capture('nav-waypoints');
  await phone.tap('Select');
  await phone.tap(/^Bait school/, 'checkbox');
  await phone.tap(/^Coffee rock/, 'checkbox');
  await phone.capture('nav-waypoints-selection');
  await phone.tap('Change Kind');
  await phone.capture('nav-waypoints-change-kind');
  await phone.tap('Close');
  await phone.tap('Done');
  await phone.typeText('Search waypoints', 'wreck');
  await phone.capture('nav-waypoints-no-match');
  await phone.tap('Back');
  await phone.capture('nav-home');
  await phone.tap('Nearby Marks');
  await phone.capture('nav-nearby');
  await phone.openTab('Boat');
  await phone.capture('boat-home');
});

test('Go To Coordinates', async ({ phone }) => {
  await phone.launch();
  await phone.openTab('Nav');
  await phone.tap('Go To Coordinates');
  await phone.capture('nav-go-to-blank');
  await phone.typeText('Latitude', '95');
  await phone.tap('Start Course');
  await phone.capture('nav-go-to-errors');
  await phone.typeText('Latitude', '27.32, 153.21');
  await phone.tap('Start Course');
  await phone.capture('nav-go-to-hemisphere');
  await phone.tap('Use South');
  await expect(phone.getText(/^Your line crosses land/)).toBeVisible();
  await phone.capture('course-land');
  await phone.tap('Back');
  await phone.capture('nav-go-to');
});

test('Course', async ({ phone }) => {
  await phone.launch();
  await phone.loadSampleData();
  await phone.openTab('Nav');
  await phone.tap('Saved Waypoints');
  await phone.tap('Navigate to Eastern ledge');
  await phone.capture('course-start');
  await phone.tap('OK');
  await phone.simulate(createUnderwayFix(2));
  await phone.simulate(createUnderwayFix(4));
  await phone.capture('course-underway');
  await phone.openTab('Map');
  await phone.capture('map-course');
  await phone.openTab('Nav');
  // A tap on the open tab returns to its home.
  await phone.openTab('Nav');
  await phone.capture('nav-home-course');
  await phone.tap(/^Course to/);
  await phone.simulate(createUnderwayFix(4, { timestamp: Date.now() - 20_000 }));
  await phone.capture('course-stale');
  await phone.simulate(createUnderwayFix(13.56, { speedMps: 1.5 }));
  await expect(phone.getText(/^You reached/)).toBeVisible();
  await phone.capture('course-arrived');
});

test('Emergency and man overboard', async ({ phone }) => {
  await phone.launch();
  await phone.tap(SOS);
  await phone.capture('emergency');
  await phone.tap(/^Call Coast guard/);
  await phone.capture('emergency-confirm');
  await phone.tap('Call');
  await phone.capture('emergency-no-phone');
  await phone.tap('Close');
  await phone.tap(/^Mayday on VHF 16/);
  await phone.capture('emergency-mayday');
  await phone.tap('Close');
  await phone.simulate({ isOnline: false });
  await phone.capture('emergency-no-signal');
  await phone.tap('Man Overboard');
  await phone.simulate(createUnderwayFix(0.18, { headingDegrees: 250, speedMps: 3 }));
  await phone.capture('course-man-overboard');
  await phone.tap('Mayday Call');
  await phone.capture('emergency-mayday-man-overboard');
});

test('Location denied and an unknown region', async ({ phone }) => {
  await phone.launch({ locationPermission: 'blocked' });
  await phone.loadSampleData();
  await phone.openTab('Nav');
  await phone.capture('nav-home-denied');
  await phone.tap('Nearby Marks');
  await phone.capture('nav-nearby-denied');
  await phone.tap('Back');
  await phone.tap('Saved Waypoints');
  await phone.tap('Navigate to Eastern ledge');
  await phone.capture('course-denied');
  await phone.page.evaluate(() => window.preview.stores.settings.setState({ regionCode: null }));
  await phone.tap(SOS);
  await phone.capture('emergency-unknown-region');
});
