import ports from '../../dev/ports';

const MAINTAINER_EMAIL = 'maintainer@example.com';

export const BACK_OFFICE_URL = `http://127.0.0.1:${ports.api}/admin/`;

/** Signs `page` in to the development server's back office, with the code from the mail sink. */
export async function signInToBackOffice(page) {
  await page.goto(BACK_OFFICE_URL);
  await page.getByLabel('Email').fill(MAINTAINER_EMAIL);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('Code').waitFor();
  const inbox = await page.request.get(`http://127.0.0.1:${ports.inbox}`);
  await page.getByLabel('Code').fill((await inbox.json())[MAINTAINER_EMAIL]);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('heading', { name: 'Reference data' }).waitFor();
}

/** Opens the edit form of the one record that matches `searchText` in the list `identity`. */
export async function openRecordForm(page, identity, searchText) {
  await page.goto(`${BACK_OFFICE_URL}${identity}/list?search=${encodeURIComponent(searchText)}`);
  await page.locator(`a[href*="/${identity}/edit/"]`).first().click();
  await page.getByRole('heading', { name: /^Edit/ }).waitFor();
}
