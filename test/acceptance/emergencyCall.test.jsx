import { tap } from '../support/launchApp';
import { launchNavTab } from '../support/navigation';

test('acceptance 11: Emergency from Nav opens the dialer with the coast guard number', async () => {
  const { platform } = await launchNavTab();

  await tap('Emergency');
  await tap(/^Call Coast guard/);
  await tap('Call');

  expect(platform.dialer.open.mock.calls).toEqual([['tel:1800641792']]);
});
