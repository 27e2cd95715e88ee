import { setTimeout as sleep } from 'node:timers/promises';

import { getAdapter } from 'axios';
import sharp from 'sharp';

import { requestCode, revokeToken, verifyCode } from '../../services/api/auth';
import { createApiClient } from '../../services/api/client';
import { createSyncApi } from '../../services/api/sync';
import { openLogServices } from '../../services/openLogServices';
import { syncLog } from '../../services/sync/syncLog';
import { createServicePlatform } from '../../test/fakes/createServicePlatform';
import { loadSampleData } from '../samples/loadSampleData';

export const SAMPLE_EMAIL = 'sample@example.com';

const PHOTO_COUNT = 6;
const PHOTO_SIZE = { width: 1200, height: 900 };
const SEA_COLOR = '#2A7FA8';
const DRAWING_DIRECTORY = 'server/tidemark/reference/seed/images/species';

async function waitForServer(api) {
  while (!(await api.get('/health').catch(() => null))) await sleep(500);
}

/** Gives the latest catches their species' drawing as a photo. */
async function addSamplePhotos({ catches, photos }, { createId, files }) {
  const { items } = await catches.search({ order: 'recent' }, 0, PHOTO_COUNT);
  for (const { id, speciesId } of items) {
    const bytes = await sharp(`${DRAWING_DIRECTORY}/${speciesId}.webp`)
      .resize({ ...PHOTO_SIZE, fit: 'contain', background: SEA_COLOR })
      .flatten({ background: SEA_COLOR })
      .jpeg()
      .toBuffer();
    const photoId = createId();
    const photo = { id: photoId, localUri: photos.getLocalUri(photoId), ...PHOTO_SIZE };
    await files.writeBytes(photo.localUri, bytes);
    await catches.save({ id }, [photo]);
  }
}

/** Signs a simulated phone in as SAMPLE_EMAIL and, if the account is empty, syncs samples to it. */
export async function fillSampleAccount(serverUrl, getCode) {
  const platform = createServicePlatform({ serverUrl, sendRequest: getAdapter('http') });
  const api = createApiClient(platform);
  await waitForServer(api);
  await requestCode(api, SAMPLE_EMAIL);
  const { token } = await verifyCode(api, SAMPLE_EMAIL, getCode(SAMPLE_EMAIL));
  const syncApi = createSyncApi(api, () => token);

  if (Object.keys((await syncApi.pullRecords()).records).length === 0) {
    const log = await openLogServices(platform);
    await loadSampleData(log);
    await addSamplePhotos(log, platform);
    await syncLog({ platform, log, syncApi });
  }
  await revokeToken(api, token);
}
