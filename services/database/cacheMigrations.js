const CREATE_CACHE = `
CREATE TABLE keyValues (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);

-- recordSet names the rows of referenceRecords and referenceCells that are the type's current copy.
CREATE TABLE referenceCopies (
  type TEXT PRIMARY KEY NOT NULL, recordSet TEXT NOT NULL, regionCode TEXT, etag TEXT,
  checkedAt TEXT NOT NULL, recordCount INTEGER NOT NULL);

CREATE TABLE referenceRecords (
  recordSet TEXT NOT NULL, id TEXT NOT NULL,
  minLat REAL, maxLat REAL, minLon REAL, maxLon REAL, body TEXT NOT NULL,
  PRIMARY KEY (recordSet, id));

-- One row for each grid cell that a record's bounds touch.
CREATE TABLE referenceCells (
  recordSet TEXT NOT NULL, latIndex INTEGER NOT NULL, lonIndex INTEGER NOT NULL, id TEXT NOT NULL,
  PRIMARY KEY (recordSet, latIndex, lonIndex, id)) WITHOUT ROWID;

CREATE TABLE conditionsSnapshots (
  placeKey TEXT PRIMARY KEY NOT NULL, lat REAL NOT NULL, lon REAL NOT NULL,
  fetchedAt TEXT NOT NULL, expiresAt TEXT NOT NULL, weather TEXT NOT NULL, marine TEXT NOT NULL);
`;

/** Migrations of the database of downloads, which all accounts on the phone share. */
export const CACHE_MIGRATIONS = [CREATE_CACHE];
