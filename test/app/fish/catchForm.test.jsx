import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_POSITION } from '../../../dev/simulator';
import { getMoon } from '../../../domain/moon';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import { chooseSpecies, getCatches, saveCatches } from '../../support/catchSteps';
import {
  launchApp,
  relaunchApp,
  runAndSettle,
  selectOption,
  tap,
  typeText,
} from '../../support/launchApp';

async function openSnapperForm(platform) {
  const application = await launchApp(platform);
  await tap('Log Catch');
  await chooseSpecies('Snapper');
  return application;
}

async function saveForm(services) {
  await tap('Save Catch');
  return (await getCatches(services))[0];
}

async function setCatchTime(date, clockTime) {
  await tap(/^When/);
  await typeText('Date', date);
  await typeText('Time', clockTime);
}

describe('logging', () => {
  test('a species alone is saved with its position, moon and tide', async () => {
    const { services } = await openSnapperForm();

    const record = await saveForm(services);

    expect(record).toMatchObject({
      speciesId: 'snapper',
      weightKg: null,
      count: 1,
      lat: DEFAULT_POSITION.lat,
      timeZone: 'Australia/Brisbane',
      tideState: expect.stringMatching(/rising|falling|high|low/),
      ...getMoon(record.caughtAt),
    });
  });

  test.each([
    ['Barramundi cod', true],
    ['Blue swimmer crab', false],
  ])('%s, which has a no-take rule, starts with released %s', async (name, expectedReleased) => {
    const { services } = await launchApp();
    await tap('Log Catch');
    await chooseSpecies(name);

    const record = await saveForm(services);

    expect(record.released).toBe(expectedReleased);
  });

  test('a chip fills in the colour and type of an earlier lure', async () => {
    const { services } = await launchApp();
    const earlierLure = { methodType: 'lure', methodColour: 'White', methodDetail: 'popper' };
    await saveCatches(services, [
      { ...earlierLure, caughtAt: '2020-01-01T00:00:00.000Z' },
      { methodType: 'lure', methodDetail: 'slug', caughtAt: '2020-01-02T00:00:00.000Z' },
    ]);
    await tap('Log Catch');
    await tap('Snapper');

    await tap(/^Lure, /);
    await tap('White popper');

    expect(await saveForm(services)).toMatchObject(earlierLure);
  });

  test('every typed field appears on the detail screen', async () => {
    await openSnapperForm();
    await typeText('Weight', '3,5');
    await typeText('Length', '62');
    await tap('One more');
    await tap('Released', 'radio');
    await tap('Lure', 'radio');
    await tap(/^Lure, /);
    await typeText('Colour', 'white');
    await typeText('Type', 'soft plastic');
    await tap(/^Technique/);
    await typeText('Technique', 'Drifting');
    await selectOption('Bottom', 'Drop-off');
    await typeText('Notes', 'Near the beacon');

    await tap('Save Catch');

    const labels = ['Weight, 3.5 kg', 'Length, 62 cm', 'Count, 2', 'Lure, White soft plastic'];
    for (const label of [...labels, 'Technique, Drifting', 'Bottom, Drop-off']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    expect(screen.getByText('Released')).toBeOnTheScreen();
    expect(screen.getByText('Near the beacon')).toBeOnTheScreen();
  });

  test('a recent species is saved in three taps from launch', async () => {
    const { platform, services } = await launchApp();
    await saveCatches(services, [{ speciesName: 'Tailor' }]);
    await relaunchApp(platform);

    await tap('Log Catch');
    await tap('Tailor');
    await tap('Save Catch');

    expect(await services.catches.count({ speciesName: 'Tailor' })).toBe(2);
  });

  test('a species is required', async () => {
    await launchApp();
    await tap('Log Catch');

    await tap('Save Catch');

    expect(screen.getByText('Species is required')).toBeOnTheScreen();
  });

  test('an unlisted species is saved as typed', async () => {
    const { services } = await launchApp();
    await tap('Log Catch');
    await tap(/^Species, /);
    await typeText('Species name', ' green  toado ');

    await tap('Use “Green toado”');

    expect(await saveForm(services)).toMatchObject({ speciesId: null, speciesName: 'Green toado' });
  });

  test('Save tapped twice makes one record', async () => {
    const { services } = await openSnapperForm();
    const saveButton = screen.getByRole('button', { name: 'Save Catch' });

    await runAndSettle(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await getCatches(services)).toHaveLength(1);
  });

  test('a time in the future is refused', async () => {
    await openSnapperForm();
    await setCatchTime('2099-01-01', '06:00');

    await tap('Save Catch');

    expect(screen.getByText('The time can’t be in the future')).toBeOnTheScreen();
  });

  test('a full disk is explained and the form keeps its values', async () => {
    const { platform, services } = await openSnapperForm();
    await tap(/^Technique/);
    await typeText('Notes', 'x'.repeat(9000));
    platform.sqlite.databases.get(`${services.logName}.db`).exec('PRAGMA max_page_count = 1');

    await tap('Save Catch');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    await tap('OK');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('x'.repeat(9000));
  });
});

describe('position', () => {
  test('Save does not wait for a GPS that never answers', async () => {
    const { services } = await openSnapperForm(createFakePlatform({ position: null }));

    expect(await saveForm(services)).toMatchObject({ speciesName: 'Snapper', lat: null });
  });

  test('a position request that times out offers the pin and typing', async () => {
    const { stores } = await openSnapperForm(createFakePlatform({ position: null }));

    await runAndSettle(() => stores.position.setState({ status: 'unavailable' }));

    expect(screen.getByRole('button', { name: /^Pin on map/i })).toBeOnTheScreen();
    expect(screen.getByLabelText('Latitude')).toBeOnTheScreen();
  });

  test('with location denied, coordinates can be typed in degrees and minutes', async () => {
    const { services } = await openSnapperForm(
      createFakePlatform({ locationPermission: 'blocked' }),
    );

    await typeText('Latitude', '27 30.0 S');
    await typeText('Longitude', '153 15.0 E');

    expect(await saveForm(services)).toMatchObject({ lat: -27.5, lon: 153.25 });
  });

  test('a fix worse than 100 m is saved only after a warning', async () => {
    const position = { ...DEFAULT_POSITION, accuracyM: 240 };
    const { services } = await openSnapperForm(createFakePlatform({ position }));

    expect(await saveForm(services)).toBeUndefined();
    await tap('Save Anyway');

    expect(await getCatches(services)).toHaveLength(1);
  });

  test('a catch dated in the past does not get the current position', async () => {
    const { services } = await openSnapperForm();

    await setCatchTime('2026-03-14', '06:00');

    expect(await saveForm(services)).toMatchObject({ lat: null, tideState: 'unknown' });
  });

  test('the GPS turns off once the fix is accurate', async () => {
    const { platform } = await openSnapperForm();

    expect(platform.location.getWatchCount()).toBe(0);
  });
});

describe('photos', () => {
  test('a denied camera leaves the library only', async () => {
    await openSnapperForm(createFakePlatform({ cameraPermission: 'blocked' }));

    expect(screen.queryByRole('button', { name: 'Take Photo' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Library' })).toBeOnTheScreen();
  });

  test('the time and position of a library photo are offered', async () => {
    const { platform, services } = await openSnapperForm();
    const exif = { DateTimeOriginal: '2026:12:15 05:30:00', GPSLatitude: -16.9, GPSLongitude: 146 };
    platform.camera.pickPhoto.mockResolvedValue({ uri: 'file:///cache/old.jpg', exif });

    await tap('Library');
    await tap('Use for catch');

    expect(await saveForm(services)).toMatchObject({
      caughtAt: '2026-12-14T19:30:00.000Z',
      lat: -16.9,
      lon: 146,
    });
  });

  test('a photo still loads after the documents directory moves', async () => {
    const { platform } = await openSnapperForm();
    await tap('Take Photo');
    await tap('Save Catch');

    platform.files.documentsUri = 'file:///moved/';
    await relaunchApp(platform);

    expect(screen.getByTestId('stored-photo').props.source[0].uri).toMatch(
      /^file:\/\/\/moved\/photos/,
    );
  });
});

describe('leaving', () => {
  test('an untouched form closes with no question', async () => {
    await launchApp();
    await tap('Log Catch');

    await tap('Close');

    expect(screen.getByText('No catches yet – tap Log Catch.')).toBeOnTheScreen();
  });

  test('Keep Editing returns to the edited form', async () => {
    await openSnapperForm();

    await tap('Close');
    await tap('Keep Editing');

    expect(screen.getByRole('button', { name: 'Species, Snapper' })).toBeOnTheScreen();
  });

  test('Discard deletes the draft and its photo', async () => {
    const { platform, services } = await openSnapperForm();
    await tap('Take Photo');

    await tap('Close');
    await tap('Discard');

    expect(await services.drafts.getAll()).toEqual([]);
    expect(platform.files.contents.size).toBe(0);
  });

  test('a form killed while the camera is open comes back, with the photo', async () => {
    const { platform } = await openSnapperForm();
    await typeText('Weight', '2.4');
    platform.camera.takePhoto.mockReturnValue(new Promise(() => {}));
    await tap('Take Photo');
    platform.camera.getPendingPhoto.mockResolvedValueOnce({ uri: 'file:///cache/late.jpg' });

    await relaunchApp(platform);

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('2.4');
    expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
  });

  test('a restored draft keeps the position where the fish was caught', async () => {
    const { platform, services } = await openSnapperForm();
    platform.simulator.setState({ position: { ...DEFAULT_POSITION, lat: -27.1 } });

    await relaunchApp(platform);

    expect(await saveForm(services)).toMatchObject({ lat: DEFAULT_POSITION.lat });
  });

  test('a saved form does not come back', async () => {
    const { platform } = await openSnapperForm();
    await tap('Save Catch');

    await relaunchApp(platform);

    expect(screen.queryByRole('button', { name: 'Save Catch' })).toBeNull();
  });
});
