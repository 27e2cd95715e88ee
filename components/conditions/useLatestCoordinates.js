import { useMemo } from 'react';

import { useFocusedStore } from '../../context/useFocusedStore';

function useRoundedField(field) {
  return useFocusedStore(
    'position',
    ({ position }) => position && Number(position[field].toFixed(3)),
  );
}

/** Returns the latest fix, or null, rounded to about 100 m so that GPS jitter causes no rendering. */
export default function useLatestCoordinates() {
  const lat = useRoundedField('lat');
  const lon = useRoundedField('lon');
  return useMemo(() => (lat === null ? null : { lat, lon }), [lat, lon]);
}
