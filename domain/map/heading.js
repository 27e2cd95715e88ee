const MIN_SPEED_FOR_HEADING_MPS = 0.5;

/** Returns the direction of travel of `position`, or `null` when too slow for GPS to give one. */
export function getTravelHeading({ headingDegrees, speedMps }) {
  return speedMps > MIN_SPEED_FOR_HEADING_MPS ? (headingDegrees ?? null) : null;
}
