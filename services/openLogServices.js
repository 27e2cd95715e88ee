import { createCatchRepository } from './catches/catchRepository';
import { LOG_MIGRATIONS } from './database/logMigrations';
import { openDatabase } from './database/openDatabase';
import { createDrafts } from './drafts';
import { createInsightsRepository } from './insights/insightsRepository';
import { createMaintenanceRepository } from './maintenance/maintenanceRepository';
import { createLocationRepository } from './marks/locationRepository';
import { createMarkQueries } from './marks/markQueries';
import { createPhotoStore } from './photos/photoStore';
import { createRecordStore } from './records/recordStore';
import { openClock } from './sync/checkpoint';
import { createTransferServices } from './transfer/createTransferServices';

const getDatabaseName = (logName) => `${logName}.db`;
const getPhotoDirectory = (logName) => `photos/${logName}`;

/** Deletes the database and the photos of a log that is not open. It is safe to repeat. */
export async function deleteLog({ files, sqlite }, logName) {
  await files.removeDirectory(getPhotoDirectory(logName));
  // expo-sqlite refuses to delete a database that does not exist, and opening one creates it.
  await (await sqlite.openDatabase(getDatabaseName(logName))).closeAsync();
  await sqlite.deleteDatabase(getDatabaseName(logName));
}

/** Opens the services of one log: its database, its photo directory and their repositories. */
export async function openLogServices(platform, logName = 'log', getDeviceTime = () => Date.now()) {
  const database = await openDatabase(platform.sqlite, getDatabaseName(logName), LOG_MIGRATIONS);
  const clock = await openClock(database, getDeviceTime);
  const { createId } = platform;
  const records = createRecordStore({ database, createId, getTime: clock.getTime });
  const photos = createPhotoStore({
    platform,
    records,
    photoDirectory: getPhotoDirectory(logName),
  });
  await photos.detachMissingFiles();
  const locations = createLocationRepository({ database, records, photos });

  return {
    logName,
    clock,
    database,
    records,
    photos,
    drafts: createDrafts(database),
    catches: createCatchRepository({ database, records, photos }),
    locations,
    insights: createInsightsRepository({ database, records, locations }),
    ...createTransferServices(platform, { database, records, photos }),
    marks: createMarkQueries(database),
    maintenance: createMaintenanceRepository({ database, records }),
  };
}
