import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '../../package.json';

const PERMISSION_PATTERN = /<uses-permission\s[^>]*?android:name="([^"]+)"/g;

function loadConfig(settings = {}) {
  jest.replaceProperty(process, 'env', settings);
  jest.resetModules();
  return require('../../app.config');
}

afterEach(() => jest.restoreAllMocks());

function readDeclaredPermissions(packageName) {
  const manifestPath = `node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
  if (!existsSync(manifestPath)) return [];
  return [...readFileSync(manifestPath, 'utf8').matchAll(PERMISSION_PATTERN)].map(
    ([, name]) => name,
  );
}

test('the libraries add only the Android permissions that docs/phone-build.md explains', () => {
  const { blockedPermissions } = loadConfig().android;
  const page = readFileSync('docs/phone-build.md', 'utf8');

  const permissions = Object.keys(dependencies)
    .flatMap(readDeclaredPermissions)
    .filter((permission) => !blockedPermissions.includes(permission))
    .map((permission) => permission.replace('android.permission.', ''));

  expect(permissions).toContain('CAMERA');
  expect(permissions.filter((permission) => !page.includes(`\`${permission}\``))).toEqual([]);
});

test('empty settings give a build with no server and no Mapbox', () => {
  expect(loadConfig({ TIDEMARK_SERVER_URL: '', TIDEMARK_MAPBOX_TOKEN: ' ' }).extra).toEqual({});
});

test('the server URL loses its trailing slash', () => {
  const { extra } = loadConfig({ TIDEMARK_SERVER_URL: 'https://example.com/' });

  expect(extra.serverUrl).toBe('https://example.com');
});

test.each([
  ['TIDEMARK_SERVER_URL', 'example.com'],
  ['TIDEMARK_MAPBOX_TOKEN', 'sk.secret'],
])('%s=%s stops the build', (name, value) => {
  expect(() => loadConfig({ [name]: value })).toThrow(`${name} must be`);
});
