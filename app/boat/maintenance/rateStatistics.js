import { formatRate, getRatePart } from '../../../domain/fuelUnits';

/** Returns the `StatisticRow` entries for a trip's or vessel's two rates. A null rate is a dash. */
export function getRateStatistics({ litresPerHour, litresPerNm }, fuelUnit) {
  const getParts = (rate, divisorSymbol) =>
    rate === null ? null : [getRatePart(rate, divisorSymbol, fuelUnit)];
  return [
    { label: 'Per engine hour', parts: getParts(litresPerHour, 'h') },
    { label: 'Per nautical mile', parts: getParts(litresPerNm, 'nm') },
  ];
}

/** Formats those of the two rates that are not null: ['8.0 L/h', '1.1 L/nm']. */
export function formatRates({ litresPerHour, litresPerNm }, fuelUnit) {
  return [formatRate(litresPerHour, 'h', fuelUnit), formatRate(litresPerNm, 'nm', fuelUnit)].filter(
    Boolean,
  );
}
