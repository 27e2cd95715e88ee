import { render, screen } from '@testing-library/react-native';

import App from '../../App';
import { TABS } from '../../app/navigation/routes';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { launchApp, openTab, relaunchApp, runAndSettle, tap } from '../support/launchApp';

/** Returns the strings in the rendered `node` that are outside every Text component. */
function findRawText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(findRawText);
}

test('no tab has text outside a Text component, which is an error on a phone', async () => {
  await launchApp();

  for (const { name } of TABS) await openTab(name);

  expect([screen.toJSON()].flat().flatMap(findRawText)).toEqual([]);
});

describe('failures', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  test('a render error offers a restart', async () => {
    const platform = createFakePlatform();
    function BrokenComponent() {
      throw new Error('Render failure');
    }
    render(
      <App platform={platform}>
        <BrokenComponent />
      </App>,
    );
    await runAndSettle();

    await tap('Restart Tidemark');

    expect(platform.system.restart).toHaveBeenCalled();
  });

  test('the emergency number can be dialled when the log does not open', async () => {
    const platform = createFakePlatform();
    platform.sqlite.openDatabase = () => Promise.reject(new Error('Open failure'));
    await launchApp(platform);

    await tap('Dial 000');

    expect(platform.dialer.open).toHaveBeenCalledWith('tel:000');
  });

  test('a log from a newer version asks for an update', async () => {
    const { platform, services } = await launchApp();
    await services.database.execute('PRAGMA user_version = 999');

    await relaunchApp(platform);

    expect(screen.getByText(/saved by a newer Tidemark/)).toBeOnTheScreen();
  });

  test('a failed migration says that the log is safe and what to do', async () => {
    const { platform, services } = await launchApp();
    // The first migration then fails, because its tables exist.
    await services.database.execute('PRAGMA user_version = 0');

    await relaunchApp(platform);

    expect(screen.getByText(/still on this phone.*Don’t uninstall/)).toBeOnTheScreen();
  });

  test('a log that a full disk keeps from opening asks for space', async () => {
    const platform = createFakePlatform();
    const { openDatabase } = platform.sqlite;
    platform.sqlite.openDatabase = (name) =>
      name === 'log.db'
        ? Promise.reject(new Error('Error code 10: disk I/O error'))
        : openDatabase(name);

    await launchApp(platform);

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
  });

  test('Emergency opens when the downloads database cannot', async () => {
    const platform = createFakePlatform();
    const { openDatabase } = platform.sqlite;
    platform.sqlite.openDatabase = (name) =>
      name === 'cache.db'
        ? Promise.reject(new Error('file is not a database'))
        : openDatabase(name);
    await launchApp(platform);

    await tap('SOS, emergency help');

    expect(screen.getByText('Call 000')).toBeOnTheScreen();
  });
});

describe('More', () => {
  test('the app opens on the preferred tab', async () => {
    const { platform } = await launchApp();
    await openTab('More');
    await tap('Boat', 'radio');

    await relaunchApp(platform);

    expect(screen.getByRole('button', { name: 'Save Mooring' })).toBeOnTheScreen();
  });

  test('the theme is kept across a restart', async () => {
    const { platform } = await launchApp();
    await openTab('More');
    await tap('Dark', 'radio');
    platform.system.setTheme.mockClear();

    await relaunchApp(platform);

    expect(platform.system.setTheme).toHaveBeenCalledWith('dark');
  });

  test('the region can be changed', async () => {
    const { stores } = await launchApp();
    await openTab('More');

    await tap('Region, Queensland');
    await tap('New Zealand', 'radio');

    expect(stores.settings.getState().regionCode).toBe('NZ');
  });

  test('Offline Data tells bundled data from data that is missing', async () => {
    await launchApp();
    await openTab('More');

    await tap(/^Offline data/);

    expect(screen.getAllByText('Came with the app')).toHaveLength(4);
    expect(screen.getAllByText('Not downloaded yet')).toHaveLength(4);
  });

  test('Permissions asks for a permission that is not granted yet', async () => {
    await launchApp(createFakePlatform({ locationPermission: 'undetermined' }));
    await openTab('More');
    await tap(/^Permissions/);

    await tap('Allow Location');

    expect(screen.getAllByText('Allowed')).toHaveLength(2);
  });
});
