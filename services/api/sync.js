import { createAuthorizationHeaders } from './auth';
import { assertExpectedReply, assertReplyField } from './errors';

/** @typedef {import('./schema').components['schemas']} Schemas */

// Long enough for a full page or a photo on a weak mobile connection.
const TRANSFER_TIMEOUT_MS = 120_000;

// An error reply to a download arrives as bytes too, and callers need its `code`.
function parseJsonBytes(data, headers) {
  const isJson = headers['content-type']?.startsWith('application/json');
  return isJson ? JSON.parse(new TextDecoder().decode(new Uint8Array(data))) : data;
}

/** The sync and photo routes for one login. Aborting `signal` cancels every request. */
export function createSyncApi(api, getToken, signal) {
  const sendRequest = ({ headers, ...config }) =>
    api.request({
      ...config,
      headers: { ...headers, ...createAuthorizationHeaders(getToken()) },
      timeout: TRANSFER_TIMEOUT_MS,
      signal,
    });

  async function sendSyncRequest(config) {
    const response = await sendRequest({ url: '/sync', ...config });
    assertReplyField(response, 'epoch');
    return response.data;
  }

  return {
    /** @returns {Promise<Schemas['PullReply']>} */
    pullRecords: (since) => sendSyncRequest({ params: { since } }),

    /**
     * @param {string} recordsJson A `Schemas['RecordTable']` for each type, serialised while the
     *   previous request was in flight.
     * @returns {Promise<Schemas['PushReply']>}
     */
    pushRecords: (since, recordsJson) =>
      sendSyncRequest({
        method: 'post',
        data: `{"since":${JSON.stringify(since)},"records":${recordsJson}}`,
        headers: { 'Content-Type': 'application/json' },
        // The default transform would parse the text again.
        transformRequest: [],
      }),

    /** @param {object} file The result of `platform.files.createFormFile`. */
    async uploadPhoto(id, file) {
      const data = new FormData();
      data.append('id', id);
      data.append('file', file);
      const headers = { 'Content-Type': 'multipart/form-data' };
      const response = await sendRequest({ method: 'post', url: '/photos', data, headers });
      assertReplyField(response, 'url');
    },

    /** @returns {Promise<Uint8Array>} */
    async downloadPhoto(id) {
      const response = await sendRequest({
        url: `/photos/${id}`,
        responseType: 'arraybuffer',
        transformResponse: parseJsonBytes,
      });
      assertExpectedReply(response, response.headers['content-type']?.startsWith('image/'));
      return new Uint8Array(response.data);
    },
  };
}
