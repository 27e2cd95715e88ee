import { useState } from 'react';

import { useAppStore } from '../../context/AppContext';
import { useLogQuery } from '../../context/queries';

const HOME_ZOOM = 11;
const FOCUS_ZOOM = 13;

/**
 * Holds the camera of a map that opens on `initialCenter`, else on the user's position, else on
 * their latest mark. A late fix does not move a map that the user has already moved.
 */
export default function useHomeCamera(initialCenter) {
  const [camera, setCamera] = useState(
    initialCenter ? { center: initialCenter, zoom: FOCUS_ZOOM } : undefined,
  );
  const [isSettled, setIsSettled] = useState(Boolean(initialCenter));
  const [viewport, setViewport] = useState(null);
  const position = useAppStore('position', (state) => (isSettled ? null : state.position));
  const latestMark = useLogQuery(['latestMark'], ({ marks }) => marks.findLatest()).data;

  if (!isSettled && position) {
    setIsSettled(true);
    setCamera({ center: position, zoom: HOME_ZOOM });
  } else if (!isSettled && latestMark && !camera) {
    setCamera({ center: latestMark, zoom: HOME_ZOOM });
  }

  function moveCamera(nextCamera) {
    setIsSettled(true);
    setCamera(nextCamera);
  }

  return {
    camera,
    viewport,
    moveCamera,
    hasNoMarks: latestMark === null,
    /** Centres on `center`, zooming in if the map shows a whole region. */
    focusOn: (center) => moveCamera({ center, zoom: Math.max(viewport?.zoom ?? 0, HOME_ZOOM) }),
    handleViewportChange(nextViewport) {
      setViewport(nextViewport);
      if (nextViewport.isUserGesture) setIsSettled(true);
    },
  };
}
