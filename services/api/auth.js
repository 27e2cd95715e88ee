import { assertExpectedReply, assertReplyField } from './errors';

/** @typedef {import('./schema').components['schemas']} Schemas */

const NO_CONTENT = 204;

/** Returns the request headers that authenticate with `token`. */
export function createAuthorizationHeaders(token) {
  return { Authorization: `Bearer ${token}` };
}

export async function requestCode(api, email) {
  const response = await api.post('/auth/request-code', { email });
  assertExpectedReply(response, response.status === NO_CONTENT);
}

/** @returns {Promise<Schemas['SignIn']>} */
export async function verifyCode(api, email, code) {
  const response = await api.post('/auth/verify', { email, code });
  assertReplyField(response, 'token');
  return response.data;
}

/** @param {Schemas['Preferences']} preferences */
export async function savePreferences(api, token, preferences) {
  const headers = createAuthorizationHeaders(token);
  const response = await api.put('/account/preferences', preferences, { headers });
  assertExpectedReply(response, response.status === NO_CONTENT);
}

export async function revokeToken(api, token) {
  await api.post('/auth/sign-out', {}, { headers: createAuthorizationHeaders(token) });
}

export async function deleteAccount(api, token) {
  const response = await api.delete('/account', { headers: createAuthorizationHeaders(token) });
  assertExpectedReply(response, response.status === NO_CONTENT);
}
