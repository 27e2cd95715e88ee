import { createCatch } from '../support/createCatch';
import { test } from '../support/preview';
import { fetchCode, requestCode, signIn } from '../support/previewAccount';

const createEmail = () => `sample.angler.${Date.now() % 10_000}@example.com`;

function saveCatches(page, count) {
  return page.evaluate(
    (catches) =>
      window.preview.services.records.write((writer) => writer.saveMany('catch', catches)),
    Array(count).fill(createCatch()),
  );
}

function refuseSync(page, status, code) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return page.route(/\/sync(\?|$)/, (route) => route.fulfill({ status, headers, json: { code } }));
}

test('signing in', async ({ phone }) => {
  const email = createEmail();
  await phone.launch();
  await phone.openTab('More');
  await phone.capture('account-signed-out');
  await phone.tap('Sign In');
  await phone.capture('account-email');
  await phone.tap('Email Me a Code');
  await phone.capture('account-email-invalid');
  await phone.tap('Close');
  await requestCode(phone, email);
  await phone.typeText('6-digit code', '4821');
  await phone.capture('account-code');
  await phone.typeText('6-digit code', (await fetchCode(email)) === '000000' ? '111111' : '000000');
  await phone.getText('That code isn’t right').waitFor();
  await phone.capture('account-code-wrong');
});

test('backup states', async ({ phone, page }) => {
  await phone.launch();
  await phone.loadSampleData();
  await signIn(phone, createEmail());
  await phone.capture('account-more-synced');

  await page.evaluate(() => {
    const progress = { stage: 'pull', completedCount: 1500, totalCount: 2340 };
    window.preview.stores.account.setState({ syncStatus: { phase: 'syncing', progress } });
  });
  await phone.capture('account-more-progress');

  await phone.simulate({ isOnline: false });
  await saveCatches(page, 3);
  await phone.getText('3 catches waiting for signal').waitFor();
  await phone.capture('account-more-offline');
  await phone.tap(/^Account/);
  await phone.tap('Sign Out');
  await phone.capture('account-sign-out');
  await phone.tap('Stay Signed In');

  await refuseSync(page, 503, 'storage_unavailable');
  await phone.simulate({ isOnline: true });
  await phone.getText('not backed up yet').waitFor();
  await phone.capture('account-failed');

  await page.unrouteAll();
  await phone.getText('Everything is backed up').waitFor({ timeout: 120_000 });
  await phone.capture('account');
  await phone.tap('Delete Account');
  await phone.capture('account-delete');
  await phone.tap('Cancel');

  await page.evaluate(async () => {
    const { database, records } = window.preview.services;
    const reason = 'Your backup storage is full. Deleted photos free their space after 30 days.';
    await database.run("UPDATE catches SET syncState = 'error', syncError = ? WHERE rowid = 1", [
      reason,
    ]);
    records.notifyChange({ origin: 'remote' });
  });
  await phone.capture('account-rejected');
});

test('an account that was deleted elsewhere', async ({ phone, page }) => {
  const email = createEmail();
  await phone.launch();
  await phone.loadSampleData();
  await signIn(phone, email);
  await page.evaluate(() => {
    const headers = { Authorization: `Bearer ${JSON.parse(localStorage.accounts).token}` };
    return window.preview.services.api.delete('/account', { headers }).then(() => {});
  });
  await phone.getText('Sign in again to keep backing up').waitFor();
  await phone.capture('account-more-expired');
  await phone.openTab('Fish');
  await phone.capture('account-fish-expired');
  await phone.tap('Sign In Again');
  await phone.capture('account-email-again');
  await phone.tap('Email Me a Code');
  await phone.getText('Check your email').waitFor();
  await phone.typeText('6-digit code', await fetchCode(email));
  await phone.getText('Keep your old log?').waitFor();
  await phone.capture('account-earlier-log');
  await phone.tap('Erase Old Log');
  await phone.capture('account-earlier-log-erase');
});
