import { createCatchRepository } from './catches/catchRepository';
import { LOG_MIGRATIONS } from './database/logMigrations';
import { openDatabase } from './database/openDatabase';
import { createDrafts } from './drafts';
import { createInsightsRepository } from './insights/insightsRepository';
import { createLocationRepository } from './marks/locationRepository';
import { createMarkQueries } from './marks/markQueries';
import { createPhotoStore } from './photos/photoStore';
import { createRecordStore } from './records/recordStore';
import { createTransferServices } from './transfer/createTransferServices';

/** Opens the services of one log: its database, its photo directory and their repositories. */
export async function openLogServices(platform, logName = 'log') {
  const database = await openDatabase(platform.sqlite, `${logName}.db`, LOG_MIGRATIONS);
  const records = createRecordStore({ database, createId: platform.createId });
  const photos = createPhotoStore({ platform, records, photoDirectory: `photos/${logName}` });
  const locations = createLocationRepository({ database, records, photos });

  return {
    database,
    records,
    photos,
    drafts: createDrafts(database),
    catches: createCatchRepository({ database, records, photos }),
    locations,
    insights: createInsightsRepository({ database, records, locations }),
    ...createTransferServices(platform, { database, records, photos }),
    marks: createMarkQueries(database),
  };
}
