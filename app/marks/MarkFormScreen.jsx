import { useState } from 'react';

import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import { useLogQuery } from '../../context/queries';
import MarkForm from './MarkForm';

function EditMarkScreen({ locationId }) {
  const query = useLogQuery(['location', locationId], ({ locations }) => locations.get(locationId));
  // The form keeps the record that it opened with, so a sync that deletes it loses no typing.
  const [location, setLocation] = useState(null);
  if (!location && query.data) setLocation(query.data);
  if (location) return <MarkForm location={location} />;
  return (
    <Screen title="Edit Mark">
      <QueryState query={query} missingTitle="This mark has been deleted.">
        {() => null}
      </QueryState>
    </Screen>
  );
}

/** Adds a mark of `kind`, at `coordinates` or the GPS position, or edits `locationId`. */
export default function MarkFormScreen({ route }) {
  const { locationId, kind, coordinates } = route.params ?? {};
  return locationId ? (
    <EditMarkScreen locationId={locationId} />
  ) : (
    <MarkForm initialKind={kind} coordinates={coordinates} />
  );
}
