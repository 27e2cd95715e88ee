import { useNavigation } from '@react-navigation/native';

import Button from '../../../components/Button';
import DetailRow from '../../../components/DetailRow';
import IconButton from '../../../components/IconButton';
import useMaintenanceUnits from '../../../components/maintenance/useMaintenanceUnits';
import QueryState from '../../../components/QueryState';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import SectionHeader from '../../../components/SectionHeader';
import { useLogQuery } from '../../../context/queries';
import { formatVolume } from '../../../domain/fuelUnits';
import { calculateTripRates } from '../../../domain/maintenance/consumption';
import { formatMoney, toCents } from '../../../domain/money';
import { formatDecimal } from '../../../domain/numbers';
import { formatClockTime, formatDate } from '../../../domain/time';
import AveragesCard from './AveragesCard';
import DeleteRecordButton from './DeleteRecordButton';
import EndTripButton from './EndTripButton';
import FuelEntryRow from './FuelEntryRow';

function TripFacts({ trip }) {
  const { fuelUnit, currency } = useMaintenanceUnits();
  const { start, end, timeZone, engineHours, distanceNm, litres, fuelEntries } = trip;
  const formatTime = (time) => `${formatDate(time, timeZone)}, ${formatClockTime(time, timeZone)}`;
  const hasClockTimes = start !== end;
  const fuelCents = fuelEntries.reduce((sum, { cost }) => sum + toCents(cost ?? 0), 0);
  const facts = [
    ['calendar-outline', 'Date', !hasClockTimes && formatDate(start, timeZone)],
    ['calendar-outline', 'Start', hasClockTimes && formatTime(start)],
    ['flag-outline', 'End', hasClockTimes && (end ? formatTime(end) : 'Under way')],
    ['timer-outline', 'Engine hours', engineHours && `${formatDecimal(engineHours)} h`],
    ['navigate-outline', 'Distance', distanceNm && `${formatDecimal(distanceNm)} nm`],
    ['water-outline', 'Fuel', litres && formatVolume(litres, fuelUnit)],
    ['wallet-outline', 'Fuel cost', fuelCents && formatMoney(fuelCents, currency)],
  ];
  return (
    <RowGroup>
      {facts.map(
        ([icon, label, value]) =>
          value && <DetailRow key={label} icon={icon} label={label} value={value} />,
      )}
    </RowGroup>
  );
}

function AddFuelEntryButton({ trip: { id, vesselId }, variant }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Add Fill-up"
      icon="add"
      variant={variant}
      onPress={() => navigation.navigate('FuelEntryForm', { vesselId, tripId: id })}
    />
  );
}

function TripDetail({ trip }) {
  const navigation = useNavigation();
  const { id, fuelEntries } = trip;
  return (
    <>
      <AveragesCard averages={calculateTripRates(trip)} />
      <TripFacts trip={trip} />
      {fuelEntries.length > 0 && <SectionHeader title="Fill-ups" />}
      <RowGroup>
        {fuelEntries.map((entry) => (
          <FuelEntryRow key={entry.id} entry={{ ...entry, tripName: null }} />
        ))}
      </RowGroup>
      {trip.end === null && <AddFuelEntryButton trip={trip} variant="secondary" />}
      <DeleteRecordButton type="trip" recordId={id} onDeleted={navigation.goBack} />
    </>
  );
}

/** One trip, with its consumption and its fill-ups. */
export default function TripDetailScreen({ navigation, route }) {
  const { tripId } = route.params;
  const query = useLogQuery(['trip', tripId], ({ maintenance }) => maintenance.getTrip(tripId));
  const editButton = query.data && (
    <IconButton
      icon="create-outline"
      label="Edit"
      onPress={() => navigation.navigate('TripForm', { recordId: tripId })}
    />
  );
  const MainButton = query.data?.end === null ? EndTripButton : AddFuelEntryButton;
  return (
    <Screen
      title={query.data?.name || 'Trip'}
      actions={editButton}
      footer={query.data && <MainButton trip={query.data} />}
    >
      <QueryState query={query} missingTitle="This trip has been deleted.">
        {(trip) => <TripDetail trip={trip} />}
      </QueryState>
    </Screen>
  );
}
