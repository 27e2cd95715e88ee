import { screen } from '@testing-library/react-native';

import { DEFAULT_POSITION } from '../../../dev/simulator';
import { chooseSpecies, getCatches, getRowTexts, saveCatches } from '../../support/catchSteps';
import { launchApp, openTab, selectOption, tap, typeText } from '../../support/launchApp';

async function openCatch(overrides) {
  const application = await launchApp();
  await saveCatches(application.services, [overrides]);
  await tap(/^Snapper/);
  return application;
}

async function openMyCatches(overridesList) {
  const { services } = await launchApp();
  await saveCatches(services, overridesList);
  await tap('My Catches');
}

describe('Catch Detail', () => {
  test('the time is on the clocks where the fish was caught', async () => {
    await openCatch({ caughtAt: '2026-12-14T19:30:00.000Z' });

    expect(screen.getByText('15 Dec 2026, 05:30')).toBeOnTheScreen();
  });

  test('a catch from a time zone that this phone does not know still opens', async () => {
    await openCatch({ caughtAt: '2020-06-15T12:00:00.000Z', timeZone: 'Pacific/Future' });

    expect(screen.getByText(/Jun 2020, /)).toBeOnTheScreen();
  });

  test('the biggest of a species has the personal best badge', async () => {
    await openCatch({ weightKg: 3.5 });

    expect(screen.getByText('Personal best')).toBeOnTheScreen();
  });

  test('Log Another repeats species and method with a fresh time and position', async () => {
    const method = { methodType: 'bait', methodDetail: 'pilchard', technique: 'Floatlining' };
    const { services } = await openCatch({ ...method, weightKg: 3, lat: -20, lon: 149 });

    await tap('Log Another');
    await tap('Save Catch');

    const [record] = await getCatches(services);
    expect(record).toMatchObject({
      ...method,
      speciesName: 'Snapper',
      weightKg: null,
      lat: DEFAULT_POSITION.lat,
    });
    expect(Date.parse(record.caughtAt)).toBeGreaterThanOrEqual(
      Date.parse(record.createdAt) - 60_000,
    );
  });

  test.each([
    ['a new catch', 'Log Another', new Date().toISOString()],
    ['an old catch', 'Navigate Here', '2020-01-01T00:00:00.000Z'],
  ])('%s leads with %s', async (_, expectedLabel, caughtAt) => {
    await openCatch({ caughtAt, lat: -20, lon: 149 });

    const [firstButton] = screen.getAllByRole('button', { name: /Log Another|Navigate Here/ });
    expect(firstButton).toHaveAccessibleName(expectedLabel);
  });

  test('a species that the guide lacks is named in full', async () => {
    await openCatch({ speciesId: null, speciesName: 'Snapper with a very long nose' });

    expect(screen.getByLabelText('Species, Snapper with a very long nose')).toBeOnTheScreen();
  });

  test('a catch with no position offers to add one', async () => {
    await openCatch({});

    await tap('No position, Add');

    expect(screen.getByText('Edit Catch')).toBeOnTheScreen();
  });

  test('Delete removes the catch after a confirmation', async () => {
    await openCatch({});

    await tap('Delete Catch');
    await tap('Delete');

    expect(screen.getByText('No catches yet – tap Log Catch.')).toBeOnTheScreen();
  });

  test('the shared picture holds neither the position nor the notes', async () => {
    await openCatch({ lat: -27.358, lon: 153.285, notes: 'Secret ledge', weightKg: 2 });

    await tap('Share');

    expect(screen.getByTestId('share-card')).toHaveTextContent(
      'Snapper2.0 kg · 2 Nov 2026Tidemark',
    );
  });
});

test('the Method tab names the lure of each catch', async () => {
  await openMyCatches([{ methodType: 'lure', methodColour: 'White', methodDetail: 'popper' }]);

  await tap('Method', 'tab');

  expect(screen.getByTestId('catch-row')).toHaveTextContent(/White popper/);
});

describe('Edit', () => {
  test('editing only the notes keeps the photo', async () => {
    const { services } = await launchApp();
    await tap('Log Catch');
    await chooseSpecies('Snapper');
    await tap('Take Photo');
    await tap('Save Catch');

    await tap('Edit');
    await tap(/^Technique/);
    await typeText('Notes', 'Edited');
    await tap('Save Catch');

    expect(await getCatches(services)).toMatchObject([
      { notes: 'Edited', photoUri: expect.any(String) },
    ]);
  });

  test('the tide follows a changed time', async () => {
    const { services } = await openCatch({ ...DEFAULT_POSITION, tideState: 'low' });
    const caughtAt = '2026-11-08T20:00:00.000Z';

    await tap('Edit');
    await tap(/^When/);
    await typeText('Date', '2026-11-09');
    await tap('Save Catch');

    const tide = await services.tides.getCatchTide(DEFAULT_POSITION, caughtAt);
    expect(await getCatches(services)).toMatchObject([{ caughtAt, ...tide }]);
  });

  test('a tide that the user set stays when the time changes', async () => {
    const { services } = await openCatch({ ...DEFAULT_POSITION });

    await tap('Edit');
    await tap(/^Tide/);
    await tap('Low');
    await tap(/^When/);
    await typeText('Date', '2026-11-09');
    await tap('Save Catch');

    expect(await getCatches(services)).toMatchObject([{ tideState: 'low', tideTime: null }]);
  });
});

describe('My Catches', () => {
  test('Species counts two spellings as one species', async () => {
    await openMyCatches([{ speciesName: 'snapper ' }, { speciesName: 'Snapper' }]);

    await tap('Species', 'tab');
    await tap(/2 catches/);

    expect(screen.getAllByTestId('catch-row')).toHaveLength(2);
  });

  test('Location lists the catches within the radius', async () => {
    await openMyCatches([
      { weightKg: 1, lat: -27.36, lon: 153.29 },
      { weightKg: 2, lat: -16.9, lon: 146 },
    ]);

    await tap('Location', 'tab');

    expect(getRowTexts(/kg$/)).toEqual(['1.0 kg']);
  });

  test('Method lists the catches of the chosen method', async () => {
    await openMyCatches([
      { weightKg: 1, methodType: 'lure' },
      { weightKg: 2, methodType: 'fly' },
    ]);

    await tap('Method', 'tab');
    await tap('Fly');

    expect(getRowTexts(/kg$/)).toEqual(['2.0 kg']);
  });

  test('a search with no result says so', async () => {
    await openMyCatches([{}]);

    await typeText('Search catches', 'marlin');

    expect(screen.getByText('No catches match.')).toBeOnTheScreen();
  });

  test('Clear Search brings the catches back', async () => {
    await openMyCatches([{}]);
    await typeText('Search catches', 'marlin');

    await tap('Clear Search');

    expect(screen.getAllByTestId('catch-row')).toHaveLength(1);
  });

  test('weights follow the units chosen in More', async () => {
    await openMyCatches([{ weightKg: 0.9 }]);

    await openTab('More');
    await selectOption('Units', 'Imperial (lb, in, gal)');
    await openTab('Fish');

    expect(getRowTexts(/oz$/)).toEqual(['2 lb 0 oz']);
  });
});
