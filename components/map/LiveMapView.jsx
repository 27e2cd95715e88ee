import { useMemo } from 'react';

import { useLivePosition } from '../../context/usePosition';
import MapView from './MapView';

/**
 * A `MapView` that shows the user's position, so that a fix re-renders it and not its screen.
 * @param {import('../../domain/geo').Coordinates | null} [courseTarget] Draws a line to there.
 */
export default function LiveMapView({ shouldPrompt, courseTarget, ...mapProps }) {
  const { position } = useLivePosition({ shouldPrompt });
  const courseLine = useMemo(
    () => (position && courseTarget ? { origin: position, destination: courseTarget } : undefined),
    [position, courseTarget],
  );
  return <MapView position={position} courseLine={courseLine} {...mapProps} />;
}
