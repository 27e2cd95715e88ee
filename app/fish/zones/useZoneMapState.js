import { useMemo, useState } from 'react';

// About 50 km across a phone.
const AREA_ZOOM = 9.2;

/**
 * What the zone map's sheet shows, and where its camera is.
 *
 * A selection is `{ zone, camera }`, `{ parkName, coordinates }` for a point that is in no zone, or
 * `{ isList: true, camera }`. Its camera keeps its subject in view above the sheet.
 */
export default function useZoneMapState(center) {
  const areaCamera = useMemo(() => ({ center, zoom: AREA_ZOOM }), [center]);
  const [selection, setSelection] = useState(null);
  const [sheetHeight, setSheetHeight] = useState(0);
  // A move holds until the area changes.
  const [move, setMove] = useState(null);
  const moveCamera = (camera) => setMove({ center, camera: { ...camera } });

  return {
    selection,
    sheetHeight,
    camera: move && move.center === center ? move.camera : areaCamera,
    moveCamera,
    select(nextSelection) {
      setSelection(nextSelection);
      if (nextSelection?.camera) moveCamera(nextSelection.camera);
    },
    handleSheetHeightChange(height) {
      setSheetHeight(height);
      if (height > 0 && selection?.camera) moveCamera(selection.camera);
    },
  };
}
