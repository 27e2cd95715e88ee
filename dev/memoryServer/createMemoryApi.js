import { setTimeout as sleep } from 'node:timers/promises';

import { isForRegion } from '../../services/reference/referenceStore';
import { REFERENCE_TYPES } from '../../services/reference/referenceTypes';
import { ApiError } from './ApiError';
import { createAuth } from './auth';
import { loadPhoto, pullRecords, purgeRecords, pushRecords, storePhoto } from './sync';

const createEmptyResponse = () => new Response(null, { status: 204 });

function getReferenceRecords(type, region) {
  if (!Object.hasOwn(REFERENCE_TYPES, type)) throw new ApiError(404, 'not_found', 'Unknown type.');
  const records = (REFERENCE_TYPES[type].loadBundled?.() ?? []).filter((record) =>
    isForRegion(record, region),
  );
  return { records, nextCursor: null };
}

/**
 * The API in memory, as a function from a fetch `Request` to a `Response`.
 * @param {(email: string, code: string) => void} options.onCode Stands in for the mail server.
 * @param {number} [options.pageSize] Records per pulled page.
 */
export function createMemoryApi({ onCode, getTime = Date.now, pageSize }) {
  const auth = createAuth({ getTime, onCode });
  const switches = { delayMs: 0, isOffline: false, isUnauthorized: false };
  const changeListeners = new Set();

  const findUser = (token) => (switches.isUnauthorized ? undefined : auth.findUser(token));

  function createSyncResponse({ epoch }, fields) {
    return Response.json({ epoch, serverTime: new Date(getTime()).toISOString(), ...fields });
  }

  async function routeAuthenticatedRequest(request, route, { pathname, searchParams }) {
    const token = request.headers.get('Authorization')?.replace('Bearer ', '');
    const user = findUser(token);
    if (!user) throw new ApiError(401, 'invalid_token', 'The bearer token is invalid.');

    if (route === 'GET /sync') {
      return createSyncResponse(user, pullRecords(user, searchParams.get('since'), pageSize));
    }
    if (route.startsWith('GET /photos/')) return loadPhoto(user, pathname.split('/')[2]);

    let response = createEmptyResponse();
    if (route === 'POST /sync') {
      response = createSyncResponse(user, pushRecords(user, await request.json()));
    } else if (route === 'POST /photos') {
      const form = await request.formData();
      const bytes = new Uint8Array(await form.get('file').arrayBuffer());
      response = Response.json(storePhoto(user, form.get('id'), bytes));
    } else if (route === 'POST /auth/sign-out') auth.signOut(token);
    else if (route === 'PUT /account/preferences') user.preferences = await request.json();
    else if (route === 'DELETE /account') auth.deleteAccount(token);
    else throw new ApiError(404, 'not_found', `There is no route ${route}.`);
    changeListeners.forEach((listener) => listener(user, token));
    return response;
  }

  async function routeRequest(request) {
    const url = new URL(request.url);
    const route = `${request.method} ${url.pathname}`;
    if (route === 'GET /health') return Response.json({ status: 'ok' });
    if (route === 'GET /conditions') throw new ApiError(503, 'unavailable', 'There is no weather.');
    if (route.startsWith('GET /reference/')) {
      const type = url.pathname.split('/')[2];
      return Response.json(getReferenceRecords(type, url.searchParams.get('region')));
    }
    if (route === 'POST /auth/verify') return Response.json(auth.verifyCode(await request.json()));
    if (route === 'POST /auth/request-code') {
      auth.requestCode(await request.json());
      return createEmptyResponse();
    }
    return routeAuthenticatedRequest(request, route, url);
  }

  return {
    /** Set `delayMs`, `isOffline` or `isUnauthorized` at any time. */
    switches,
    /** Each is called with the user and the token of every successful write. */
    changeListeners,
    findUser,
    createBackup: auth.createBackup,
    restoreBackup: auth.restoreBackup,
    purgeDeletedRecords: () => auth.listUsers().forEach(purgeRecords),

    /** Rejects, as `fetch` does, while `switches.isOffline` is set. */
    async fetch(request) {
      if (switches.delayMs > 0) await sleep(switches.delayMs);
      if (switches.isOffline) throw new TypeError('Failed to fetch');
      try {
        return await routeRequest(request);
      } catch (error) {
        if (error instanceof ApiError) return error.toResponse();
        throw error;
      }
    },
  };
}
