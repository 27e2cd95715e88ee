import { createBackups } from './backups';
import { createCatchImporter } from './catchImporter';
import { createDeletedRecords } from './deletedRecords';
import { createExporter } from './exporter';
import { createImportHistory } from './importHistory';
import { createMarkImporter } from './markImporter';

/** Creates the services that move records into and out of one log. */
export function createTransferServices({ documents, files }, { database, records, photos }) {
  const importHistory = createImportHistory({ database, records });
  return {
    importHistory,
    markImporter: createMarkImporter({ documents, database, importHistory }),
    catchImporter: createCatchImporter({ documents, database, importHistory }),
    exporter: createExporter({ documents, database, records }),
    backups: createBackups({ documents, files, database, records, photos }),
    deletedRecords: createDeletedRecords({ database, records }),
  };
}
