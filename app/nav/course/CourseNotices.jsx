import Banner from '../../../components/Banner';
import GpsBanner from '../../../components/course/GpsBanner';
import useZoneStatus from '../../../components/zones/useZoneStatus';
import ZoneWarnings from '../../../components/zones/ZoneWarnings';
import { useAppStore, useStores } from '../../../context/AppContext';
import { describeManOverboard } from '../../../domain/course';
import {
  describeHazardsAhead,
  describeLandCrossing,
  describeNoEntryCrossing,
} from '../../../domain/courseLine';
import { bindNumbers } from '../../../domain/lineBreaks';
import { getDeviceTimeZone } from '../../../domain/time';

function HazardNotice() {
  const { session } = useStores();
  const hasSeenNotice = useAppStore('session', (state) => state.hasSeenHazardNotice);
  if (hasSeenNotice) return null;
  return (
    <Banner
      message="Straight line – check charts for hazards"
      actionLabel="OK"
      onAction={() => session.setState({ hasSeenHazardNotice: true })}
    />
  );
}

/**
 * The banners over the course map. None of them ever says that the line is clear.
 * @param {ReturnType<import('./useLineWarnings').default>} warnings
 */
export default function CourseNotices({ course, gps, warnings }) {
  const { manOverboard, arrivedAt, target } = course;
  const { hazardsAhead, landCrossing, noEntryCrossing, hasFailed } = warnings;
  const zoneStatus = useZoneStatus(gps.position).data;
  const isInNoEntryZone = zoneStatus?.currentZone?.kind === 'no-entry';
  return (
    <>
      {manOverboard && (
        <Banner
          tone="danger"
          icon="help-buoy"
          message={describeManOverboard(manOverboard, getDeviceTimeZone())}
        />
      )}
      {arrivedAt !== null && <Banner tone="success" message={`You reached ${target.name}`} />}
      <GpsBanner gps={gps} />
      {landCrossing && (
        <Banner
          tone="danger"
          message={bindNumbers(describeLandCrossing(gps.position, landCrossing))}
        />
      )}
      {noEntryCrossing && !isInNoEntryZone && !manOverboard && (
        <Banner
          tone="danger"
          message={bindNumbers(describeNoEntryCrossing(gps.position, noEntryCrossing))}
        />
      )}
      {hazardsAhead.length > 0 && (
        <Banner tone="warning" message={bindNumbers(describeHazardsAhead(hazardsAhead))} />
      )}
      {hasFailed && <Banner tone="warning" message="Your line couldn’t be checked for hazards" />}
      {!manOverboard && <ZoneWarnings status={zoneStatus} />}
      {!manOverboard && <HazardNotice />}
    </>
  );
}
