import { getAdapter } from 'axios';

import { createMemoryApi } from '../../dev/memoryServer/createMemoryApi';

/** The in-memory API behind an axios adapter, with no socket. Takes the options of `createMemoryApi`. */
export function createInProcessServer(options) {
  const codesByEmail = new Map();
  const api = createMemoryApi({
    onCode: (email, code) => codesByEmail.set(email, code),
    ...options,
  });
  const env = { fetch: api.fetch, Request, Response };
  const fetchAdapter = getAdapter('fetch', { env });
  return {
    ...api,
    serverUrl: 'http://127.0.0.1',
    sendRequest: (config) => fetchAdapter({ ...config, env }),
    getCode: (email) => codesByEmail.get(email),
  };
}
