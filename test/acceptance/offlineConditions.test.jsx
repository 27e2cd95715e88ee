import { screen, within } from '@testing-library/react-native';

import { HOUR_MS } from '../../domain/time';
import {
  createConditionsReply,
  createFakeConditionsServer,
} from '../fakes/createFakeConditionsServer';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { launchApp, openTab, relaunchApp, runAndSettle, tap } from '../support/launchApp';
import { setSystemTime } from '../support/setSystemTime';

const getPanel = (title) => within(screen.getByTestId(`${title} panel`));

afterEach(() => jest.useRealTimers());

test('acceptance 9: in airplane mode Conditions shows cached panels with their age, moon and sun', async () => {
  const { createReply, sendRequest } = createFakeConditionsServer();
  createReply.mockReturnValue(createConditionsReply({ marine: null }));
  const platform = createFakePlatform({ sendRequest });
  await launchApp(platform);
  await openTab('Boat');
  await tap('Conditions');
  await screen.findByText('Now');
  await runAndSettle(() => platform.simulator.setState({ isOnline: false }));
  setSystemTime(Date.now() + 5 * HOUR_MS);

  await relaunchApp(platform);
  await openTab('Boat');
  await tap('Conditions');

  expect(await screen.findByText('Offline. Showing the forecast saved 5 h ago.')).toBeOnTheScreen();
  expect(screen.queryByText('Now')).toBeNull();
  expect(getPanel('Wind forecast, kn').getByText(/^Updated .* 5 h ago$/)).toBeOnTheScreen();
  expect(getPanel('Sea').getByText('Not available')).toBeOnTheScreen();
  expect(getPanel('Sun').getByLabelText(/^Sunrise, \d\d:\d\d$/)).toBeOnTheScreen();
  expect(getPanel('Moon').getByText(/^\d+% lit$/)).toBeOnTheScreen();
});
