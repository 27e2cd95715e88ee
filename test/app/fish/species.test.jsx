import { fireEvent, screen } from '@testing-library/react-native';

import speciesList from '../../../assets/seed/species.json';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import { createCatch } from '../../support/createCatch';
import { launchApp, runAndSettle, tap, typeText } from '../../support/launchApp';

const LIMITS_URL =
  'https://www.qld.gov.au/recreation/activities/boating-fishing/rec-fishing/rules/limits-tidal';

async function openGuide({ isOnline = false, regionCode = 'AU-QLD' } = {}) {
  const application = await launchApp(createFakePlatform({ isOnline }));
  await runAndSettle(() => application.stores.settings.setState({ regionCode }));
  await tap('Species');
  return application;
}

async function openSpecies(commonName, options) {
  const application = await openGuide(options);
  await typeText('Search species', commonName);
  await runAndSettle(() => fireEvent.press(screen.getAllByTestId('species-row')[0]));
  return application;
}

async function openLimitsPage({ isOnline = true } = {}) {
  const application = await openSpecies('Coral trout', { isOnline });
  await tap(/Size and bag limits/, 'link');
  return application;
}

const setOnline = ({ platform }, isOnline) =>
  runAndSettle(() => platform.simulator.setState({ isOnline }));
const fireWebPageEvent = (...event) =>
  runAndSettle(() => fireEvent(screen.getByTestId('web-page'), ...event));
const getWebPageUrl = () => screen.getByTestId('web-page').props.url;
const saveCatches = ({ services }, catches) =>
  runAndSettle(() =>
    Promise.all(catches.map((values) => services.catches.save(createCatch(values)))),
  );
const replaceSpecies = ({ services }, records) =>
  runAndSettle(() => services.reference.replaceCopy('species', 'AU-QLD', { records, etag: '1' }));

describe('Species list', () => {
  test('finds a species by another name with no network', async () => {
    await openGuide();
    await typeText('Search species', 'jewie');

    expect(screen.getByTestId('species-row')).toHaveTextContent(/MullowayAlso called jewie/);
  });

  test('filters by habitat', async () => {
    await openGuide();
    await typeText('Search species', 'bass');
    await tap('Reef');

    expect(screen.getByTestId('species-row')).toHaveTextContent(/Red bass/);
  });

  test('flags a no-take species', async () => {
    await openGuide();
    await typeText('Search species', 'paddletail');

    expect(screen.getByText('No take')).toBeOnTheScreen();
  });

  test('offers all habitats when the filter hides the match', async () => {
    await openGuide();
    await typeText('Search species', 'tailor');
    await tap('Freshwater');
    await tap('Search All Habitats');

    expect(screen.getByText('Tailor')).toBeOnTheScreen();
  });

  test('says when no name matches', async () => {
    await openGuide();
    await typeText('Search species', 'marlin');

    expect(screen.getByText('No species match.')).toBeOnTheScreen();
  });
});

describe('Species detail', () => {
  test('shows a no-take rule with its source and date', async () => {
    await openSpecies('Red bass');

    expect(screen.getByText('No take in Queensland')).toBeOnTheScreen();
    expect(screen.getByText(/Fisheries Queensland.*1 August 2012/)).toBeOnTheScreen();
  });

  test('opens the picture full screen', async () => {
    await openSpecies('Snapper');
    await tap('Enlarge the picture of Snapper');

    expect(screen.getByTestId('photo-viewer')).toBeOnTheScreen();
  });

  test('opens a look-alike', async () => {
    await openSpecies('Mangrove jack');
    await tap(/^Red bass/);

    expect(screen.getByText('Lutjanus bohar')).toBeOnTheScreen();
  });

  test('counts the catches of the species and shows the personal best', async () => {
    const application = await openSpecies('Snapper');
    await saveCatches(application, [
      { weightKg: 2 },
      { weightKg: 3.5, lengthCm: 62 },
      { speciesName: 'Cobia', weightKg: 12 },
    ]);

    expect(screen.getByText('2 catches · best 3.5 kg')).toBeOnTheScreen();
  });

  test('finds catches logged before the species was renamed', async () => {
    const application = await openSpecies('Snapper');
    await saveCatches(application, [{ speciesId: 'snapper', speciesName: 'Pink snapper' }]);

    expect(screen.getByText('1 catch')).toBeOnTheScreen();
  });

  test('opens the catches of the species', async () => {
    const application = await openSpecies('Snapper');
    await saveCatches(application, [{ weightKg: 2 }, { speciesName: 'Cobia' }]);
    await tap(/My catches of this species/);

    expect(screen.getByTestId('catch-row')).toHaveTextContent(/Snapper/);
  });

  test('starts a catch of the species', async () => {
    await openSpecies('Snapper');
    await tap('Log Catch');

    expect(screen.getByRole('button', { name: 'Species, Snapper' })).toBeOnTheScreen();
  });

  test('opens from a catch', async () => {
    await saveCatches(await launchApp(), [{ speciesId: 'snapper' }]);
    await tap(/^Snapper/);
    await tap(/Species guide/);

    expect(screen.getByText('Chrysophrys auratus')).toBeOnTheScreen();
  });

  test('says that the rule pages need signal', async () => {
    await openSpecies('Snapper');

    expect(screen.getByText('No signal. These pages need a connection.')).toBeOnTheScreen();
  });

  test('says when the region has no links', async () => {
    await openSpecies('Snapper', { regionCode: 'NZ' });

    expect(screen.getByText(/No rule links for New Zealand/)).toBeOnTheScreen();
  });

  test('says when one topic has no link', async () => {
    await openSpecies('Snapper', { regionCode: 'AU-NSW' });

    expect(screen.getByText('No link for this species')).toBeOnTheScreen();
  });

  test('asks for a region when there is none', async () => {
    await openSpecies('Snapper', { regionCode: null });
    await tap('Choose region');
    await tap('Victoria', 'radio');

    expect(screen.getByText('Victoria rules')).toBeOnTheScreen();
  });

  test('shows a maintainer’s edit once it is downloaded', async () => {
    const application = await openSpecies('Snapper');
    const snapper = speciesList.find(({ id }) => id === 'snapper');
    await replaceSpecies(application, [{ ...snapper, idNotes: 'Edited notes.' }]);

    expect(screen.getByText('Edited notes.')).toBeOnTheScreen();
  });

  test('says when a maintainer has removed the species', async () => {
    const application = await openSpecies('Snapper');
    await replaceSpecies(application, []);

    expect(screen.getByText('This species is no longer in the guide')).toBeOnTheScreen();
  });
});

describe('Catch form', () => {
  async function chooseSpecies(text, optionName = text) {
    await launchApp();
    await tap('Log Catch');
    await tap('Species, not chosen');
    await typeText('Species name', text);
    await tap(optionName);
  }

  test('warns of a no-take species with no network', async () => {
    await chooseSpecies('Barramundi cod');

    expect(screen.getByText('No take in Queensland')).toBeOnTheScreen();
  });

  test('warns of a no-take species typed under another name', async () => {
    await chooseSpecies('potato cod', 'Use “Potato cod”');

    expect(screen.getByText('No take in Queensland')).toBeOnTheScreen();
  });

  test('warns of a venomous species', async () => {
    await chooseSpecies('Estuary stonefish');

    expect(screen.getByText(/venom that can kill/)).toBeOnTheScreen();
  });

  test('shows no rule of another state', async () => {
    await chooseSpecies('Estuary cod');

    expect(screen.queryByText(/No take/)).not.toBeOnTheScreen();
  });
});

describe('In-app browser', () => {
  test('opens the page of the user’s region', async () => {
    await openLimitsPage();

    expect(getWebPageUrl()).toBe(LIMITS_URL);
  });

  test('says when there is no signal', async () => {
    await openLimitsPage({ isOnline: false });

    expect(screen.getByText('No signal')).toBeOnTheScreen();
  });

  test('loads the page when the signal returns', async () => {
    const application = await openLimitsPage({ isOnline: false });
    await setOnline(application, true);

    expect(getWebPageUrl()).toBe(LIMITS_URL);
  });

  test('keeps a loaded page when the signal drops', async () => {
    const application = await openLimitsPage();
    await fireWebPageEvent('load');
    await setOnline(application, false);

    expect(getWebPageUrl()).toBe(LIMITS_URL);
  });

  test('retries a page that failed to load', async () => {
    await openLimitsPage();
    await fireWebPageEvent('failure', 'unreachable');
    await tap('Retry');

    expect(getWebPageUrl()).toBe(LIMITS_URL);
  });

  test('offers the home page when a page has moved', async () => {
    await openLimitsPage();
    await fireWebPageEvent('failure', 'notFound');
    await tap('Open Home Page');

    expect(getWebPageUrl()).toBe('https://www.qld.gov.au');
  });

  test('hands the current page to the phone’s browser', async () => {
    const { platform } = await openLimitsPage();
    await fireWebPageEvent('navigate', 'https://www.qld.gov.au/recreation');
    await tap('Open in browser');

    expect(platform.system.openUrl).toHaveBeenCalledWith('https://www.qld.gov.au/recreation');
  });
});

test('a name that the guide lacks can be logged from the search', async () => {
  await openGuide();
  await typeText('Search species', 'marlin');

  await tap('Log Catch');

  expect(screen.getByRole('button', { name: 'Species, Marlin' })).toBeOnTheScreen();
});

test('a no-take species is logged from its page as released', async () => {
  await openSpecies('Red bass');

  await tap('Log Catch');

  expect(screen.getByRole('radio', { name: 'Released' })).toBeChecked();
});
