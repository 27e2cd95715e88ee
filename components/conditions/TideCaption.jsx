import { useUnits } from '../../context/AppContext';
import { describeStation } from '../../domain/describeTide';
import { MAXIMUM_STATION_DISTANCE_KM } from '../../domain/tides';
import AppText from '../AppText';

/** The line at the foot of a summary card that names its tide `station`, or says there is none. */
export default function TideCaption({ station, style }) {
  const units = useUnits();
  return (
    <AppText variant="caption" color="onSummaryMuted" style={style}>
      {station
        ? `${describeStation(station, units)} · predicted, not for navigation`
        : `No tide station within ${MAXIMUM_STATION_DISTANCE_KM} km`}
    </AppText>
  );
}
