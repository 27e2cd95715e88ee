import { getFieldNames, RECORD_TYPES, validateRecord } from '../../domain/recordTypes';
import { createTombstone, isTombstone } from '../../services/sync/mergeRecords';
import { ApiError } from './ApiError';

const MAX_PAGE_RECORDS = 500;
const IMAGE_SIGNATURES = {
  'image/jpeg': /^\xff\xd8\xff/,
  'image/png': /^\x89PNG/,
  'image/webp': /^RIFF.{4}WEBP/s,
};

const getKey = (type, id) => `${type}/${id}`;
const encodeCursor = (user, revision) => `${user.epoch}.${revision}`;

function decodeCursor(user, cursor) {
  const [epoch, revision] = (cursor ?? '').split('.');
  return epoch === user.epoch ? Number(revision) : 0;
}

function groupByType(versions) {
  const recordsByType = {};
  for (const { type, record } of versions) (recordsByType[type] ??= []).push(record);
  return recordsByType;
}

function convertToRecord(fields, row) {
  const record = Object.fromEntries(fields.map((name, index) => [name, row[index]]));
  return isTombstone(record) ? createTombstone(record) : record;
}

function describeInvalidRecord(type, fields, record) {
  if (!RECORD_TYPES.includes(type)) return 'type: This server does not know it.';
  const unknownName = fields.find((name) => !getFieldNames(type).includes(name));
  if (unknownName) return `${unknownName}: This server does not know it.`;
  if (isTombstone(record)) return null;
  try {
    validateRecord(type, record);
    return null;
  } catch (error) {
    return error.message;
  }
}

function saveRecord(user, type, record) {
  user.revision += 1;
  user.versions.set(getKey(type, record.id), { type, record, revision: user.revision });
  if (type === 'photo' && isTombstone(record)) user.files.delete(record.id);
}

export function pushRecords(user, { since = null, records }) {
  if (Object.values(records).flatMap(({ rows }) => rows).length > MAX_PAGE_RECORDS) {
    throw new ApiError(
      413,
      'too_many_records',
      `A page is limited to ${MAX_PAGE_RECORDS} records.`,
    );
  }
  const wasCurrent = decodeCursor(user, since) === user.revision;
  const winners = [];
  const rejections = [];
  for (const [type, { fields, rows }] of Object.entries(records)) {
    rows.forEach((row, index) => {
      const record = convertToRecord(fields, row);
      const detail = describeInvalidRecord(type, fields, record);
      const stored = user.versions.get(getKey(type, record.id));
      if (detail) rejections.push({ type, index, code: 'invalid', detail });
      else if (stored && stored.record.updatedAt >= record.updatedAt) winners.push(stored);
      else saveRecord(user, type, record);
    });
  }
  const cursor = wasCurrent ? encodeCursor(user, user.revision) : since;
  return { cursor, winners: groupByType(winners), rejections };
}

export function pullRecords(user, since, pageSize = MAX_PAGE_RECORDS) {
  const versions = [...user.versions.values()].sort((a, b) => a.revision - b.revision);
  const changes = versions.filter(({ revision }) => revision > decodeCursor(user, since));
  const page = changes.slice(0, pageSize);
  const remainingCount = changes.length - page.length;
  const missingPhotos = versions.filter(
    ({ type, record }) => type === 'photo' && !record.deleted && !user.files.has(record.id),
  );
  return {
    cursor: encodeCursor(user, page.at(-1)?.revision ?? user.revision),
    records: groupByType(page),
    remainingCount,
    missingPhotoIds: remainingCount > 0 ? [] : missingPhotos.map(({ record }) => record.id),
    renewedToken: null,
  };
}

/** Replaces every deleted record with its tombstone, as the real server does after 30 days. */
export function purgeRecords(user) {
  for (const { type, record } of [...user.versions.values()]) {
    if (record.deleted && !isTombstone(record)) saveRecord(user, type, createTombstone(record));
  }
}

export function storePhoto(user, id, bytes) {
  const header = Buffer.from(bytes.subarray(0, 12)).toString('latin1');
  const mediaType = Object.keys(IMAGE_SIGNATURES).find((type) =>
    IMAGE_SIGNATURES[type].test(header),
  );
  if (!mediaType) throw new ApiError(415, 'unsupported_image', 'file: It is not an image.');
  const version = user.versions.get(getKey('photo', id));
  if (!version || isTombstone(version.record)) {
    throw new ApiError(404, 'photo_not_found', 'id: Push the photo record before its file.');
  }
  if (!user.files.has(id)) user.files.set(id, { bytes, mediaType });
  return { url: `/photos/${id}` };
}

export function loadPhoto(user, id) {
  const file = user.files.get(id);
  if (!file) throw new ApiError(404, 'photo_not_found', 'photo_id: The server has no such file.');
  return new Response(file.bytes, { headers: { 'Content-Type': file.mediaType } });
}
