import { CREATE_MAINTENANCE_TOTALS_V1 } from './maintenanceTotals';

// Content columns are nullable because a purged record keeps only its id, updatedAt and deleted.
const RECORD_COLUMNS_V1 = `
  id TEXT PRIMARY KEY NOT NULL,
  createdAt TEXT,
  updatedAt TEXT NOT NULL,
  deleted INTEGER NOT NULL,
  syncState TEXT NOT NULL,
  syncError TEXT`;

const RECORD_TABLES_V1 = [
  'catches',
  'locations',
  'moorings',
  'photos',
  'vessels',
  'trips',
  'fuelEntries',
  'serviceEntries',
  'reminders',
];

// What awaits a push and what awaits the purge, so that neither reads a whole table.
const createSyncIndexes = (table) => `
CREATE INDEX ${table}Pending ON ${table} (syncError) WHERE syncState != 'synced';
CREATE INDEX ${table}Deleted ON ${table} (updatedAt) WHERE deleted = 1 AND createdAt IS NOT NULL;`;

const CREATE_LOG = `
CREATE TABLE keyValues (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);

CREATE TABLE catches (${RECORD_COLUMNS_V1},
  speciesId TEXT, speciesName TEXT, caughtAt TEXT, timeZone TEXT,
  weightKg REAL, lengthCm REAL, count INTEGER, released INTEGER,
  methodType TEXT, methodColour TEXT, methodDetail TEXT, technique TEXT, bottom TEXT,
  lat REAL, lon REAL, tideState TEXT, tideTime TEXT, tideIsManual INTEGER,
  moonPhase TEXT, moonIllum REAL, moonIsManual INTEGER, notes TEXT,
  speciesKey TEXT, searchText TEXT, latBand INTEGER,
  localDate TEXT, localHour INTEGER, lureKey TEXT);
-- An index that ends in searchText lets a text search reject a row without reading the table.
CREATE INDEX catchesByTime ON catches (caughtAt, searchText) WHERE deleted = 0;
CREATE INDEX catchesBySize ON catches (weightKg, lengthCm, caughtAt DESC, searchText)
  WHERE deleted = 0;
CREATE INDEX catchesBySpeciesTime ON catches (speciesKey, caughtAt) WHERE deleted = 0;
CREATE INDEX catchesBySpeciesSize ON catches (speciesKey, weightKg, lengthCm, caughtAt DESC)
  WHERE deleted = 0;
CREATE INDEX catchesByMethod ON catches (methodType, caughtAt) WHERE deleted = 0;
CREATE INDEX catchesByPosition ON catches (latBand, lon, lat) WHERE deleted = 0;

-- Counts of live catches, kept up to date so that no list has to count the whole log.
CREATE TABLE catchTotals (
  speciesKey TEXT NOT NULL, methodType TEXT NOT NULL, catchCount INTEGER NOT NULL,
  PRIMARY KEY (speciesKey, methodType)) WITHOUT ROWID;
CREATE TRIGGER countInsertedCatch AFTER INSERT ON catches WHEN NEW.deleted = 0 BEGIN
  INSERT INTO catchTotals VALUES (NEW.speciesKey, ifnull(NEW.methodType, ''), 1)
    ON CONFLICT DO UPDATE SET catchCount = catchCount + 1;
END;
CREATE TRIGGER countUpdatedCatch AFTER UPDATE OF deleted, speciesKey, methodType ON catches BEGIN
  UPDATE catchTotals SET catchCount = catchCount - 1
    WHERE OLD.deleted = 0 AND speciesKey = OLD.speciesKey
      AND methodType = ifnull(OLD.methodType, '');
  INSERT INTO catchTotals SELECT NEW.speciesKey, ifnull(NEW.methodType, ''), 1 WHERE NEW.deleted = 0
    ON CONFLICT DO UPDATE SET catchCount = catchCount + 1;
END;
CREATE TRIGGER countDeletedCatch AFTER DELETE ON catches WHEN OLD.deleted = 0 BEGIN
  UPDATE catchTotals SET catchCount = catchCount - 1
    WHERE speciesKey = OLD.speciesKey AND methodType = ifnull(OLD.methodType, '');
END;

CREATE TABLE locations (${RECORD_COLUMNS_V1},
  kind TEXT, name TEXT, lat REAL, lon REAL, notes TEXT, searchText TEXT, latBand INTEGER);
CREATE INDEX locationsByPosition ON locations (latBand, lon, lat, kind) WHERE deleted = 0;
CREATE INDEX locationsByName ON locations (name COLLATE NOCASE, kind) WHERE deleted = 0;
CREATE INDEX locationsByKind ON locations (kind, name COLLATE NOCASE) WHERE deleted = 0;

CREATE TABLE moorings (${RECORD_COLUMNS_V1}, locationId TEXT, type TEXT, depthM REAL);

CREATE TABLE photos (${RECORD_COLUMNS_V1},
  ownerId TEXT, width INTEGER, height INTEGER, sortOrder INTEGER,
  localUri TEXT, uploadState TEXT NOT NULL DEFAULT 'pending');
CREATE INDEX photosByOwner ON photos (ownerId, sortOrder);
CREATE INDEX photosByTransfer ON photos (uploadState, localUri) WHERE deleted = 0;
CREATE INDEX photosWithPurgedFile ON photos (localUri)
  WHERE createdAt IS NULL AND localUri IS NOT NULL;

CREATE TABLE vessels (${RECORD_COLUMNS_V1}, name TEXT, engineType TEXT, defaultRatio INTEGER);

CREATE TABLE trips (${RECORD_COLUMNS_V1},
  vesselId TEXT, name TEXT, start TEXT, "end" TEXT, timeZone TEXT,
  distanceNm REAL, engineHours REAL);
CREATE INDEX tripsByVessel ON trips (vesselId, start) WHERE deleted = 0;

CREATE TABLE fuelEntries (${RECORD_COLUMNS_V1},
  vesselId TEXT, tripId TEXT, date TEXT, litres REAL, cost REAL,
  premixRatio INTEGER, oilMl INTEGER);
CREATE INDEX fuelEntriesByVessel ON fuelEntries (vesselId, date) WHERE deleted = 0;
CREATE INDEX fuelEntriesByTrip ON fuelEntries (tripId) WHERE deleted = 0;

CREATE TABLE serviceEntries (${RECORD_COLUMNS_V1},
  vesselId TEXT, date TEXT, description TEXT, cost REAL);
CREATE INDEX serviceEntriesByVessel ON serviceEntries (vesselId, date) WHERE deleted = 0;

CREATE TABLE reminders (${RECORD_COLUMNS_V1}, vesselId TEXT, kind TEXT, label TEXT, dueDate TEXT);
${CREATE_MAINTENANCE_TOTALS_V1}
${RECORD_TABLES_V1.map(createSyncIndexes).join('')}
`;

// `insertRecords` counts new catches, once for each batch.
const DROP_INSERT_TRIGGER = 'DROP TRIGGER countInsertedCatch';

/** Migrations of a log database. Entry N moves it to version N + 1; a released one never changes. */
export const LOG_MIGRATIONS = [CREATE_LOG, DROP_INSERT_TRIGGER];
