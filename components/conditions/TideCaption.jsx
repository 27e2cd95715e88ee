import { useUnits } from '../../context/AppContext';
import { describeStation } from '../../domain/describeTide';
import { MAX_STATION_DISTANCE_KM } from '../../domain/tides';
import AppText from '../AppText';

/** The line at the foot of a summary card that names its tide `station`, or says there is none. */
export default function TideCaption({ station, isPending }) {
  const units = useUnits();
  const missingText = isPending
    ? 'Working out the tide…'
    : `No tide station within ${MAX_STATION_DISTANCE_KM} km`;
  return (
    <AppText variant="caption" color="onSummaryMuted">
      {station ? `${describeStation(station, units)} · predicted, not for navigation` : missingText}
    </AppText>
  );
}
