import { createFakePlatform } from '../fakes/createFakePlatform';
import { launchApp, tap } from '../support/launchApp';

test('a form with the camera denied opens the phone’s settings', async () => {
  const { platform } = await launchApp(createFakePlatform({ cameraPermission: 'blocked' }));
  await tap('Log Catch');

  await tap('Settings');

  expect(platform.system.openSettings).toHaveBeenCalledTimes(1);
});
