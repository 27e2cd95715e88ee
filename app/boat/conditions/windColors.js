import { getWindBand } from '../../../domain/weather';

const COLOR_NAMES_BY_BAND = {
  light: 'aqua',
  moderate: 'windModerate',
  fresh: 'windFresh',
  strong: 'windStrong',
};

/** Returns the colour value that stands for a wind of `windKn`. */
export function getWindColor(windKn, colors) {
  return colors[COLOR_NAMES_BY_BAND[getWindBand(windKn)]];
}
