import { loadZipLibrary } from './libraries';

/*
 * Reads a ZIP archive by random access, through its central directory (PKWARE APPNOTE 4.3).
 * fflate's streaming `Unzip` is unsuitable: it ends a streamed entry at the first four bytes that
 * equal a ZIP signature, which occur by chance about once in 1.4 GB of JPEG data, and it verifies
 * no checksum.
 */

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_END_RECORD_SIZE = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_SIZE = 0xffff;
const STORED_METHOD = 0;

/** @typedef {{ size: number, read(offset: number, length: number): Uint8Array }} ByteSource */

/** `code` is 'not-zip', 'truncated' or 'corrupt'. */
export class ZipError extends Error {
  name = 'ZipError';

  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

function readView(source, offset, length) {
  if (offset < 0 || offset + length > source.size) {
    throw new ZipError('corrupt', `Range ${offset}+${length} exceeds archive size ${source.size}`);
  }
  const bytes = source.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function getBytes(view, offset = 0, length = view.byteLength) {
  return new Uint8Array(view.buffer, view.byteOffset + offset, length);
}

function getUint64(view, offset) {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function locateDirectory(source) {
  const tailSize = Math.min(source.size, ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_SIZE);
  const tail = readView(source, source.size - tailSize, tailSize);
  let endOffset = tailSize - END_RECORD.size;
  while (endOffset >= 0 && tail.getUint32(endOffset, true) !== END_RECORD.signature) endOffset -= 1;
  if (endOffset < 0) throw new ZipError('truncated', 'No end of central directory record');

  const locatorOffset = endOffset - ZIP64_LOCATOR.size;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR.signature) {
    const record = readView(source, getUint64(tail, locatorOffset + 8), ZIP64_END_RECORD_SIZE);
    return { size: getUint64(record, 40), offset: getUint64(record, 48) };
  }
  return {
    size: tail.getUint32(endOffset + 12, true),
    offset: tail.getUint32(endOffset + 16, true),
  };
}

function applyZip64Field(entry, directory, extraStart, extraEnd) {
  let offset = extraStart;
  while (offset < extraEnd && directory.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + directory.getUint16(offset + 2, true);
  }
  if (offset >= extraEnd) return;
  offset += 4;
  for (const field of ['size', 'compressedSize', 'headerOffset']) {
    if (entry[field] !== ZIP64_PLACEHOLDER) continue;
    entry[field] = getUint64(directory, offset);
    offset += 8;
  }
}

function parseDirectory(directory) {
  const entries = new Map();
  let offset = 0;
  while (offset < directory.byteLength) {
    if (directory.getUint32(offset, true) !== DIRECTORY_HEADER.signature) {
      throw new ZipError('corrupt', `No central directory header at offset ${offset}`);
    }
    const nameStart = offset + DIRECTORY_HEADER.size;
    const nameLength = directory.getUint16(offset + 28, true);
    const extraEnd = nameStart + nameLength + directory.getUint16(offset + 30, true);
    const entry = {
      name: loadZipLibrary().strFromU8(getBytes(directory, nameStart, nameLength)),
      method: directory.getUint16(offset + 10, true),
      crc: directory.getInt32(offset + 16, true),
      compressedSize: directory.getUint32(offset + 20, true),
      size: directory.getUint32(offset + 24, true),
      headerOffset: directory.getUint32(offset + 42, true),
    };
    applyZip64Field(entry, directory, nameStart + nameLength, extraEnd);
    entries.set(entry.name, entry);
    offset = extraEnd + directory.getUint16(offset + 32, true);
  }
  return entries;
}

// fflate exposes its CRC-32 only as a property of an archive entry.
function calculateCrc(bytes) {
  const { ZipPassThrough } = loadZipLibrary();
  const entry = new ZipPassThrough('');
  entry.ondata = () => {};
  entry.push(bytes, true);
  return entry.crc;
}

function readEntry(source, entry) {
  const header = readView(source, entry.headerOffset, LOCAL_HEADER.size);
  const headerSize = LOCAL_HEADER.size + header.getUint16(26, true) + header.getUint16(28, true);
  const stored = getBytes(readView(source, entry.headerOffset + headerSize, entry.compressedSize));
  let bytes = stored;
  if (entry.method !== STORED_METHOD) {
    try {
      bytes = loadZipLibrary().inflateSync(stored, { out: new Uint8Array(entry.size) });
    } catch (error) {
      throw new ZipError('corrupt', `Entry ${entry.name} does not inflate: ${error.message}`);
    }
  }
  if (calculateCrc(bytes) !== entry.crc) {
    throw new ZipError('corrupt', `Entry ${entry.name} fails its CRC-32 check`);
  }
  return bytes;
}

/**
 * Reads the directory of the archive in `source`. It and `read` throw ZipError.
 * @param {ByteSource} source
 * @param {number} maxEntrySize The largest entry, in bytes, that `read` loads into memory.
 * @returns {{ has(name: string): boolean, read(name: string): Uint8Array }}
 */
export function openZip(source, maxEntrySize) {
  if (source.size < 4 || readView(source, 0, 4).getUint32(0, true) !== LOCAL_HEADER.signature) {
    throw new ZipError('not-zip', 'No local file header at offset 0');
  }
  const { offset, size } = locateDirectory(source);
  const directory = readView(source, offset, size);
  let entries;
  try {
    entries = parseDirectory(directory);
  } catch (error) {
    throw new ZipError('corrupt', `Central directory is malformed: ${error.message}`);
  }

  return {
    has: (name) => entries.has(name),
    read(name) {
      const entry = entries.get(name);
      if (!entry) throw new ZipError('corrupt', `Entry ${name} is missing`);
      if (Math.max(entry.size, entry.compressedSize) > maxEntrySize) {
        throw new ZipError('corrupt', `Entry ${name} exceeds maxEntrySize ${maxEntrySize}`);
      }
      return readEntry(source, entry);
    },
  };
}
