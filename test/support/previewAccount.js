import ports from '../../dev/ports';

/** Returns the latest code that the preview's mail sink received for `email`. */
export async function fetchCode(email) {
  const response = await fetch(`http://127.0.0.1:${ports.inbox}`);
  return (await response.json())[email];
}

/** Opens More and asks for a code, ending on the screen that takes it. */
export async function requestCode(phone, email) {
  await phone.openTab('More');
  await phone.tap('Sign In');
  await phone.typeText('Email', email);
  await phone.tap('Email Me a Code');
  await phone.getText('Check your email').waitFor();
}

/** Signs in through the screens, and waits for the first sync. */
export async function signIn(phone, email) {
  await requestCode(phone, email);
  await phone.typeText('6-digit code', await fetchCode(email));
  await phone.getText('Everything is backed up').waitFor();
}
