import { useStaleFixAge } from '../../context/useStaleFixAge';
import { formatFixAge } from '../../domain/course';
import { describePoorAccuracy, hasPoorAccuracy } from '../../domain/positionInput';
import Banner from '../Banner';

/**
 * Says why the live position is missing, old or inaccurate. Renders nothing for a good fix.
 * @param {ReturnType<import('../../context/usePosition').useLivePosition>} gps
 */
export default function GpsBanner({ gps }) {
  const { position, status, requestAccess } = gps;
  const staleAgeMs = useStaleFixAge(position);
  const ageText = staleAgeMs === null ? '' : ` Last fix ${formatFixAge(staleAgeMs)} ago.`;

  if (status === 'denied' || status === 'undetermined') {
    return (
      <Banner
        tone="warning"
        message={`Tidemark can’t see your location.${ageText}`}
        actionLabel="Allow"
        onAction={requestAccess}
      />
    );
  }
  if (!position && status === 'unavailable') {
    const message = 'No GPS fix yet. Check that location is on and the sky is in view.';
    return <Banner tone="warning" message={message} />;
  }
  if (!position) return <Banner icon="locate" message="Finding you…" />;
  if (staleAgeMs !== null) {
    if (status === 'locating')
      return <Banner tone="warning" icon="locate" message={`Finding you…${ageText}`} />;
    return <Banner tone="danger" message={`GPS lost.${ageText}`} />;
  }
  if (hasPoorAccuracy(position)) {
    return <Banner tone="warning" message={describePoorAccuracy(position)} />;
  }
  return null;
}
