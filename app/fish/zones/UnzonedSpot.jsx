import AppText from '../../../components/AppText';

/**
 * What is known of a tapped point that is in no zone, as the content of a `MapSheet`.
 * @param {string | null} parkName The park whose data covers the point.
 */
export default function UnzonedSpot({ parkName }) {
  return (
    <>
      <AppText variant="section" role="heading">
        {parkName ? 'Not in a restricted zone' : 'No zone data here'}
      </AppText>
      <AppText color="textMuted">
        {parkName
          ? `Going by ${parkName}, this spot is open to fishing. Other closures, and size and bag limits, may apply.`
          : 'Tidemark has no zoning for this spot. It may still be a green zone, so check the official maps.'}
      </AppText>
    </>
  );
}
