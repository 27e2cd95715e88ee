/**
 * A photo's `uploadState` says whether the server has its file, whichever phone took it, and its
 * `localUri` says whether this phone has.
 */
import { getErrorCode } from '../api/errors';
import { IS_IN_ID_LIST } from '../database/sql';
import { describeRejection } from './rejections';

const REFUSAL_STATUSES = [413, 415, 422];

export const NEEDS_UPLOAD = "deleted = 0 AND uploadState = 'pending' AND localUri IS NOT NULL";
export const NEEDS_DOWNLOAD = "deleted = 0 AND uploadState = 'uploaded' AND localUri IS NULL";

/** Sets `uploadState` from the server's complete list of live photos whose file it lacks. */
export async function applyMissingPhotoIds(transaction, missingPhotoIds) {
  const parameters = [JSON.stringify(missingPhotoIds)];
  await transaction.run(
    `UPDATE photos SET uploadState = 'pending' WHERE ${IS_IN_ID_LIST} AND uploadState = 'uploaded'`,
    parameters,
  );
  await transaction.run(
    `UPDATE photos SET uploadState = 'uploaded', syncError = NULL
     WHERE deleted = 0 AND uploadState IN ('pending', 'failed') AND syncState = 'synced'
       AND NOT ${IS_IN_ID_LIST}`,
    parameters,
  );
}

/**
 * Uploads the files that the server lacks and downloads those that this phone lacks.
 * Each direction stops after the current file once `shouldYield()` is true, so records never wait long.
 */
export async function syncPhotos({ log, syncApi, files, onProgress, shouldYield }) {
  const { database, photos } = log;
  const updatePhoto = (id, assignments, parameters = []) =>
    database.run(`UPDATE photos SET ${assignments} WHERE id = ?`, [...parameters, id]);

  async function uploadPhoto({ id, localUri }) {
    if (!(await files.exists(localUri))) {
      await updatePhoto(id, 'localUri = NULL');
      return;
    }
    try {
      await syncApi.uploadPhoto(id, await files.createFormFile(localUri));
      await updatePhoto(id, "uploadState = 'uploaded'");
    } catch (error) {
      if (!REFUSAL_STATUSES.includes(error.response?.status)) throw error;
      // A proxy in front of the server refuses a large body with its own page.
      const refusal = getErrorCode(error) ? error.response.data : { code: 'body_too_large' };
      await updatePhoto(id, "uploadState = 'failed', syncError = ?", [describeRejection(refusal)]);
    }
  }

  async function downloadPhoto({ id }) {
    const localUri = photos.getLocalUri(id);
    await files.writeBytes(localUri, await syncApi.downloadPhoto(id));
    await updatePhoto(id, 'localUri = ?', [localUri]);
  }

  async function transferPhotos(stage, condition, transferPhoto) {
    const rows = await database.getAll(
      `SELECT id, localUri FROM photos WHERE ${condition} AND syncState = 'synced'
       ORDER BY createdAt DESC`,
    );
    for (const [index, row] of rows.entries()) {
      try {
        await transferPhoto(row);
      } catch (error) {
        // The server purged the photo or was restored since the pull; the next pull settles it.
        if (getErrorCode(error) !== 'photo_not_found') throw error;
      }
      onProgress({ stage, completedCount: index + 1, totalCount: rows.length });
      if (shouldYield()) return;
    }
  }

  await transferPhotos('upload', NEEDS_UPLOAD, uploadPhoto);
  await transferPhotos('download', NEEDS_DOWNLOAD, downloadPhoto);
}
