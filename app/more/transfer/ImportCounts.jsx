import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import StatisticRow from '../../../components/StatisticRow';
import { formatNumber } from '../../../domain/text';

/** A file's name over how many of its records are new and, if any, saved already or skipped. */
export default function ImportCounts({ fileName, newLabel = 'New', counts }) {
  const statistics = [
    [newLabel, counts.newCount],
    ['Already saved', counts.duplicateCount],
    ['Can’t import', counts.skipped.length],
  ]
    .filter(([label, count]) => label === newLabel || count > 0)
    .map(([label, count]) => ({ label, parts: [{ value: formatNumber(count) }] }));
  return (
    <Card>
      <AppText variant="strong" numberOfLines={2}>
        {fileName}
      </AppText>
      <StatisticRow statistics={statistics} />
    </Card>
  );
}
