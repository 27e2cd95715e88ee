import { DEFAULT_POSITION } from '../../dev/simulator';
import { getDestination } from '../../domain/geo';

/** Returns the coordinates `distanceKm` east of the simulated phone's default position. */
export const getCoordinatesAt = (distanceKm) => getDestination(DEFAULT_POSITION, 90, distanceKm);

/** Returns the values of a valid location, `distanceKm` east of the default position. */
export function createMark({ distanceKm = 1, ...overrides } = {}) {
  return { kind: 'hotspot', name: 'Eastern ledge', ...getCoordinatesAt(distanceKm), ...overrides };
}

/** Returns the values of a valid mooring, for `locations.save`. */
export function createMooring(overrides) {
  const mooring = { type: 'pen', depthM: 2.5 };
  return createMark({ kind: 'mooring', name: 'Home pen', mooring, ...overrides });
}
