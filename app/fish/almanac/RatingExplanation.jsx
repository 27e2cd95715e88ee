import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Panel from '../../../components/conditions/Panel';
import { spacing } from '../../../config/theme';
import { MAX_RATING } from '../../../domain/almanac';
import { formatCount } from '../../../domain/text';

function describeMoonOffset({ moonOffsetDays, nearestPhase }) {
  const dayCount = Math.round(moonOffsetDays);
  return dayCount === 0
    ? `The day of the ${nearestPhase} moon`
    : `About ${formatCount(dayCount, 'day')} from the ${nearestPhase} moon`;
}

function ScoreRow({ reason, points, maximumPoints }) {
  return (
    <View accessible style={styles.row}>
      <AppText variant="secondary" style={styles.reason}>
        {reason}
      </AppText>
      <AppText variant="label">
        {points} of {maximumPoints}
      </AppText>
    </View>
  );
}

/** Shows how a day's `rating` adds up, and explains the method. */
export default function RatingExplanation({ rating }) {
  const { hasTwilightPeriod } = rating;
  return (
    <Panel title="How the rating works">
      <View style={styles.rows}>
        <ScoreRow
          reason={describeMoonOffset(rating)}
          points={rating.moonPoints}
          maximumPoints={MAX_RATING - 1}
        />
        <ScoreRow
          reason={`${hasTwilightPeriod ? 'A' : 'No'} bite time near sunrise or sunset`}
          points={hasTwilightPeriod ? 1 : 0}
          maximumPoints={1}
        />
      </View>
      <AppText variant="secondary" color="textMuted">
        Days score higher near a new or full moon, when tides run hardest. Major bites are the two
        hours around the moon passing overhead or underfoot, and minor bites the hour around
        moonrise or moonset. It’s an old rule of thumb, and it knows nothing of the weather.
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  reason: { flex: 1 },
});
