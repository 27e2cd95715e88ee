import { useNavigation } from '@react-navigation/native';

import ListRow from '../../../components/ListRow';
import useMaintenanceUnits from '../../../components/maintenance/useMaintenanceUnits';
import { formatVolume } from '../../../domain/fuelUnits';
import { formatCost } from '../../../domain/money';
import { formatOil } from '../../../domain/premix';
import { formatCalendarDate } from '../../../domain/time';

/** A fill-up with its trip, cost and oil. It opens the fill-up's form. */
export default function FuelEntryRow({ entry }) {
  const navigation = useNavigation();
  const { fuelUnit, currency } = useMaintenanceUnits();
  const { id, date, litres, cost, premixRatio, tripName } = entry;
  return (
    <ListRow
      icon="water-outline"
      title={formatVolume(litres, fuelUnit)}
      subtitle={[formatCalendarDate(date), tripName].filter(Boolean).join(' · ')}
      value={formatCost(cost, currency)}
      valueCaption={premixRatio && `${formatOil(litres, premixRatio, fuelUnit)} oil`}
      onPress={() => navigation.navigate('FuelEntryForm', { recordId: id })}
    />
  );
}
