import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import SpeciesPicture from '../../../components/species/SpeciesPicture';
import SummaryCard from '../../../components/SummaryCard';
import { useIsTextLarge } from '../../../context/useFontScale';
import {
  findStrongestPattern,
  MIN_PATTERN_CATCH_COUNT,
  MIN_PATTERN_DAY_COUNT,
} from '../../../domain/insights';
import { formatCatchCount, formatCount } from '../../../domain/text';

function describeMissingPattern({ catchCount, dayCount }) {
  const sample = `${formatCatchCount(catchCount)} over ${formatCount(dayCount, 'day')}`;
  if (catchCount >= MIN_PATTERN_CATCH_COUNT && dayCount >= MIN_PATTERN_DAY_COUNT) {
    return {
      headline: 'No clear pattern yet',
      detail: `No time, tide or moon stands out in your ${sample}`,
    };
  }
  return {
    headline: 'Too early to call',
    detail: `A pattern takes ${MIN_PATTERN_CATCH_COUNT} catches over ${MIN_PATTERN_DAY_COUNT} days. You have ${sample}.`,
  };
}

/** The strongest pattern in one sentence, or why there is none. */
export default function PatternCard({ summary, onOpenCatches }) {
  const { conditionCounts, dayCount, species } = summary;
  const pattern = findStrongestPattern(conditionCounts, dayCount, species?.speciesName ?? null);
  const { headline, detail } = pattern ?? describeMissingPattern(summary);
  const isTextLarge = useIsTextLarge();
  const picture = species?.speciesId ? (
    <SpeciesPicture speciesId={species.speciesId} width={72} />
  ) : (
    <Icon name="bulb-outline" color="aqua" size={36} />
  );
  return (
    <SummaryCard
      onPress={pattern ? () => onOpenCatches(pattern.title, pattern.conditions) : undefined}
      style={styles.card}
    >
      {!isTextLarge && picture}
      <View style={styles.texts}>
        <AppText variant="section" color="onSummary">
          {headline}
        </AppText>
        <AppText variant="secondary" color="onSummaryMuted">
          {detail}
        </AppText>
      </View>
      {pattern && <Icon name="chevron-forward" color="onSummaryMuted" size={18} />}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', minHeight: 96 },
  texts: { flex: 1, gap: 2 },
});
