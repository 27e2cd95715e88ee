import { useMemo } from 'react';

import { getAlmanacDay } from '../../domain/almanac';
import { getLocalDate, getTimeZone } from '../../domain/time';

/** Returns the almanac of the day that it is at `coordinates` at the time `now`. */
export default function useAlmanacToday({ lat, lon }, now) {
  const date = getLocalDate(now, getTimeZone({ lat, lon }));
  return useMemo(() => getAlmanacDay({ lat, lon }, date), [lat, lon, date]);
}
