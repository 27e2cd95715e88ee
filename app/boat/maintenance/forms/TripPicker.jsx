import Icon from '../../../../components/Icon';
import ListRow from '../../../../components/ListRow';
import RowGroup from '../../../../components/RowGroup';
import RowList from '../../../../components/RowList';
import { usePagedLogQuery } from '../../../../context/queries';
import { describeTrip, getTripTitle } from '../../../../domain/maintenance/labels';

function OptionRow({ isSelected, ...props }) {
  const trailing = isSelected && <Icon name="checkmark-circle" />;
  return <ListRow role="radio" aria-checked={isSelected} trailing={trailing} {...props} />;
}

/** Picks a new trip, one of a vessel's trips, or none, for which it calls `onPickTrip(null)`. */
export default function TripPicker({ vesselId, tripLink, onPickTrip, onPickNew }) {
  const query = usePagedLogQuery(['tripPicker', vesselId], ({ maintenance }, offset) =>
    maintenance.getTripPage(vesselId, offset),
  );
  const header = (
    <RowGroup>
      <OptionRow
        icon="add"
        title="New trip"
        isSelected={Boolean(tripLink?.isNew)}
        onPress={onPickNew}
      />
      <OptionRow
        icon="remove"
        title="No trip"
        isSelected={!tripLink}
        onPress={() => onPickTrip(null)}
      />
    </RowGroup>
  );
  return (
    <RowList
      query={query}
      header={header}
      renderRow={(trip) => (
        <OptionRow
          icon="compass-outline"
          title={getTripTitle(trip)}
          subtitle={describeTrip(trip)}
          isSelected={trip.id === tripLink?.id}
          onPress={() => onPickTrip(trip)}
        />
      )}
    />
  );
}
