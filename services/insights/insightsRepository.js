import { formatMethodDetail } from '../../domain/catchText';
import { getBoundsAround, getDistanceKm } from '../../domain/geo';
import { AROUND_MARK_RADIUS_KM } from '../../domain/marks';
import { normalizeText } from '../../domain/text';
import { CATCH_COLUMNS, SIZE_ORDER } from '../catches/catchSearch';
import { readPage } from '../database/pages';
import { createBoundsCondition } from '../database/sql';

/**
 * @typedef {object} InsightFilter
 * @property {string} [speciesName]
 * @property {string} [firstDate] Local dates, 'YYYY-MM-DD', both included.
 * @property {string} [lastDate]
 * @property {number[]} [hours]
 * @property {number} [month] 1 to 12.
 * @property {string} [tideState]
 * @property {string} [moonPhase]
 * @property {string} [lureKey]
 * @property {{ lat: number, lon: number }} [spot]
 */

const RANKING_LENGTH = 3;
const SPOT_CANDIDATE_COUNT = 10;
const SPOT_CELLS_PER_DEGREE = 150;
const MONTH_SQL = 'CAST(substr(localDate, 6, 2) AS INTEGER)';

// The summary groups along these, so it neither sorts nor reads the table. They are built on first
// use: one sorted build costs less than a first sync or an import would spend on them row by row.
const CREATE_INDEXES = `
CREATE INDEX IF NOT EXISTS catchesByDate ON catches (localDate, speciesKey, count, released)
  WHERE deleted = 0;
CREATE INDEX IF NOT EXISTS catchesByConditions
  ON catches (localHour, tideState, moonPhase, speciesKey, localDate) WHERE deleted = 0;
CREATE INDEX IF NOT EXISTS catchesByLure ON catches (lureKey, speciesKey, localDate)
  WHERE deleted = 0;`;

function createCondition(filter) {
  const { speciesName, hours, spot } = filter;
  const comparisons = [
    ['speciesKey = ?', speciesName && normalizeText(speciesName)],
    ['localDate >= ?', filter.firstDate],
    ['localDate <= ?', filter.lastDate],
    ['localHour IN (SELECT value FROM json_each(?))', hours && JSON.stringify(hours)],
    [`${MONTH_SQL} = ?`, filter.month],
    ['tideState = ?', filter.tideState],
    ['moonPhase = ?', filter.moonPhase],
    ['lureKey = ?', filter.lureKey],
  ];
  const conditions = [
    { sql: 'deleted = 0', parameters: [] },
    ...comparisons
      .filter(([, value]) => value)
      .map(([sql, value]) => ({ sql, parameters: [value] })),
    ...(spot ? [createBoundsCondition(getBoundsAround(spot, AROUND_MARK_RADIUS_KM))] : []),
  ];
  return {
    sql: conditions.map(({ sql }) => sql).join(' AND '),
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

/** Aggregates the catch log in SQL. No result grows with the number of catches. */
export function createInsightsRepository({ database, records, locations }) {
  /** Returns rows of `columns` and `catchCount`, read along the index `indexName`. */
  function selectAggregates(indexName, filter, columns, clauses) {
    const { sql, parameters } = createCondition(filter);
    return database.getAll(
      `SELECT ${columns}, count(*) AS catchCount FROM catches INDEXED BY ${indexName}
       WHERE ${sql} ${clauses}`,
      parameters,
    );
  }

  function countByMonth(filter) {
    const { sql, parameters } = createCondition(filter);
    return database.getAll(
      `SELECT ${MONTH_SQL} AS month, count(*) AS dayCount, sum(catchCount) AS catchCount,
         sum(keptCount) AS keptCount, sum(releasedCount) AS releasedCount
       FROM (SELECT localDate, count(*) AS catchCount, sum(count * NOT released) AS keptCount,
               sum(count * released) AS releasedCount
             FROM catches INDEXED BY catchesByDate WHERE ${sql} GROUP BY localDate)
       GROUP BY month`,
      parameters,
    );
  }

  /** Returns the mean of the recorded weights of one species, or null. A blank is not a 0. */
  async function getAverageWeightKg(filter) {
    if (!filter.speciesName) return null;
    const [row] = await selectAggregates(
      'catchesBySpeciesSize',
      filter,
      'avg(weightKg) AS weightKg',
      '',
    );
    return row.weightKg;
  }

  async function findBestLures(filter) {
    // The bare columns come from one catch of the group, which gives the lure its spelling.
    const rows = await selectAggregates(
      'catchesByLure',
      filter,
      'lureKey, methodColour, methodDetail',
      `AND lureKey IS NOT NULL GROUP BY lureKey ORDER BY catchCount DESC LIMIT ${RANKING_LENGTH}`,
    );
    return rows.map((row) => ({ ...row, name: formatMethodDetail(row) }));
  }

  /** Finds the busiest grid cells, then counts around each, since a spot can span two cells. */
  async function findBestSpots(filter) {
    const cells = await selectAggregates(
      'catchesByPosition',
      filter,
      'avg(lat) AS lat, avg(lon) AS lon',
      `AND lat IS NOT NULL
       GROUP BY round(lat * ${SPOT_CELLS_PER_DEGREE}), round(lon * ${SPOT_CELLS_PER_DEGREE})
       ORDER BY catchCount DESC LIMIT ${SPOT_CANDIDATE_COUNT}`,
    );
    const spots = [];
    for (const { lat, lon } of cells) {
      const spot = { lat, lon };
      if (spots.some((other) => getDistanceKm(other, spot) < 2 * AROUND_MARK_RADIUS_KM)) continue;
      const [{ catchCount }] = await selectAggregates(
        'catchesByPosition',
        { ...filter, spot },
        'NULL',
        '',
      );
      const [nearestMark] = await locations.findNear(spot, AROUND_MARK_RADIUS_KM);
      spots.push({ ...spot, catchCount, name: nearestMark?.name ?? null });
    }
    return spots.sort((a, b) => b.catchCount - a.catchCount).slice(0, RANKING_LENGTH);
  }

  /** Returns the largest catch of each species, largest first. */
  function findPersonalBests(filter) {
    const { sql, parameters } = createCondition(filter);
    return records.select(
      'catch',
      `SELECT ${CATCH_COLUMNS} FROM catches WHERE ifnull(weightKg, lengthCm) IS NOT NULL
       AND rowid IN (
         SELECT (SELECT rowid FROM catches WHERE speciesKey = species.logKey AND ${sql}
                 ORDER BY ${SIZE_ORDER} LIMIT 1)
         FROM (SELECT DISTINCT speciesKey AS logKey FROM catchTotals) AS species)
       ORDER BY ${SIZE_ORDER}`,
      parameters,
    );
  }

  return {
    /** @param {InsightFilter} filter */
    async getSummary(filter) {
      await database.execute(CREATE_INDEXES);
      const monthCounts = await countByMonth(filter);
      const sumMonths = (column) => monthCounts.reduce((total, row) => total + row[column], 0);
      return {
        catchCount: sumMonths('catchCount'),
        keptCount: sumMonths('keptCount'),
        releasedCount: sumMonths('releasedCount'),
        dayCount: sumMonths('dayCount'),
        averageWeightKg: await getAverageWeightKg(filter),
        monthCounts,
        conditionCounts: await selectAggregates(
          'catchesByConditions',
          filter,
          'localHour AS hour, tideState, moonPhase',
          'GROUP BY localHour, tideState, moonPhase',
        ),
        bestLures: await findBestLures(filter),
        bestSpots: await findBestSpots(filter),
        personalBests: await findPersonalBests(filter),
      };
    },

    /** Returns one page of the catches behind a bar or a ranking, newest first. */
    searchCatches(filter, offset = 0) {
      const { sql, parameters } = createCondition(filter);
      return readPage(offset, (limit) =>
        records.select(
          'catch',
          `SELECT ${CATCH_COLUMNS} FROM catches WHERE ${sql} ORDER BY caughtAt DESC LIMIT ? OFFSET ?`,
          [...parameters, limit, offset],
        ),
      );
    },
  };
}
