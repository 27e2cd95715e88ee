import { createApiClient } from './api/client';
import { createConditionsService } from './conditions/conditionsService';
import { createTideService } from './conditions/tideService';
import { openCacheDatabase } from './database/openCacheDatabase';
import { createReferenceStore } from './reference/referenceStore';
import { createZoneService } from './zones/zoneService';

/** Opens the services that do not depend on the account. */
export async function openDeviceServices(platform) {
  const api = createApiClient(platform);
  const cacheDatabase = await openCacheDatabase(platform.sqlite);
  const reference = createReferenceStore({ database: cacheDatabase, api });
  const tides = createTideService({ database: cacheDatabase, reference });
  const conditions = createConditionsService({ database: cacheDatabase, api, tides });
  const zones = createZoneService({ reference });

  return { api, cacheDatabase, reference, zones, tides, conditions };
}
