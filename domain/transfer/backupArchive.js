import { InvalidFileError } from './errors';
import { loadZipLibrary } from './libraries';
import { openZip, ZipError } from './zipReader';

// docs/formats.md describes the layout.
const FORMAT_NAME = 'tidemark-backup';
const FORMAT_VERSION = 1;
const MANIFEST_PATH = 'manifest.json';
const MAX_ENTRY_SIZE = 32 * 1024 * 1024;

const MESSAGES = {
  'not-zip': 'This is not a Tidemark backup. Choose the .zip file that Back Up Now made.',
  truncated:
    'This backup is cut off before its end. Copy it to this phone again, then choose the new copy.',
  corrupt: 'This backup is damaged. Copy it to this phone again, or make a new backup.',
  newer: 'This backup was made by a newer version of Tidemark. Update the app, then restore it.',
};

function getPhotoPath(photoId) {
  return `photos/${photoId}.jpg`;
}

/**
 * Creates a writer that passes the archive's bytes to `writeBytes` as entries are added, so that
 * only one entry is in memory at a time.
 */
export function createBackupWriter(writeBytes) {
  const { strToU8, Zip, ZipPassThrough } = loadZipLibrary();
  const pages = [];
  const photoIds = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    writeBytes(bytes);
  });

  function addEntry(entry, bytes) {
    zip.add(entry);
    entry.push(bytes, true);
  }

  // A ZipDeflate would keep its compressor's buffers until the archive ends.
  function addJson(path, value) {
    addEntry(new ZipPassThrough(path), strToU8(JSON.stringify(value)));
  }

  return {
    addRecords(type, records) {
      const path = `records/${type}-${pages.length + 1}.json`;
      addJson(path, records);
      pages.push({ type, path, recordCount: records.length });
    },
    addPhoto(photoId, bytes) {
      addEntry(new ZipPassThrough(getPhotoPath(photoId)), bytes);
      photoIds.push(photoId);
    },
    end(createdAt) {
      const manifest = { format: FORMAT_NAME, version: FORMAT_VERSION, createdAt, pages, photoIds };
      addJson(MANIFEST_PATH, manifest);
      zip.end();
    },
  };
}

function translateErrors(operation) {
  try {
    return operation();
  } catch (error) {
    if (error instanceof ZipError) throw new InvalidFileError(MESSAGES[error.code]);
    if (error instanceof SyntaxError) throw new InvalidFileError(MESSAGES.corrupt);
    throw error;
  }
}

function validateManifest(manifest) {
  if (manifest?.format !== FORMAT_NAME) throw new InvalidFileError(MESSAGES['not-zip']);
  if (manifest.version > FORMAT_VERSION) throw new InvalidFileError(MESSAGES.newer);
  const isValid =
    Array.isArray(manifest.pages) &&
    manifest.pages.every((page) => typeof page?.path === 'string') &&
    Array.isArray(manifest.photoIds) &&
    !Number.isNaN(Date.parse(manifest.createdAt));
  if (!isValid) throw new InvalidFileError(MESSAGES.corrupt);
}

/**
 * Opens a backup for reading, one entry at a time. It and its methods throw InvalidFileError.
 * @param {import('./zipReader').ByteSource} source
 */
export function openBackup(source) {
  const { strFromU8 } = loadZipLibrary();
  const zip = translateErrors(() => openZip(source, MAX_ENTRY_SIZE));
  const readJson = (path) => translateErrors(() => JSON.parse(strFromU8(zip.read(path))));
  const manifest = zip.has(MANIFEST_PATH) ? readJson(MANIFEST_PATH) : null;
  validateManifest(manifest);

  return {
    manifest,
    readRecords(page) {
      const records = readJson(page.path);
      if (!Array.isArray(records) || records.length !== page.recordCount) {
        throw new InvalidFileError(MESSAGES.corrupt);
      }
      return records;
    },
    readPhoto: (photoId) => translateErrors(() => zip.read(getPhotoPath(photoId))),
  };
}
