import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import { usePlatform, useUnits } from '../../context/AppContext';
import { useLogQuery } from '../../context/queries';
import { createNewMarkValues, createStoredMarkValues } from '../../domain/markForm';
import MarkForm from './MarkForm';

/** Adds a mark of `kind`, at `coordinates` or the GPS position, or edits `locationId`. */
export default function MarkFormScreen({ route }) {
  const { locationId, kind = 'location', coordinates, draft } = route.params ?? {};
  const { createId } = usePlatform();
  const units = useUnits();
  // Read once: a sync while the form is open must not replace it.
  const query = useLogQuery(['markForm', route.key], ({ locations }) => locations.get(locationId), {
    enabled: Boolean(locationId),
    staleTime: 'static',
  });

  if (locationId && !query.data && !draft) {
    return (
      <Screen title="Edit Mark">
        <QueryState query={query} missingTitle="This mark has been deleted." />
      </Screen>
    );
  }
  const createValues = () =>
    locationId
      ? createStoredMarkValues(query.data, units)
      : createNewMarkValues({ id: createId(), kind, coordinates, units });
  return <MarkForm isNew={!locationId} createValues={createValues} />;
}
