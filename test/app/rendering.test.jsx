import { screen } from '@testing-library/react-native';

import AppText from '../../components/AppText';
import { saveCatches } from '../support/catchSteps';
import { createMark, getCoordinatesAt } from '../support/createMark';
import { openTab, tap } from '../support/launchApp';
import { launchCourse, launchNavTab, reportFix } from '../support/navigation';

// Every text of the app renders through AppText, so its calls count the renders of each.
jest.mock('../../components/AppText', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../../components/AppText').default),
}));

// Within the tolerance of a list's distances, and far beyond it.
const JITTER_KM = 0.005;
const MOVE_KM = 0.3;

/** Moves the phone `distanceKm` east of its start, and returns the text of each resulting render. */
async function listRenderedTexts({ platform }, distanceKm) {
  AppText.mockClear();
  await reportFix(platform, getCoordinatesAt(distanceKm));
  return AppText.mock.calls.map(([{ children }]) => [children].flat().join(''));
}

async function openEveryTab() {
  for (const name of ['Fish', 'Boat', 'Nav', 'Map', 'More']) await openTab(name);
}

describe('a GPS fix during a course', () => {
  test('re-renders the figures of Course once, and not its title or buttons', async () => {
    const application = await launchCourse();

    const texts = await listRenderedTexts(application, MOVE_KM);

    expect(texts.filter((text) => text === '0.84')).toHaveLength(1);
    expect(texts).not.toContain('Eastern ledge');
    expect(texts).not.toContain('End Course');
    expect(texts).not.toContain('Man Overboard');
  });

  test('re-renders nothing in hidden tabs', async () => {
    const application = await launchCourse();
    await openEveryTab();

    expect(await listRenderedTexts(application, MOVE_KM)).toEqual([]);
  });

  test('shows on Course when its tab is opened again', async () => {
    const application = await launchCourse();
    await openTab('More');
    await reportFix(application.platform, getCoordinatesAt(MOVE_KM));

    await openTab('Nav');

    expect(screen.getByLabelText('Distance, 0.84 nm')).toBeOnTheScreen();
  });

  test.each(['Fish', 'Boat'])('a few metres on re-renders nothing on %s home', async (name) => {
    const application = await launchCourse([createMark({ kind: 'mooring', name: 'Home pen' })]);
    await openTab(name);

    expect(await listRenderedTexts(application, JITTER_KM)).toEqual([]);
  });
});

describe('a GPS fix', () => {
  test('re-renders the position of Nav home, and nothing else', async () => {
    const application = await launchNavTab([createMark()]);

    expect(await listRenderedTexts(application, JITTER_KM)).toEqual([
      expect.stringMatching(/^Your position/),
      expect.stringMatching(/^27° 21\.480′ S/),
    ]);
  });

  test('re-renders the map, and not its scale or anything around it', async () => {
    const application = await launchNavTab([createMark()]);
    await openTab('Map');

    const texts = await listRenderedTexts(application, MOVE_KM);

    expect(screen.getByTestId('map').props.position).toMatchObject(getCoordinatesAt(MOVE_KM));
    expect(texts).toEqual([]);
  });

  test('re-renders the distance in the map’s sheet, and not its buttons', async () => {
    const application = await launchNavTab([createMark()]);
    await openTab('Map');
    await tap('Eastern ledge');

    const texts = await listRenderedTexts(application, MOVE_KM);

    expect(texts).toContain('0.38 nm');
    expect(texts).not.toContain('Navigate Here');
  });
});

describe('a write to the log', () => {
  test('runs no query of a hidden tab', async () => {
    const { services } = await launchNavTab();
    await openTab('More');
    const searchCatches = jest.spyOn(services.catches, 'search');

    await saveCatches(services, [{}]);

    expect(searchCatches).not.toHaveBeenCalled();
  });

  test('shows in a hidden tab when it is opened', async () => {
    const { services } = await launchNavTab();
    await saveCatches(services, [{ speciesName: 'Tailor' }]);

    await openTab('Fish');

    expect(screen.getByText('Tailor')).toBeOnTheScreen();
  });
});
