import { useMemo, useState } from 'react';

import { useAppStore, useIsOnline, usePlatform } from '../../context/AppContext';
import GridMap from './grid/GridMap';

/**
 * Picks the component that draws a map. A satellite style that fails falls back to the plain
 * style, and that to the grid map, until the phone reconnects or the user retries.
 */
export default function useMapImplementation() {
  const { maps } = usePlatform();
  const prefersGridMap = useAppStore('settings', (settings) => settings.prefersGridMap);
  const isOnline = useIsOnline();
  const [isSatellite, setIsSatellite] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  const [wasOnline, setWasOnline] = useState(isOnline);
  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline) setHasFailed(false);
  }

  const Component = prefersGridMap || hasFailed ? GridMap : maps.MapView;
  return useMemo(
    () => ({
      Component,
      isSatellite,
      isGridMap: Component === GridMap,
      canRetry: hasFailed && !prefersGridMap,
      toggleSatellite: () => setIsSatellite(!isSatellite),
      retry: () => setHasFailed(false),
      handleLoadError: () => (isSatellite ? setIsSatellite(false) : setHasFailed(true)),
    }),
    [Component, isSatellite, hasFailed, prefersGridMap],
  );
}
