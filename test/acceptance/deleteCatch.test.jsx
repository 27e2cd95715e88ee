import { screen, waitFor } from '@testing-library/react-native';

import { createFakePlatform } from '../fakes/createFakePlatform';
import { createCatch } from '../support/createCatch';
import { launchApp, openTab, runAndSettle, tap } from '../support/launchApp';
import { startRealServer } from '../support/startRealServer';
import { createEmail, createSyncPhone, requestCredentials } from '../support/syncPhone';

let server;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.stop());

const listMapMarkerIds = () => screen.getByTestId('map').props.markers.map(({ id }) => id);

test('acceptance 10: a deleted catch leaves the lists, the map and, after reconnect, the second phone', async () => {
  const email = createEmail();
  const secondPhone = await createSyncPhone(
    server,
    (await requestCredentials(server, email)).token,
  );
  const { id } = await secondPhone.log.catches.save(createCatch({ lat: -27.358, lon: 153.285 }));
  await secondPhone.sync();
  const { serverUrl, sendRequest } = server;
  const { platform, stores } = await launchApp(createFakePlatform({ serverUrl, sendRequest }));
  await runAndSettle(async () => {
    await stores.account.getState().signIn(await requestCredentials(server, email));
    await stores.account.getState().retrySync();
  });
  await openTab('Map');
  await waitFor(() => expect(listMapMarkerIds()).toEqual([id]));
  await runAndSettle(() => platform.simulator.setState({ isOnline: false }));

  await openTab('Fish');
  await tap(/^Snapper/);
  await tap('Delete Catch');
  await tap('Delete');

  expect(await screen.findByText('No catches yet – tap Log Catch.')).toBeOnTheScreen();
  await openTab('Map');
  await waitFor(() => expect(listMapMarkerIds()).toEqual([]));
  await runAndSettle(secondPhone.sync);
  expect(await secondPhone.log.catches.count()).toBe(1);

  await openTab('More');
  await runAndSettle(() => platform.simulator.setState({ isOnline: true }));
  await screen.findByText('Everything is backed up');
  await runAndSettle(secondPhone.sync);
  expect(await secondPhone.log.catches.count()).toBe(0);
});
