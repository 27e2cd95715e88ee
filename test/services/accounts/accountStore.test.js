import { createApiClient } from '../../../services/api/client';
import { createAccountStore } from '../../../stores/accountStore';
import { createServicePlatform } from '../../fakes/createServicePlatform';
import { createCatch } from '../../support/createCatch';
import { createInProcessServer } from '../../support/createInProcessServer';
import {
  addPhoto,
  createImageBytes,
  createSyncPhone,
  readPhotos,
  requestCredentials,
} from '../../support/syncPhone';

const EMAIL_A = 'a@example.com';
const EMAIL_B = 'b@example.com';

let server;
let platform;
let store;
let disableSync;

const getAccount = () => store.getState();
const getPhone = () => ({ platform, log: getAccount().log });
const saveCatch = (speciesName) =>
  getAccount().log.records.save('catch', createCatch({ speciesName }));
const setOnline = (isOnline) => platform.simulator.setState({ isOnline });

async function launchApp() {
  await disableSync?.();
  store = await createAccountStore(platform, createApiClient(platform));
  disableSync = getAccount().enableSync();
}

async function signIn(email, options) {
  await getAccount().signIn(await requestCredentials(server, email), options);
  await getAccount().retrySync();
}

async function listSpecies({ catches } = getAccount().log) {
  return (await catches.getSpeciesSummaries()).map(({ speciesName }) => speciesName).sort();
}

async function listServerSpecies(email) {
  const phone = await createSyncPhone(server, (await requestCredentials(server, email)).token);
  await phone.sync();
  return listSpecies(phone.log);
}

async function deleteAccountFromAnotherPhone(email) {
  const { token } = await requestCredentials(server, email);
  const headers = { Authorization: `Bearer ${token}` };
  await createApiClient(platform).delete('/account', { headers });
  await getAccount().retrySync();
}

beforeEach(async () => {
  server = createInProcessServer();
  platform = createServicePlatform({ sendRequest: server.sendRequest });
  await launchApp();
});
afterEach(() => disableSync());

test('records made before the first sign-in join that account', async () => {
  await saveCatch('Bream');
  await signIn(EMAIL_A);
  expect(await listServerSpecies(EMAIL_A)).toEqual(['Bream']);
});

test('the account and its log survive a restart', async () => {
  await signIn(EMAIL_A);
  await saveCatch('Bream');
  await launchApp();
  expect([getAccount().email, await listSpecies()]).toEqual([EMAIL_A, ['Bream']]);
});

test('unsynced records of one account reach neither the next account nor its screen', async () => {
  await signIn(EMAIL_A);
  setOnline(false);
  await saveCatch('Bream');
  await getAccount().signOut();
  setOnline(true);
  await signIn(EMAIL_B);
  expect([await listSpecies(), await listServerSpecies(EMAIL_B)]).toEqual([[], []]);
});

test('unsynced records survive a sign-out, and upload at the next sign-in', async () => {
  await signIn(EMAIL_A);
  setOnline(false);
  await saveCatch('Bream');
  await getAccount().signOut();
  setOnline(true);
  await signIn(EMAIL_A);
  expect(await listServerSpecies(EMAIL_A)).toEqual(['Bream']);
});

test('sign-out revokes the token', async () => {
  const credentials = await requestCredentials(server, EMAIL_A);
  await getAccount().signIn(credentials);
  const revocation = new Promise((resolve) => server.changeListeners.add(resolve));
  await getAccount().signOut();
  await revocation;
  expect(server.findUser(credentials.token)).toBeUndefined();
});

describe('records made while signed out', () => {
  let catchId;
  let photoId;

  beforeEach(async () => {
    await signIn(EMAIL_A);
    await saveCatch('Bream');
    await getAccount().signOut();
    catchId = (await saveCatch('Tailor')).id;
    photoId = await addPhoto(getPhone(), catchId);
  });

  test('join a returning account, with their photos', async () => {
    await signIn(EMAIL_A);
    expect(await listServerSpecies(EMAIL_A)).toEqual(['Bream', 'Tailor']);
    expect(await readPhotos(getPhone(), catchId)).toEqual([createImageBytes(photoId)]);
  });

  test('leave no copy behind', async () => {
    await signIn(EMAIL_A);
    expect([platform.sqlite.databases.size, platform.files.contents.size]).toEqual([1, 1]);
  });

  test('stay where they were if the sign-in cannot be saved', async () => {
    jest.spyOn(platform.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    await expect(signIn(EMAIL_A)).rejects.toThrow('disk full');
    expect([getAccount().email, await listSpecies()]).toEqual([null, ['Tailor']]);
  });
});

test('after a 401, signing in again keeps the log and uploads it', async () => {
  await signIn(EMAIL_A);
  server.restoreBackup(server.createBackup());
  await saveCatch('Bream');
  await getAccount().retrySync();
  expect(getAccount().isSessionExpired).toBe(true);

  await signIn(EMAIL_A);
  expect(await listServerSpecies(EMAIL_A)).toEqual(['Bream']);
});

test('account deletion erases the log and its photos from the phone', async () => {
  await signIn(EMAIL_A);
  await addPhoto(getPhone(), (await saveCatch('Bream')).id);
  await getAccount().deleteAccount();
  expect(platform.sqlite.databases.has('log.db')).toBe(false);
  expect(platform.files.contents.size).toBe(0);
});

test('account deletion with no signal changes nothing', async () => {
  await signIn(EMAIL_A);
  await saveCatch('Bream');
  setOnline(false);
  await expect(getAccount().deleteAccount()).rejects.toThrow('Network Error');
  expect([getAccount().email, await listSpecies()]).toEqual([EMAIL_A, ['Bream']]);
});

describe('an account that was deleted and is created again', () => {
  beforeEach(async () => {
    await saveCatch('Bream');
    await signIn(EMAIL_A);
    await deleteAccountFromAnotherPhone(EMAIL_A);
  });

  test('is noticed even if another phone created it first', async () => {
    await requestCredentials(server, EMAIL_A);
    const credentials = await requestCredentials(server, EMAIL_A);
    expect(await getAccount().countEarlierAccountRecords(credentials)).toMatchObject({ catch: 1 });
  });

  test('gets the earlier log if the user keeps it', async () => {
    await signIn(EMAIL_A);
    expect(await listServerSpecies(EMAIL_A)).toEqual(['Bream']);
  });

  test('starts empty if the user erases it', async () => {
    await signIn(EMAIL_A, { shouldEraseEarlierLog: true });
    expect([await listSpecies(), await listServerSpecies(EMAIL_A)]).toEqual([[], []]);
  });
});
