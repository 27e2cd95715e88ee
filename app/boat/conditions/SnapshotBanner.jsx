import Banner from '../../../components/Banner';
import { useUnits } from '../../../context/AppContext';
import { formatDistanceAway } from '../../../domain/describeTide';
import { getPlaceKey } from '../../../domain/forecast';
import { formatAge } from '../../../domain/time';

/** Says why the weather is not fresh, how old the saved `snapshot` is, and where it is for. */
export default function SnapshotBanner({ snapshot, view: { status, coordinates, now }, onRetry }) {
  const units = useUnits();
  const isFromNearby = snapshot && snapshot.placeKey !== getPlaceKey(coordinates);

  function describeSnapshot() {
    if (!snapshot) return 'Tides, moon and sun still work.';
    const origin = isFromNearby
      ? ` for a spot ${formatDistanceAway(snapshot.distanceKm, units)}`
      : '';
    return `Showing the forecast saved ${formatAge(now - Date.parse(snapshot.fetchedAt))}${origin}.`;
  }

  // With no snapshot, the weather card says that the phone is offline.
  if (status === 'offline' && snapshot) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        message={`Offline. ${describeSnapshot()}`}
      />
    );
  }
  if (status === 'failed') {
    return (
      <Banner
        tone="warning"
        message={`Couldn’t update. ${describeSnapshot()}`}
        actionLabel="Retry"
        onAction={onRetry}
      />
    );
  }
  return isFromNearby ? <Banner message={describeSnapshot()} /> : null;
}
