import { createApiClient } from './api/client';
import { CACHE_MIGRATIONS } from './database/cacheMigrations';
import { openDatabase } from './database/openDatabase';
import { createReferenceStore } from './reference/referenceStore';

/** Opens the services that do not depend on the account. */
export async function openDeviceServices(platform) {
  const api = createApiClient(platform);
  const cacheDatabase = await openDatabase(platform.sqlite, 'cache.db', CACHE_MIGRATIONS);
  const reference = createReferenceStore({ database: cacheDatabase, api });

  return { api, cacheDatabase, reference };
}
