import MessageCard from '../../../components/MessageCard';
import SpeciesPicture from '../../../components/species/SpeciesPicture';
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
  return (
    <MessageCard
      icon="bulb-outline"
      picture={
        species?.speciesId ? <SpeciesPicture speciesId={species.speciesId} width={72} /> : null
      }
      title={headline}
      message={detail}
      onPress={pattern ? () => onOpenCatches(pattern.title, pattern.conditions) : undefined}
    />
  );
}
