/** @typedef {import('../services/api/schema').components['schemas']['RampRecord']} Ramp */
import { formatCoordinates } from './coordinates';

export const NEAR_RAMP_RADIUS_KM = 50;

/**
 * Returns the ramp's name, or else a title that says where it is.
 * @param {Ramp} ramp
 */
export function getRampTitle(ramp) {
  return ramp.name || `Boat ramp, ${ramp.locality || formatCoordinates(ramp)}`;
}

/** Returns what a list row adds to the title: the locality and the facilities. */
export function describeRamp({ name, locality, facilities }) {
  return [name && locality, facilities.join(', ')].filter(Boolean).join(' · ');
}

/** Returns the ramp as a map marker, which is also a course target. */
export function toRampMarker(ramp) {
  return { id: ramp.id, kind: 'ramp', name: getRampTitle(ramp), lat: ramp.lat, lon: ramp.lon };
}
