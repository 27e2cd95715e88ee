/** Each function turns course figures into one entry of a `StatisticRow`. */
import { formatTimeToGo } from '../../../domain/course';
import { formatClockTime, getDeviceTimeZone } from '../../../domain/time';
import { formatBearing, getNauticalMileParts } from '../../../domain/units';

export function getDistanceStatistic({ distanceKm }) {
  return {
    label: 'Distance',
    parts: distanceKm === null ? null : getNauticalMileParts(distanceKm),
  };
}

export function getBearingStatistic({ bearingDegrees, magneticBearingDegrees }) {
  if (bearingDegrees === null) return { label: 'Bearing', parts: null };
  return {
    label: `Bearing, ${formatBearing(magneticBearingDegrees)} M`,
    parts: [{ value: formatBearing(bearingDegrees), unit: 'T' }],
  };
}

export function getSpeedStatistic({ speedKnots }) {
  const parts = speedKnots === null ? null : [{ value: speedKnots.toFixed(1), unit: 'kn' }];
  return { label: 'Speed', parts };
}

export function getEtaStatistic({ timeToGoMs, arrivalTime }) {
  if (timeToGoMs === null) return { label: 'ETA', parts: null };
  return {
    label: `ETA, ${formatTimeToGo(timeToGoMs)}`,
    parts: [{ value: formatClockTime(arrivalTime, getDeviceTimeZone()) }],
  };
}
