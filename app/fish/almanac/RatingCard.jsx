import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../../components/AppText';
import MoonDisc from '../../../components/conditions/MoonDisc';
import RatingFish from '../../../components/conditions/RatingFish';
import SummaryCard from '../../../components/SummaryCard';
import { spacing } from '../../../config/theme';
import { useFontScale } from '../../../context/useFontScale';
import { RATING_LABELS } from '../../../domain/almanac';
import { describeMoon } from '../../../domain/moon';

const MIN_REGULAR_WIDTH = 360;

/** The rating and the moon of an almanac `day` at latitude `lat`. */
export default function RatingCard({ day: { moon, rating }, lat }) {
  const isCompact = useWindowDimensions().width / useFontScale() < MIN_REGULAR_WIDTH;
  return (
    <SummaryCard style={styles.card}>
      <View>
        <MoonDisc moon={moon} lat={lat} size={isCompact ? 64 : 88} />
      </View>
      <View style={styles.texts}>
        <AppText variant="statistic" color="onSummary">
          {RATING_LABELS[rating.value]}
        </AppText>
        <RatingFish value={rating.value} size={20} />
        <AppText variant="secondary" color="onSummaryMuted">
          {describeMoon(moon)}
        </AppText>
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xs, alignItems: 'flex-start' },
});
