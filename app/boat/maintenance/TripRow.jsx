import { useNavigation } from '@react-navigation/native';

import Badge from '../../../components/Badge';
import ListRow from '../../../components/ListRow';
import useMaintenanceUnits from '../../../components/maintenance/useMaintenanceUnits';
import { calculateTripRates } from '../../../domain/maintenance/consumption';
import { describeTrip, getTripTitle } from '../../../domain/maintenance/labels';
import { formatRates } from './rateStatistics';

/** A trip with whichever of its rates can be calculated. It opens the trip's detail. */
export default function TripRow({ trip }) {
  const navigation = useNavigation();
  const { fuelUnit } = useMaintenanceUnits();
  const [value, valueCaption] = formatRates(calculateTripRates(trip), fuelUnit);
  return (
    <ListRow
      icon="compass-outline"
      title={getTripTitle(trip)}
      badge={trip.end === null && <Badge label="Under way" tone="success" />}
      subtitle={describeTrip(trip)}
      value={value}
      valueCaption={valueCaption}
      onPress={() => navigation.push('TripDetail', { tripId: trip.id })}
    />
  );
}
