import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { createFakePlatform } from '../../fakes/createFakePlatform';
import { createCatch } from '../../support/createCatch';
import { launchApp, openTab, runAndSettle, tap, typeText } from '../../support/launchApp';

const EMAIL = 'angler@example.com';
const CODE = '123456';

let replies;
let requests;
let application;

const refuseWith = (status, code, headers = {}) => ({ status, data: { code }, headers });
const createSyncReply = (fields) => ({
  status: 200,
  data: { epoch: 'epoch', cursor: 'cursor', serverTime: new Date().toISOString(), ...fields },
});
const getAccount = () => application.stores.account.getState();
const setOnline = (isOnline) =>
  runAndSettle(() => application.platform.simulator.setState({ isOnline }));
const saveCatch = () => runAndSettle(() => getAccount().log.records.save('catch', createCatch()));

async function sendRequest(config) {
  requests.push(config);
  const reply = replies[`${config.method} ${config.url}`] ?? refuseWith(404, 'not_found');
  const response = { headers: {}, config, ...reply };
  if (reply.status < 400) return response;
  throw new AxiosError('Refused', undefined, config, {}, response);
}

async function requestCode(email = EMAIL) {
  await tap('Sign In');
  await typeText('Email', email);
  await tap('Email Me a Code');
}

async function signIn() {
  await requestCode();
  await typeText('6-digit code', CODE);
}

async function expireSession() {
  const pullReply = replies['get /sync'];
  replies['get /sync'] = refuseWith(401, 'invalid_token');
  await runAndSettle(getAccount().retrySync);
  replies['get /sync'] = pullReply;
}

beforeEach(async () => {
  requests = [];
  replies = {
    'put /account/preferences': { status: 204 },
    'post /auth/request-code': { status: 204 },
    'post /auth/verify': { status: 200, data: { token: 'token', userId: 'first', email: EMAIL } },
    'delete /account': { status: 204 },
    'post /sync': createSyncReply({ winners: {}, rejections: [] }),
    'get /sync': createSyncReply({ records: {}, remainingCount: 0, missingPhotoIds: [] }),
  };
  application = await launchApp(createFakePlatform({ sendRequest }));
  await openTab('More');
});

describe('signing in', () => {
  test('the sixth digit signs in, and the log is backed up', async () => {
    await saveCatch();
    await requestCode();
    await typeText('6-digit code', '123 456');
    expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
  });

  test('the phone takes the account’s units and region', async () => {
    const preferences = { units: 'imperial', regionCode: 'AU-NT' };
    replies['post /auth/verify'].data.preferences = preferences;
    await signIn();
    expect(application.stores.settings.getState()).toMatchObject(preferences);
  });

  test('units changed offline reach the account on reconnect', async () => {
    await signIn();
    await setOnline(false);
    await runAndSettle(() => application.stores.settings.setState({ units: 'imperial' }));
    await setOnline(true);
    const upload = requests.findLast(({ url }) => url === '/account/preferences');
    expect(JSON.parse(upload.data)).toEqual({ units: 'imperial', regionCode: 'AU-QLD' });
  });

  test('an empty Fish home offers to sign in', async () => {
    await openTab('Fish');
    await tap('I Already Have a Log');
    await tap(/^Sign in/);
    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });

  test('Fish home shows the first download instead of an empty log', async () => {
    replies['get /sync'] = refuseWith(503, 'storage_unavailable');
    await signIn();
    await openTab('Fish');
    expect(await screen.findByText('Couldn’t check your backup')).toBeOnTheScreen();
    expect(screen.queryByText(/No catches yet/)).toBeNull();
  });

  test('a mistyped email is explained', async () => {
    await requestCode('angler@');
    expect(screen.getByText(/Enter your email address/)).toBeOnTheScreen();
  });

  test.each([
    [refuseWith(503, 'mail_unavailable'), /can’t send email right now/],
    [refuseWith(429, 'rate_limited', { 'retry-after': '700' }), /Try again in 12 minutes/],
    [{ status: 200, data: '<html>Log in to Wi-Fi</html>' }, /No connection/],
  ])('a code request answered with %j is explained', async (reply, expectedText) => {
    replies['post /auth/request-code'] = reply;
    await requestCode();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a wrong code is explained and cleared', async () => {
    replies['post /auth/verify'] = refuseWith(400, 'code_incorrect');
    await signIn();
    expect(screen.getByText(/That code isn’t right/)).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('an expired code can be replaced at once', async () => {
    replies['post /auth/verify'] = refuseWith(400, 'code_expired');
    await signIn();
    expect(screen.getByText(/That code has expired/)).toBeOnTheScreen();
    await tap('Send a New Code');
    expect(screen.getByText(/You can ask for a new code in \d+ s/)).toBeOnTheScreen();
  });
});

describe('once signed in', () => {
  beforeEach(signIn);

  test('More counts what waits for signal', async () => {
    await setOnline(false);
    for (let index = 0; index < 3; index += 1) await saveCatch();
    expect(await screen.findByText('3 catches waiting for signal')).toBeOnTheScreen();
  });

  test('Retry backs up after a server fault', async () => {
    const pushReply = replies['post /sync'];
    replies['post /sync'] = refuseWith(503, 'storage_unavailable');
    await saveCatch();
    await screen.findByText('1 catch not backed up yet');
    replies['post /sync'] = pushReply;
    await tap('Retry');
    expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
  });

  test('a 401 asks to sign in again on the Fish tab, beside the log', async () => {
    await expireSession();
    await saveCatch();
    await openTab('Fish');
    expect(screen.getByRole('button', { name: 'Sign In Again' })).toBeOnTheScreen();
    expect(screen.getByTestId('catch-row')).toBeOnTheScreen();
  });

  test('sign-out names what is not backed up', async () => {
    await setOnline(false);
    await saveCatch();
    await tap(/^Account/);
    await tap('Sign Out');
    expect(screen.getByText(/Not backed up yet: 1 catch\./)).toBeOnTheScreen();
  });

  test('sign-out hides the log', async () => {
    await saveCatch();
    await runAndSettle(getAccount().retrySync);
    await runAndSettle(getAccount().signOut);
    expect(screen.getByText('Your log is only on this phone')).toBeOnTheScreen();
    await openTab('Fish');
    expect(screen.getByText('No catches yet – tap Log Catch.')).toBeOnTheScreen();
  });

  test('sign-out ends the course to one of the account’s marks', async () => {
    const { course } = application.stores;
    await runAndSettle(() =>
      course.getState().startCourse({ lat: -27.3, lon: 153.3, name: 'Reef' }),
    );
    await runAndSettle(getAccount().signOut);
    expect(course.getState().course).toBeNull();
  });

  test('deleting the account asks first, then signs out', async () => {
    await tap(/^Account/);
    await tap('Delete Account');
    await tap('Delete Everything');
    expect(await screen.findByText('Your log is only on this phone')).toBeOnTheScreen();
  });

  test('a recreated account asks about the earlier log', async () => {
    await expireSession();
    await saveCatch();
    replies['post /auth/verify'].data.userId = 'second';
    await tap('Sign In Again');
    await tap('Email Me a Code');
    await typeText('6-digit code', CODE);
    expect(screen.getByText(/This phone holds 1 catch from an earlier account/)).toBeOnTheScreen();
  });
});
