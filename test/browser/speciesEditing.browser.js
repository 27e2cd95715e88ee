import ports from '../../dev/ports';
import { expect, test } from '../support/preview';

const BACK_OFFICE_URL = `http://127.0.0.1:${ports.api}/admin`;
const INBOX_URL = `http://127.0.0.1:${ports.inbox}`;
const MAINTAINER_EMAIL = 'maintainer@example.com';

async function signIn(backOffice) {
  const getCode = async () =>
    (await (await backOffice.request.get(INBOX_URL)).json())[MAINTAINER_EMAIL];
  const previousCode = await getCode();
  await backOffice.goto(BACK_OFFICE_URL);
  await backOffice.getByLabel('Email').fill(MAINTAINER_EMAIL);
  await backOffice.getByRole('button', { name: 'Email me a code' }).click();
  await expect.poll(getCode).not.toBe(previousCode);
  await backOffice.getByLabel('Code').fill(await getCode());
  await backOffice.getByRole('button', { name: 'Sign in' }).click();
  await backOffice.waitForURL((url) => !url.pathname.endsWith('/login'));
}

async function appendToIdNotes(backOffice, speciesId, text) {
  await backOffice.goto(`${BACK_OFFICE_URL}/species/edit/${speciesId}`);
  const notesField = backOffice.getByLabel('ID notes');
  await notesField.fill(`${await notesField.inputValue()} ${text}`);
  await backOffice.getByRole('button', { name: 'Save', exact: true }).click();
  await backOffice.waitForURL(/species\/list/);
}

test('a maintainer’s edit reaches the app and is kept for use offline', async ({
  phone,
  context,
}) => {
  const addedText = `Edited at ${new Date().toISOString()}.`;
  const backOffice = await context.newPage();
  await signIn(backOffice);
  await appendToIdNotes(backOffice, 'mud-crab', addedText);
  await backOffice.close();

  const openMudCrab = async () => {
    await phone.tap('Species');
    await phone.typeText('Search species', 'muddie');
    await phone.tap(/^Mud crab/);
  };
  await phone.launch();
  await openMudCrab();
  await expect(phone.getText(addedText)).toBeVisible();

  await phone.launch({ isOnline: false });
  await openMudCrab();
  await expect(phone.getText(addedText)).toBeVisible();
  await expect(phone.getText('Females: no take in Queensland')).toBeVisible();
});
