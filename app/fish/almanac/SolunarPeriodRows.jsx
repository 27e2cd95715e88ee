import DetailRow from '../../../components/DetailRow';
import RowGroup from '../../../components/RowGroup';
import { formatPeriod } from '../../../domain/almanac';

/** The major and minor bite times of an almanac `day`. */
export default function SolunarPeriodRows({ day: { solunarPeriods, timeZone } }) {
  const formatPeriods = (type) =>
    solunarPeriods
      .filter((period) => period.type === type)
      .map((period) => formatPeriod(period, timeZone))
      .join(', ') || 'None';

  return (
    <RowGroup>
      <DetailRow icon="fish" label="Major bite" value={formatPeriods('major')} />
      <DetailRow icon="fish-outline" label="Minor bite" value={formatPeriods('minor')} />
    </RowGroup>
  );
}
