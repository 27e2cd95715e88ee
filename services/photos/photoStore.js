const MAX_EDGE_PIXELS = 2048;

/**
 * A photo in a form or on a screen.
 * @typedef {{ id: string, localUri: string | null, width: number, height: number }} Photo
 *   `localUri` is relative to the documents directory, and null until the file is on this phone.
 */

/** Returns a SELECT column, `photoUri`, with the first photo of the row that `ownerIdSql` names. */
export function createPhotoUriColumn(ownerIdSql) {
  return `(SELECT localUri FROM photos WHERE ownerId = ${ownerIdSql} AND deleted = 0
    ORDER BY sortOrder LIMIT 1) AS photoUri`;
}

/** Keeps the photo files of one log in `photoDirectory`, and their records. */
export function createPhotoStore({ platform, records, photoDirectory }) {
  const getLocalUri = (id) => `${photoDirectory}/${id}.jpg`;

  return {
    getLocalUri,

    /**
     * Resizes a picked image and moves it into the photo directory. Re-encoding drops its EXIF.
     * @returns {Promise<Photo>} A photo with no record yet; `saveForOwner` attaches it.
     */
    async importImage(sourceUri) {
      const { uri, width, height } = await platform.images.encodeJpeg(sourceUri, MAX_EDGE_PIXELS);
      const id = platform.createId();
      await platform.files.moveIntoDocuments(uri, getLocalUri(id));
      return { id, localUri: getLocalUri(id), width, height };
    },

    /** Deletes the files of those of `photos` that were imported but never attached. */
    async discardUnsaved(photos) {
      for (const { id, localUri } of photos) {
        const rows = await records.select('photo', 'SELECT id FROM photos WHERE id = ?', [id]);
        if (rows.length === 0) await platform.files.remove(localUri);
      }
    },

    /**
     * Clears the `localUri` of photos whose files are gone, so that sync downloads them. Android's
     * cloud backup restores a log with none of its files, so the first photo tells whether to look.
     */
    async detachMissingFiles() {
      const sql = 'SELECT id, localUri FROM photos WHERE localUri IS NOT NULL';
      const [firstPhoto] = await records.select('photo', `${sql} LIMIT 1`);
      if (!firstPhoto || (await platform.files.exists(firstPhoto.localUri))) return;
      await records.write(async ({ transaction }) => {
        for (const { id, localUri } of await transaction.getAll(sql)) {
          if (await platform.files.exists(localUri)) continue;
          await transaction.run('UPDATE photos SET localUri = NULL WHERE id = ?', [id]);
        }
      });
    },

    /** @returns {Promise<Photo[]>} */
    getForOwner: (ownerId) =>
      records.select(
        'photo',
        `SELECT id, localUri, width, height FROM photos WHERE ownerId = ? AND deleted = 0
         ORDER BY sortOrder, createdAt`,
        [ownerId],
      ),

    /**
     * Applies a form's photo edits: attaches what it added to `initialPhotos` and deletes what it
     * removed. A photo that another phone added while the form was open stays.
     */
    async saveForOwner(writer, ownerId, photos, initialPhotos = []) {
      const isIn = (list, photo) => list.some(({ id }) => id === photo.id);
      const removedIds = initialPhotos.filter((photo) => !isIn(photos, photo)).map(({ id }) => id);
      await writer.removeMany('photo', removedIds);
      for (const [sortOrder, photo] of photos.entries()) {
        if (isIn(initialPhotos, photo)) continue;
        const { id, width, height, localUri } = photo;
        await writer.save('photo', { id, ownerId, width, height, sortOrder });
        await writer.transaction.run('UPDATE photos SET localUri = ? WHERE id = ?', [localUri, id]);
      }
    },
  };
}
