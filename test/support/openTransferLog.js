import { matchColumns } from '../../domain/catchCsv/columns';
import { detectConventions } from '../../domain/catchCsv/conventions';
import { RECORD_TYPES } from '../../domain/recordTypes';
import { openDeviceServices } from '../../services/openDeviceServices';
import { openLogServices } from '../../services/openLogServices';
import { TABLES } from '../../services/records/tables';
import { createServicePlatform } from '../fakes/createServicePlatform';

/** Opens an empty log, with functions that run a whole import as the screens do. */
export async function openTransferLog() {
  const platform = createServicePlatform();
  const services = {
    ...(await openDeviceServices(platform)),
    ...(await openLogServices(platform)),
  };
  const { records, markImporter, catchImporter, reference, tides } = services;
  const readRows = (type, condition = 'deleted = 0') =>
    records.select(type, `SELECT * FROM ${TABLES[type].name} WHERE ${condition} ORDER BY rowid`);

  return {
    ...services,
    platform,
    readRows,
    saveRecords: (type, valuesList) => records.write((writer) => writer.saveMany(type, valuesList)),
    readAllRows: () => Promise.all(RECORD_TYPES.map((type) => readRows(type, 'TRUE'))),

    /** Imports the waypoints in `content`, and returns the preview. */
    async importGpx(content, reportProgress) {
      const file = platform.documents.addFile('marks.gpx', content);
      const preview = await markImporter.preview(file);
      await markImporter.save(file, preview.waypoints.candidates, {}, reportProgress);
      return preview;
    },

    /** Imports the rows in `content`, and returns the preview and the questions that came up. */
    async importCsv(content, answers = {}) {
      const file = platform.documents.addFile('catches.csv', content);
      const table = await catchImporter.readTable(file);
      const mapping = matchColumns(table.headers);
      const { conventions, questions } = detectConventions(table, mapping);
      const preview = await catchImporter.preview(table, {
        mapping,
        conventions: { ...answers, ...conventions },
        speciesList: await reference.getAll('species', null),
        tides,
      });
      await catchImporter.save(file, preview.catches);
      return { ...preview, questions };
    },
  };
}
