import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconCircle from '../../../components/IconCircle';
import SpeciesPicture from '../../../components/species/SpeciesPicture';
import Touchable from '../../../components/Touchable';
import { spacing } from '../../../config/theme';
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
  const Container = pattern ? Touchable : View;
  return (
    <Card isFlush>
      <Container
        onPress={pattern ? () => onOpenCatches(pattern.title, pattern.conditions) : undefined}
        style={styles.row}
      >
        {species?.speciesId ? (
          <SpeciesPicture speciesId={species.speciesId} width={104} />
        ) : (
          <IconCircle icon="bulb-outline" size={52} />
        )}
        <View style={styles.texts}>
          <AppText variant="strong">{headline}</AppText>
          <AppText variant="secondary" color="textMuted">
            {detail}
          </AppText>
        </View>
      </Container>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1, gap: 2 },
});
