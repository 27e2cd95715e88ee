import { useMemo } from 'react';

import { useTideStation } from '../../context/useConditions';
import { predictTideDay } from '../../domain/tides';

/** Returns the `station` of `coordinates` and its `tide` on the almanac `day`; both may be null. */
export default function useTideDay(coordinates, day) {
  const { data: station = null, isPending, isError } = useTideStation(coordinates);
  const tide = useMemo(() => station && predictTideDay(station, day), [station, day]);
  return { station, tide, isPending, isError };
}
