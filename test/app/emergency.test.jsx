import { screen } from '@testing-library/react-native';

import { createFakePlatform } from '../fakes/createFakePlatform';
import { storeReferenceRecords } from '../support/createReferenceRecords';
import { launchApp, openTab, runAndSettle, tap } from '../support/launchApp';
import { reportFix } from '../support/navigation';

const SOS = 'SOS, emergency help';

async function launchEmergency(simulatorState = {}, locale = null) {
  const platform = createFakePlatform({ isOnline: true, ...simulatorState });
  if (locale) platform.system.getLocale = () => locale;
  const application = await launchApp(platform);
  await tap(SOS);
  return application;
}

test('the header of every tab has the SOS button', async () => {
  await launchApp();
  for (const tabName of ['Fish', 'Boat', 'Nav', 'Map', 'More']) {
    await openTab(tabName);
    expect(screen.getByRole('button', { name: SOS })).toBeOnTheScreen();
  }
});

test('Boat home opens Emergency', async () => {
  await launchApp();
  await openTab('Boat');
  await tap('Emergency');
  expect(screen.getByText('Call 000')).toBeOnTheScreen();
});

describe('calling', () => {
  test('works at first launch with no network and no permission', async () => {
    const { platform } = await launchEmergency({ isOnline: false, locationPermission: 'blocked' });
    await tap(/^Call 000/);
    await tap('Call');
    expect(platform.dialer.open).toHaveBeenCalledWith('tel:000');
  });

  test('dials nothing when the question is cancelled', async () => {
    const { platform } = await launchEmergency();
    await tap(/^Call 000/);
    await tap('Cancel');
    expect(platform.dialer.open).not.toHaveBeenCalled();
  });

  test('offers to copy the number when the device has no phone', async () => {
    const { platform } = await launchEmergency();
    platform.dialer.open.mockResolvedValue(false);
    await tap(/^Call Fisheries/);
    await tap('Call');
    await tap('Copy Number');
    expect(platform.clipboard.copyText).toHaveBeenCalledWith('1800 017 116');
  });

  test('comes after the radio and the EPIRB when there is no signal', async () => {
    await launchEmergency({ isOnline: false });
    const texts = screen.getAllByText(/^(Mayday on|No answer|Call 000)/);
    expect(texts.map((text) => text.props.children)).toEqual([
      'Mayday on VHF 16',
      'No answer? Set off your EPIRB',
      'Call 000',
    ]);
  });
});

describe('contacts', () => {
  test('an unknown region shows 112 and asks for the region', async () => {
    await launchEmergency({}, { countryCode: 'FR', timeZone: 'Europe/Paris' });
    expect(screen.getAllByRole('button', { name: /^Call / })).toEqual([
      screen.getByRole('button', { name: /^Call 112/ }),
    ]);
    expect(screen.getByText(/Choose your region/)).toBeOnTheScreen();
  });

  test('follow a change of region with no network', async () => {
    await launchEmergency({ isOnline: false });
    await tap('Change');
    await tap('New Zealand', 'radio');
    expect(screen.getByText('Call 111')).toBeOnTheScreen();
  });

  test('come from the downloaded copy when there is one', async () => {
    const { services } = await launchEmergency();
    const contacts = services.reference
      .getBundled('emergency-contacts', 'AU-QLD')
      .map((contact) => ({ ...contact, organisation: 'Updated' }));
    await runAndSettle(() => storeReferenceRecords(services, 'emergency-contacts', contacts));
    expect(await screen.findByLabelText(/^Call Fisheries, Updated/)).toBeOnTheScreen();
  });
});

describe('position', () => {
  test('is shown in degrees and minutes', async () => {
    await launchEmergency();
    expect(screen.getByText('27° 21.480′ S')).toBeOnTheScreen();
    expect(screen.getByText('153° 17.100′ E')).toBeOnTheScreen();
  });

  test('shows its age once it is out of date', async () => {
    const { platform } = await launchEmergency();
    await reportFix(platform, { timestamp: Date.now() - 300_000 });
    expect(screen.getByText(/Last fix 5 min ago/)).toBeOnTheScreen();
  });

  test('is never asked for with a system prompt', async () => {
    const { platform } = await launchEmergency({ locationPermission: 'undetermined' });
    expect(platform.simulator.getState().locationPermission).toBe('undetermined');
  });

  test('is part of the Mayday script', async () => {
    await launchEmergency();
    await tap(/^Mayday on VHF 16/);
    expect(screen.getByText(/^My position is 27 degrees 21.480 minutes South/)).toBeOnTheScreen();
  });
});
