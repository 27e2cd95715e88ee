import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import PositionGate from '../../../components/conditions/PositionGate';
import RatingFish from '../../../components/conditions/RatingFish';
import SplitLine from '../../../components/conditions/SplitLine';
import TideCaption from '../../../components/conditions/TideCaption';
import TideChart from '../../../components/conditions/TideChart';
import useAlmanacToday from '../../../components/conditions/useAlmanacToday';
import useTideDay from '../../../components/conditions/useTideDay';
import SummaryCard from '../../../components/SummaryCard';
import { spacing } from '../../../config/theme';
import { useNow } from '../../../context/useNow';
import { findBestPeriod, formatPeriod, RATING_LABELS } from '../../../domain/almanac';
import { MOON_PHASE_LABELS } from '../../../domain/moon';

const CHART_HEIGHT = 88;

/** The text for the first bite time of the day after `day`. */
function NextDayPeriod({ coordinates, day }) {
  const { solunarPeriods, timeZone } = useAlmanacToday(coordinates, day.end);
  const [firstPeriod] = solunarPeriods;
  return firstPeriod ? `Next ${formatPeriod(firstPeriod, timeZone)}` : 'No bite times';
}

function TodayCard({ coordinates, onPress }) {
  const now = useNow();
  const day = useAlmanacToday(coordinates, now);
  const { station, tide, isPending } = useTideDay(coordinates, day);
  const bestPeriod = findBestPeriod(day.solunarPeriods, now);

  return (
    <SummaryCard onPress={onPress} style={styles.card}>
      <View>
        <SplitLine>
          <AppText variant="secondary" color="onSummaryMuted">
            Today · {MOON_PHASE_LABELS[day.moon.moonPhase]}
          </AppText>
          <RatingFish value={day.rating.value} />
        </SplitLine>
        <SplitLine>
          <AppText variant="title" color="onSummary">
            {RATING_LABELS[day.rating.value]}
          </AppText>
          <AppText variant="secondary" color="onSummaryMuted">
            {bestPeriod ? (
              `Best ${formatPeriod(bestPeriod, day.timeZone)}`
            ) : (
              <NextDayPeriod coordinates={coordinates} day={day} />
            )}
          </AppText>
        </SplitLine>
      </View>
      {(tide || isPending) && (
        <View style={styles.chart}>
          {tide && <TideChart day={day} tide={tide} now={now} height={CHART_HEIGHT} isOnSummary />}
        </View>
      )}
      <TideCaption station={station} isPending={isPending} />
    </SummaryCard>
  );
}

/** Today's rating, best bite time and tide curve at the phone's position, for Fish home. */
export default function AlmanacSummaryCard({ onPress }) {
  return (
    <PositionGate
      title="Today’s fishing"
      icon="moon-outline"
      subject="tides and bite times"
      onPress={onPress}
    >
      {(coordinates) => <TodayCard coordinates={coordinates} onPress={onPress} />}
    </PositionGate>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.md },
  chart: { height: CHART_HEIGHT, marginHorizontal: -spacing.lg },
});
