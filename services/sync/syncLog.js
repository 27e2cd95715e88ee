import { syncPhotos } from './photoSync';
import { deletePurgedPhotoFiles } from './purge';
import { syncRecords } from './recordSync';

/** Runs one complete sync of `log`: its records, then its photo files. Rejects on any failure. */
export async function syncLog({
  platform,
  log,
  syncApi,
  pageSize,
  onProgress = () => {},
  onTokenRenewed = () => {},
  shouldYield = () => false,
}) {
  const { files, system } = platform;
  const { appVersion } = system;
  await syncRecords({ log, syncApi, appVersion, pageSize, onProgress, onTokenRenewed });
  await deletePurgedPhotoFiles(log.database, files);
  await syncPhotos({ log, syncApi, files, onProgress, shouldYield });
}
