import { calculateRate } from '../../domain/maintenance/consumption';
import { readPage } from '../database/pages';
import { createRange } from '../database/sql';

// A fill-up keeps the id of a deleted trip, so that restoring the trip links it again.
const SELECT_FUEL_ENTRIES = `
  SELECT entry.*, trips.name AS tripName FROM fuelEntries AS entry
  LEFT JOIN trips ON trips.id = entry.tripId AND trips.deleted = 0
  WHERE entry.deleted = 0`;
const NEWEST_ENTRY_FIRST = 'ORDER BY entry.date DESC, entry.createdAt DESC, entry.id';

const SELECT_TRIPS = `
  SELECT *,
    (SELECT total(litres) FROM fuelEntries WHERE tripId = trips.id AND deleted = 0) AS litres
  FROM trips WHERE deleted = 0`;

const SELECT_YEARLY_TOTALS = `
  SELECT substr(month, 1, 4) AS year, sum(fuelMl) / 1000.0 AS litres,
    sum(fuelCents) AS fuelCents, sum(serviceCents) AS serviceCents,
    json_group_object(ltrim(substr(month, 6), '0'), fuelCents + serviceCents) AS centsByMonthJson
  FROM monthlySpending WHERE vesselId = ? AND entryCount > 0
  GROUP BY year ORDER BY year DESC`;

const SELECT_REMINDERS = `
  SELECT reminders.*, vessels.name AS vesselName FROM reminders
  JOIN vessels ON vessels.id = reminders.vesselId AND vessels.deleted = 0
  WHERE reminders.deleted = 0`;

/** Reads vessels, their logs and their totals. A page is `{ items, nextOffset }`, newest first. */
export function createMaintenanceQueries({ database, records }) {
  function selectPage(type, sql, vesselId, offset = 0) {
    return readPage(offset, (limit) =>
      records.select(type, `${sql} LIMIT ? OFFSET ?`, [vesselId, limit, offset]),
    );
  }

  /** Returns `{ litresPerHour, litresPerNm }` over completed trips; each may be null. */
  async function getAverages(vesselId) {
    const sql = 'SELECT * FROM consumptionTotals WHERE vesselId = ?';
    const totals = await database.getFirst(sql, [vesselId]);
    return {
      litresPerHour: calculateRate(totals?.fuelMlWithHours, totals?.milliHours),
      litresPerNm: calculateRate(totals?.fuelMlWithDistance, totals?.milliNm),
    };
  }

  /**
   * Returns `{ year, litres, fuelCents, serviceCents, monthlyCents }` for each year with entries,
   * newest first. `monthlyCents` holds fuel plus service for each of the 12 months.
   */
  async function getYearlyTotals(vesselId) {
    const rows = await database.getAll(SELECT_YEARLY_TOTALS, [vesselId]);
    return rows.map(({ centsByMonthJson, ...totals }) => {
      const centsByMonth = JSON.parse(centsByMonthJson);
      const monthlyCents = createRange(1, 12).map((month) => centsByMonth[month] ?? 0);
      return { ...totals, monthlyCents };
    });
  }

  return {
    /** Returns every vessel, oldest first. */
    getVessels: () =>
      records.select('vessel', 'SELECT * FROM vessels WHERE deleted = 0 ORDER BY createdAt, id'),

    /** Returns a page of fill-ups, each with `tripName`, which is null if it has no trip. */
    getFuelPage(vesselId, offset) {
      const sql = `${SELECT_FUEL_ENTRIES} AND entry.vesselId = ? ${NEWEST_ENTRY_FIRST}`;
      return selectPage('fuelEntry', sql, vesselId, offset);
    },

    /** Returns a page of trips, each with the `litres` of its fill-ups. */
    getTripPage(vesselId, offset) {
      const sql = `${SELECT_TRIPS} AND vesselId = ? ORDER BY start DESC, rowid DESC`;
      return selectPage('trip', sql, vesselId, offset);
    },

    getServicePage(vesselId, offset) {
      const sql = `SELECT * FROM serviceEntries AS entry WHERE deleted = 0 AND vesselId = ?`;
      return selectPage('serviceEntry', `${sql} ${NEWEST_ENTRY_FIRST}`, vesselId, offset);
    },

    /** Returns a trip with its `litres` and `fuelEntries`, or null. */
    async getTrip(tripId) {
      const [trip] = await records.select('trip', `${SELECT_TRIPS} AND id = ?`, [tripId]);
      if (!trip) return null;
      const sql = `${SELECT_FUEL_ENTRIES} AND entry.tripId = ? ${NEWEST_ENTRY_FIRST}`;
      return { ...trip, fuelEntries: await records.select('fuelEntry', sql, [tripId]) };
    },

    getAverages,

    /** Returns a vessel's `{ averages, yearlyTotals }`. */
    getSummary: async (vesselId) => ({
      averages: await getAverages(vesselId),
      yearlyTotals: await getYearlyTotals(vesselId),
    }),

    /** Returns the reminders of every vessel, each with `vesselName`, earliest due date first. */
    getReminders: () =>
      records.select('reminder', `${SELECT_REMINDERS} ORDER BY dueDate, reminders.id`),
  };
}
