import Button from '../Button';
import EmptyState from '../EmptyState';
import LoadingState from '../LoadingState';

/**
 * What a Near Me screen shows while it has no centre, with a way on.
 * @param {ReturnType<import('./useArea').default>} areaState
 */
export default function AreaPrompt({ areaState }) {
  const { status, requestAccess, selectNearMe, chooseArea } = areaState;
  const chooseAreaButton = (
    <Button label="Choose Area" icon="map-outline" variant="secondary" onPress={chooseArea} />
  );
  if (status === 'denied') {
    return (
      <EmptyState
        icon="navigate-outline"
        title="Location is off"
        message="Allow Tidemark to use your location to see what’s near you, or choose an area instead."
      >
        <Button label="Allow Location" icon="locate-outline" onPress={requestAccess} />
        {chooseAreaButton}
      </EmptyState>
    );
  }
  if (status === 'unavailable') {
    return (
      <EmptyState
        icon="navigate-outline"
        tone="warning"
        title="No GPS fix yet"
        message="Check that location is on for this phone, or choose an area instead."
      >
        <Button label="Try Again" icon="refresh-outline" onPress={selectNearMe} />
        {chooseAreaButton}
      </EmptyState>
    );
  }
  return <LoadingState message="Finding you…" />;
}
