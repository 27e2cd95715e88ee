import AppText from '../../../components/AppText';
import TideStationNote from '../../../components/conditions/TideStationNote';
import { useTideStation } from '../../../context/useConditions';
import { MAX_STATION_DISTANCE_KM } from '../../../domain/tides';

/** Names the station that the tide of a catch at `coordinates` is predicted from, if there is one. */
export default function TideSource({ coordinates }) {
  const { data: station, isPending } = useTideStation(coordinates);
  if (isPending) return null;
  if (station)
    return <TideStationNote coordinates={coordinates} station={station} hasHeights={false} />;
  return (
    <AppText variant="secondary" color="textMuted">
      This phone has no tide station within {MAX_STATION_DISTANCE_KM} km of this catch.
    </AppText>
  );
}
