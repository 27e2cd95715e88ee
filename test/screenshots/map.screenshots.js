import { createRandom } from '../../dev/samples/random';
import { DEFAULT_POSITION } from '../../dev/simulator';
import { createMooringPhotoFile } from '../support/createMooringPhotoFile';
import { expect, test } from '../support/preview';

async function openMapTab(phone, simulatorState) {
  await phone.launch(simulatorState);
  await phone.loadSampleData();
  await phone.openTab('Map');
  await expect(phone.page.getByTestId('map-land')).toHaveAttribute('d', /^M/, { timeout: 60_000 });
}

// The map hit-tests its own symbols, which take no pointer events.
const tapSymbol = (phone, name) => phone.getControl(name).first().click({ force: true });

test('Map tab', async ({ phone }) => {
  await openMapTab(phone);
  await phone.tap('Zoom out');
  await phone.capture('map-home');
  await phone.tap('Hotspots');
  await tapSymbol(phone, 'Coffee rock, Hotspot');
  await phone.capture('map-sheet');
  await phone.tap('Details');
  await phone.capture('mark-detail');
  await phone.getControl('Delete Hotspot').scrollIntoViewIfNeeded();
  await phone.capture('mark-detail-nearby');
  await phone.tap(/^See all/);
  await phone.capture('marks-around');
  await phone.tap('Back');
  await phone.tap('Delete Hotspot');
  await phone.capture('mark-delete');
});

test('Map tab with no marks and location denied', async ({ phone }) => {
  await phone.launch({ locationPermission: 'denied' });
  await phone.openTab('Map');
  await expect(phone.page.getByTestId('map-land')).toHaveAttribute('d', /^M/, { timeout: 60_000 });
  await phone.capture('map-empty');
  await phone.tap('Show my position');
  await phone.capture('map-location-denied');
  await phone.tap('Not Now');
  await phone.tap('Save this area for offline');
  await phone.capture('map-area-too-large');
  await phone.tap('Back to Map');
  await phone.tap('Add a mark');
  await phone.tap('Save Waypoint');
  await phone.capture('mark-form-location-denied');
});

test('Marks at one spot, outside the coastline data', async ({ phone }) => {
  await phone.launch({ position: { ...DEFAULT_POSITION, lat: -33.84, lon: 151.3 } });
  await phone.openTab('Map');
  await phone.tap('Mark my position');
  await expect(phone.getControl(/, Waypoint$/)).toBeVisible();
  await phone.tap('Mark my position');
  await tapSymbol(phone, '2 marks');
  await phone.capture('map-sheet-same-spot');
});

test('Map failures', async ({ phone, page }) => {
  await phone.launch();
  await phone.loadSampleData();
  await page.evaluate(() => {
    window.preview.platform.maps.MapView = ({ onLoadError }) => void setTimeout(onLoadError);
  });
  await phone.openTab('Map');
  await expect(phone.getControl('Load the detailed map again')).toBeVisible();
  await phone.capture('map-style-failed');
  await page.evaluate(() => {
    window.preview.services.marks.findMarkers = () => Promise.reject(new Error('disk I/O error'));
  });
  await phone.tap('Catches');
  await phone.capture('map-marks-failed');
});

test('A mark that is deleted while it is open', async ({ phone, page }) => {
  await phone.launch();
  await phone.loadSampleData();
  await phone.openTab('Nav');
  await phone.tap(/^Coffee rock/);
  await page.evaluate(async () => {
    const { locations } = window.preview.services;
    await locations.removeMany(await locations.searchIds({ text: 'Coffee rock' }));
  });
  await phone.capture('mark-deleted');
});

test('A build with no Mapbox token', async ({ phone, page }) => {
  await phone.launch();
  await page.evaluate(() => (window.preview.platform.maps.offlineAreas = null));
  await phone.openTab('More');
  await phone.tap(/^Maps/);
  await phone.capture('map-settings-no-token');
});

test('A map with thousands of marks', async ({ phone, page }) => {
  const random = createRandom(1);
  const marks = Array.from({ length: 3000 }, (_, index) => ({
    kind: 'location',
    name: `Mark ${index}`,
    lat: DEFAULT_POSITION.lat + random.getBetween(-0.2, 0.2),
    lon: DEFAULT_POSITION.lon + random.getBetween(-0.2, 0.2),
  }));
  await phone.launch();
  await page.evaluate(
    (locations) =>
      window.preview.services.records.write((writer) => writer.saveMany('location', locations)),
    marks,
  );
  await phone.openTab('Map');
  await phone.capture('map-crowded');
});

test('Offline areas', async ({ phone }) => {
  await openMapTab(phone);
  await phone.tap('Save this area for offline');
  await phone.typeText('Area name', 'Mud Island');
  await phone.capture('map-save-area');
  await phone.tap('Save Area');
  await phone.capture('map-settings-downloading');
  await expect(phone.getText(/24\sMB/)).toBeVisible({ timeout: 20_000 });
  await phone.capture('map-settings');
  await phone.tap('Back');
  await phone.tap('Save this area for offline');
  await phone.tap('Save Area');
  await phone.simulate({ isOnline: false });
  await phone.tap('OK');
  await phone.capture('map-settings-stopped');
});

test('Mark forms', async ({ phone }) => {
  await openMapTab(phone);
  await phone.openTab('Boat');
  await phone.tap('Save Obstacle');
  await phone.capture('mark-form-obstacle');
  await phone.tap('Close');
  await phone.tap('Save Mooring');
  await phone.capture('mark-form-mooring');
  await phone.tap(/^GPS ±/);
  await phone.tap('Pin on map');
  await phone.capture('pin-on-map');
  await phone.tap('Use This Position');
  await phone.typeText('Name', 'Weekend buoy');
  await phone.typeText('Depth', '5.5');
  for (const photoNumber of [1, 2]) {
    await phone.chooseFile('Library', await createMooringPhotoFile(photoNumber));
    await expect(phone.getControl(`Remove photo ${photoNumber}`)).toBeVisible();
  }
  await phone.capture('mark-form-mooring-photos');
  await phone.tap('Save Mooring');
  await phone.tap('Moorings');
  await phone.tap(/Weekend buoy/);
  await phone.capture('mooring-detail');
  await phone.tap('Edit');
  await phone.capture('mark-form-edit');
  await phone.tap('Close');
  await phone.tap('Show Weekend buoy on the map');
  await phone.capture('mark-map');
});

test('Moorings and Choose Area', async ({ phone }) => {
  await phone.launch();
  await phone.openTab('Boat');
  await phone.tap('Moorings');
  await phone.capture('moorings-empty');
  await phone.loadSampleData();
  await phone.capture('moorings');
  await phone.tap('Choose Area', 'tab');
  await phone.capture('choose-area-saved');
  await phone.tap('Map', 'tab');
  await phone.capture('choose-area-map');
  await phone.tap('Coordinates', 'tab');
  await phone.typeText('Latitude and longitude', '27 61 S 153 10 E');
  await phone.tap('Use This Area');
  await phone.capture('choose-area-coordinates');
  await phone.typeText('Latitude and longitude', '27 05 S 153 20 E');
  await phone.tap('Use This Area');
  await phone.capture('moorings-area-empty');
  await phone.simulate({ locationPermission: 'denied' });
  await phone.tap('Near Me', 'tab');
  await phone.capture('moorings-location-denied');
  await phone.simulate({ position: null, locationPermission: 'granted' });
  await phone.tap('Near Me', 'tab');
  await expect(phone.getText('No GPS fix yet')).toBeVisible();
  await phone.capture('moorings-no-fix');
});
