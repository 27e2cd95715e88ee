import { useMemo, useState } from 'react';

import MapSheet from '../../../components/map/MapSheet';
import MapView from '../../../components/map/MapView';
import useViewportZones from '../../../components/zones/useViewportZones';
import ZoneSummary from '../../../components/zones/ZoneSummary';
import { useServices } from '../../../context/AppContext';
import { useFeedback } from '../../../context/FeedbackContext';
import { getBoundsAround } from '../../../domain/geo';
import { NEAR_ZONE_RADIUS_KM } from '../../../domain/zones';
import NearbyZones from './NearbyZones';
import UnzonedSpot from './UnzonedSpot';
import ZoneLegend from './ZoneLegend';

/**
 * The zones around `center`, with their legend and a sheet.
 * @param {object} spot The GPS position if `isNearMe`, else the chosen area.
 * @param {{ zone: object } | { parkName: string | null } | { isList: true } | null} selection What
 *   the sheet shows: a zone, a tapped point that is in none, or the zones nearby.
 */
export default function ZoneMap({ center, spot, isNearMe, selection, onSelect }) {
  const services = useServices();
  const { showError } = useFeedback();
  const [viewport, setViewport] = useState(null);
  const zones = useViewportZones(viewport);
  const areaCamera = useMemo(
    () => ({ bounds: getBoundsAround(center, NEAR_ZONE_RADIUS_KM) }),
    [center],
  );
  const [listFocus, setListFocus] = useState(null);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [legendHeight, setLegendHeight] = useState(0);
  const coveredHeight = Math.max(0, sheetHeight - legendHeight);
  const padding = useMemo(() => ({ bottom: coveredHeight }), [coveredHeight]);
  const areaMarker = useMemo(() => ({ ...center, id: 'area', kind: 'location' }), [center]);

  async function selectPoint(coordinates) {
    try {
      const { currentZone, parkName } = await services.zones.getStatus(coordinates);
      onSelect(currentZone ? { zone: currentZone } : { parkName });
    } catch (error) {
      showError('The zones didn’t load', error);
    }
  }

  function selectListedZone(zone) {
    setListFocus({ center, camera: { bounds: zone.bounds } });
    onSelect({ zone });
  }

  function renderSelection() {
    if (selection.zone) return <ZoneSummary zone={selection.zone} />;
    if (selection.isList) return <NearbyZones origin={spot} onSelect={selectListedZone} />;
    return <UnzonedSpot parkName={selection.parkName} />;
  }

  return (
    <>
      <MapView
        accessibilityLabel="Map of zones"
        zones={zones}
        selectedZoneId={selection?.zone?.id}
        position={isNearMe ? spot : null}
        selectedMarker={isNearMe ? null : areaMarker}
        camera={listFocus?.center === center ? listFocus.camera : areaCamera}
        padding={padding}
        onPress={selectPoint}
        onMarkerPress={selectPoint}
        onViewportChange={setViewport}
      />
      <ZoneLegend
        zones={zones}
        onShowList={() => onSelect({ isList: true })}
        onLayout={({ nativeEvent }) => setLegendHeight(nativeEvent.layout.height)}
      />
      <MapSheet
        isOpen={selection !== null}
        onClose={() => onSelect(null)}
        onHeightChange={setSheetHeight}
      >
        {selection && renderSelection()}
      </MapSheet>
    </>
  );
}
