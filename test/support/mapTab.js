import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePlatform } from '../fakes/createFakePlatform';
import { createCatch } from './createCatch';
import { launchApp, openTab, runAndSettle } from './launchApp';

export const getMapProps = () => screen.getByTestId('map').props;

export const fireMapEvent = (name, ...parameters) =>
  runAndSettle(() => fireEvent(screen.getByTestId('map'), name, ...parameters));

/** Launches the app with `marks` and `catches` saved, and opens the Map tab. */
export async function openMap({ marks = [], catches = [], ...simulatorState } = {}) {
  const application = await launchApp(createFakePlatform(simulatorState));
  const { services } = application;
  await runAndSettle(async () => {
    for (const mark of marks) await services.locations.save(mark);
    for (const values of catches) await services.catches.save(createCatch(values));
  });
  await openTab('Map');
  return application;
}
