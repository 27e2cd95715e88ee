import { calculatePremixOilMl } from '../../domain/premix';
import { VESSEL_CHILD_TYPES } from '../../domain/recordTypes';
import { TABLES } from '../records/tables';
import { createMaintenanceQueries } from './maintenanceQueries';

async function getChildIds(queries, type, vesselId) {
  const sql = `SELECT id FROM ${TABLES[type].name} WHERE vesselId = ? AND deleted = 0`;
  return (await queries.getAll(sql, [vesselId])).map(({ id }) => id);
}

/** The maintenance queries, and the writes that involve more than `records.save` or `remove`. */
export function createMaintenanceRepository({ database, records }) {
  return {
    ...createMaintenanceQueries({ database, records }),

    /** Saves a fill-up with its oil amount and, in the same transaction, any `tripChanges`. */
    saveFuelEntry: (changes, tripChanges = null) =>
      records.write(async (writer) => {
        if (tripChanges) await writer.save('trip', tripChanges);
        // `changes` may omit either input of the oil amount; the saved record has both.
        const { id, litres, premixRatio } = await writer.save('fuelEntry', changes);
        const oilMl = premixRatio === null ? null : calculatePremixOilMl(litres, premixRatio);
        return writer.save('fuelEntry', { id, oilMl });
      }),

    /** Returns the number of a vessel's live records, by record type. */
    async countRecords(vesselId) {
      const counts = {};
      for (const type of VESSEL_CHILD_TYPES) {
        counts[type] = (await getChildIds(database, type, vesselId)).length;
      }
      return counts;
    },

    /** Deletes a vessel with its trips, fill-ups, service entries and reminders. */
    removeVessel: (vesselId) =>
      records.write(async (writer) => {
        // The vessel goes first: restoring it restores the records deleted since.
        await writer.removeMany('vessel', [vesselId]);
        for (const type of VESSEL_CHILD_TYPES) {
          await writer.removeMany(type, await getChildIds(writer.transaction, type, vesselId));
        }
      }),
  };
}
