import { fireEvent, screen } from '@testing-library/react-native';

import bundledImages from '../../../assets/knots';
import bundledKnots from '../../../assets/seed/knots.json';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import { launchApp, openTab, runAndSettle, tap } from '../../support/launchApp';

const UPLOADED_IMAGE_URL = '/reference/images/uploads/0123abcd.webp';
const FAILURE_MESSAGE = 'This drawing needs signal the first time you open it.';
const palomar = bundledKnots.find(({ id }) => id === 'palomar');

async function openKnotsOffline() {
  const platform = createFakePlatform();
  platform.simulator.setState({ isOnline: false });
  const application = await launchApp(platform);
  await tap('Knots');
  return application;
}

async function openPalomar() {
  const application = await openKnotsOffline();
  await tap(/^Palomar/);
  return application;
}

function replaceKnots({ services }, records) {
  return runAndSettle(() =>
    services.reference.replaceCopy('knots', 'AU-QLD', { records, etag: '1' }),
  );
}

function replacePalomarPicture(application) {
  const steps = [{ imageUrl: UPLOADED_IMAGE_URL, text: 'Double the line.' }];
  return replaceKnots(application, [{ ...palomar, steps }]);
}

async function failPalomarPicture(application) {
  await replacePalomarPicture(application);
  await runAndSettle(() =>
    fireEvent(screen.getByTestId('knot picture'), 'error', { nativeEvent: {} }),
  );
}

const getListedNames = () =>
  bundledKnots.map(({ name }) => name).filter((name) => screen.queryByText(name));

describe('Knots', () => {
  test('lists the fishing knots at first launch with no network', async () => {
    await openKnotsOffline();

    expect(getListedNames()).toEqual([
      'Improved clinch',
      'Non-slip loop',
      'Surgeon’s knot',
      'Palomar',
      'Double uni',
      'Albright',
      'Uni',
      'Snell',
      'Dropper loop',
    ]);
  });

  test('filters the fishing knots by line', async () => {
    await openKnotsOffline();

    await tap('Braid');

    expect(getListedNames()).toEqual(['Palomar', 'Double uni', 'Albright']);
  });

  test('lists every boating knot whichever line is selected', async () => {
    await openKnotsOffline();
    await tap('Braid');

    await tap('Boating', 'tab');

    expect(getListedNames()).toEqual([
      'Bowline',
      'Cleat hitch',
      'Clove hitch',
      'Figure-eight',
      'Round turn and two half hitches',
      'Sheet bend',
    ]);
  });

  test('opens on the boating knots from the Boat tab', async () => {
    await launchApp();
    await openTab('Boat');

    await tap('Knots');

    expect(screen.getByRole('tab', { name: 'Boating' })).toBeSelected();
  });

  test('offers Show All when the selected line has no knots', async () => {
    await replaceKnots(await openKnotsOffline(), [palomar]);
    await tap('Mono');

    await tap('Show All');

    expect(getListedNames()).toEqual(['Palomar']);
  });
});

describe('Knot detail', () => {
  test('says what the knot is for', async () => {
    await openPalomar();

    expect(screen.getByText(palomar.purpose)).toBeOnTheScreen();
  });

  test('numbers the instructions in order', async () => {
    await openPalomar();

    const labels = screen.getAllByLabelText(/^Step \d/).map(({ props }) => props['aria-label']);

    expect(labels).toEqual(
      palomar.steps.map(({ text }, index) => `Step ${index + 1} of 5. ${text}`),
    );
  });

  test('opens a drawing full screen', async () => {
    await openPalomar();

    await tap('Enlarge the drawing of step 2');

    expect(screen.getByRole('button', { name: 'Close photo' })).toBeOnTheScreen();
  });

  test('keeps the screen awake', async () => {
    const { platform } = await openPalomar();

    expect(platform.keepAwake.activate).toHaveBeenCalledTimes(1);
    expect(platform.keepAwake.deactivate).not.toHaveBeenCalled();
  });

  test('lets the screen sleep on another tab', async () => {
    const { platform } = await openPalomar();

    await openTab('More');

    expect(platform.keepAwake.deactivate.mock.calls).toEqual(
      platform.keepAwake.activate.mock.calls,
    );
  });

  test('loads an uploaded picture from the server', async () => {
    const application = await openPalomar();

    await replacePalomarPicture(application);

    expect(screen.getByTestId('knot picture').props.source).toEqual([
      { uri: `${application.platform.serverUrl}${UPLOADED_IMAGE_URL}` },
    ]);
  });

  test('explains an uploaded picture that fails to load', async () => {
    await failPalomarPicture(await openPalomar());

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  test('requests a failed picture again when the network returns', async () => {
    const application = await openPalomar();
    await failPalomarPicture(application);

    await runAndSettle(() => application.platform.simulator.setState({ isOnline: true }));

    expect(screen.getByTestId('knot picture')).toBeOnTheScreen();
  });

  test('says so when an update removes the open knot', async () => {
    await replaceKnots(await openPalomar(), []);

    expect(screen.getByText('This knot is no longer in the guide')).toBeOnTheScreen();
  });
});

test('the app bundles the drawing of every step', () => {
  const imageUrls = bundledKnots.flatMap(({ steps }) => steps.map(({ imageUrl }) => imageUrl));

  expect(Object.keys(bundledImages).sort()).toEqual(imageUrls.sort());
});
