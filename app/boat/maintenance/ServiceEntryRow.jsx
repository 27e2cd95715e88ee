import { useNavigation } from '@react-navigation/native';

import ListRow from '../../../components/ListRow';
import useMaintenanceUnits from '../../../components/maintenance/useMaintenanceUnits';
import { formatCost } from '../../../domain/money';
import { formatCalendarDate } from '../../../domain/time';

/** A service entry with its cost. It opens the entry's form. */
export default function ServiceEntryRow({ entry: { id, date, description, cost } }) {
  const navigation = useNavigation();
  const { currency } = useMaintenanceUnits();
  return (
    <ListRow
      icon="construct-outline"
      title={description}
      subtitle={formatCalendarDate(date)}
      value={formatCost(cost, currency)}
      onPress={() => navigation.navigate('ServiceEntryForm', { recordId: id })}
    />
  );
}
