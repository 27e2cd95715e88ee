/*
 * Running totals of each vessel, part of the first log migration. Triggers keep them, whichever
 * code writes and in whichever order sync delivers trips and fill-ups, so that no screen sums a
 * whole log. They are integers, so adding and subtracting never drifts.
 */

const toInteger = (expression, scale) => `CAST(round(ifnull(${expression}, 0) * ${scale}) AS INT)`;
const toCents = (expression) => toInteger(expression, 100);
const toThousandths = (expression) => toInteger(expression, 1000);
const isCompleted = (trip) => `${trip}.deleted = 0 AND ${trip}."end" IS NOT NULL`;

// In each of these, `row` is NEW or OLD, and `sign` is 1 to add that row or -1 to subtract it.

const addSpending = (row, sign, { fuelMl = 0, fuelCents = 0, serviceCents = 0 }) => `
  INSERT INTO monthlySpending
    SELECT ${row}.vesselId, substr(${row}.date, 1, 7), ${sign},
      ${sign} * ${fuelMl}, ${sign} * ${fuelCents}, ${sign} * ${serviceCents}
    WHERE ${row}.deleted = 0
    ON CONFLICT DO UPDATE SET
      entryCount = entryCount + excluded.entryCount,
      fuelMl = fuelMl + excluded.fuelMl,
      fuelCents = fuelCents + excluded.fuelCents,
      serviceCents = serviceCents + excluded.serviceCents;`;

const addConsumption = (trip, sign, { fuelMl, engineHours, distanceNm }, sourceClause) => `
  INSERT INTO consumptionTotals
    SELECT ${trip}.vesselId,
      ${sign} * iif(${trip}.engineHours > 0, ${fuelMl}, 0),
      ${sign} * ${toThousandths(engineHours)},
      ${sign} * iif(${trip}.distanceNm > 0, ${fuelMl}, 0),
      ${sign} * ${toThousandths(distanceNm)}
    ${sourceClause}
    ON CONFLICT DO UPDATE SET
      fuelMlWithHours = fuelMlWithHours + excluded.fuelMlWithHours,
      milliHours = milliHours + excluded.milliHours,
      fuelMlWithDistance = fuelMlWithDistance + excluded.fuelMlWithDistance,
      milliNm = milliNm + excluded.milliNm;`;

function addServiceEntry(row, sign) {
  return addSpending(row, sign, { serviceCents: toCents(`${row}.cost`) });
}

function addFuelEntry(row, sign) {
  const fuelMl = toThousandths(`${row}.litres`);
  // A trip's distance counts while it has a fill-up, so its only fill-up carries the distance.
  const isOnlyFillUp = `NOT EXISTS (SELECT 1 FROM fuelEntries AS other
    WHERE other.tripId = trips.id AND other.deleted = 0 AND other.id != ${row}.id)`;
  return (
    addSpending(row, sign, { fuelMl, fuelCents: toCents(`${row}.cost`) }) +
    addConsumption(
      'trips',
      sign,
      { fuelMl, engineHours: 0, distanceNm: `iif(${isOnlyFillUp}, trips.distanceNm, 0)` },
      `FROM trips WHERE trips.id = ${row}.tripId AND ${row}.deleted = 0 AND ${isCompleted('trips')}`,
    )
  );
}

function addTrip(row, sign) {
  const linkedFuel = `SELECT ifnull(sum(${toThousandths('litres')}), 0) AS linkedMl
    FROM fuelEntries WHERE tripId = ${row}.id AND deleted = 0`;
  const amounts = {
    fuelMl: 'linkedMl',
    engineHours: `${row}.engineHours`,
    distanceNm: `iif(linkedMl > 0, ${row}.distanceNm, 0)`,
  };
  return addConsumption(row, sign, amounts, `FROM (${linkedFuel}) WHERE ${isCompleted(row)}`);
}

// Records are never removed from their tables: a deletion and a purge are both updates.
const createTriggers = (table, columns, addRow) => `
CREATE TRIGGER ${table}InsertTotals AFTER INSERT ON ${table} BEGIN ${addRow('NEW', 1)} END;
CREATE TRIGGER ${table}UpdateTotals AFTER UPDATE OF deleted, vesselId, ${columns} ON ${table} BEGIN
  ${addRow('OLD', -1)} ${addRow('NEW', 1)}
END;`;

export const CREATE_MAINTENANCE_TOTALS_V1 = `
CREATE TABLE monthlySpending (
  vesselId TEXT NOT NULL, month TEXT NOT NULL, entryCount INTEGER NOT NULL,
  fuelMl INTEGER NOT NULL, fuelCents INTEGER NOT NULL, serviceCents INTEGER NOT NULL,
  PRIMARY KEY (vesselId, month)) WITHOUT ROWID;

-- The dividends and divisors of a vessel's L/h and L/nm, over its completed trips.
CREATE TABLE consumptionTotals (
  vesselId TEXT PRIMARY KEY NOT NULL,
  fuelMlWithHours INTEGER NOT NULL, milliHours INTEGER NOT NULL,
  fuelMlWithDistance INTEGER NOT NULL, milliNm INTEGER NOT NULL) WITHOUT ROWID;
${createTriggers('serviceEntries', 'date, cost', addServiceEntry)}
${createTriggers('fuelEntries', 'date, cost, litres, tripId', addFuelEntry)}
${createTriggers('trips', '"end", engineHours, distanceNm', addTrip)}
`;
