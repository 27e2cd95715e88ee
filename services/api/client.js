import { create } from 'axios';

const TIMEOUT_MS = 30_000;

/** Creates the app's one axios instance. `httpAdapter` is undefined on a phone. */
export function createApiClient({ serverUrl, httpAdapter }) {
  return create({ baseURL: serverUrl, adapter: httpAdapter, timeout: TIMEOUT_MS });
}
