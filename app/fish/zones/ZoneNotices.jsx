import Banner from '../../../components/Banner';
import useZoneStatus from '../../../components/zones/useZoneStatus';
import ZoneWarnings from '../../../components/zones/ZoneWarnings';

/**
 * Says whether `spot` is in or beside a zone, clear of the park's zones, or has no zone data.
 * @param {boolean} isNearMe Whether `spot` is the user's GPS position.
 */
export default function ZoneNotices({ spot, isNearMe, onShowRules }) {
  const { data: status, error, refetch } = useZoneStatus(spot);
  if (error) {
    return (
      <Banner
        tone="danger"
        message="The zones didn’t load."
        actionLabel="Retry"
        onAction={refetch}
      />
    );
  }
  if (!status) return null;

  const subject = isNearMe ? 'You are' : 'This spot is';
  const isClear = status.parkName && !status.currentZone && !status.adjacentZone;
  return (
    <>
      <ZoneWarnings status={status} subject={subject} onShowRules={onShowRules} />
      {isClear && (
        <Banner
          tone="success"
          message={`${subject} outside the park’s restricted zones. Other closures may apply.`}
        />
      )}
      {!status.parkName && (
        <Banner
          tone="warning"
          icon="help-circle"
          message="No zone data for this spot. It may still be a green zone, so check the official maps."
        />
      )}
    </>
  );
}
