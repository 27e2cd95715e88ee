import { useNavigation } from '@react-navigation/native';

import CatchRow from '../../../components/catches/CatchRow';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import { useLogQuery } from '../../../context/queries';
import { formatCalendarDate } from '../../../domain/time';

const MAX_ROW_COUNT = 3;

/** The latest catches of `date`, 'YYYY-MM-DD'; nothing on a day with none. */
export default function DayCatches({ date }) {
  const navigation = useNavigation();
  const filter = { firstDate: date, lastDate: date };
  const { data } = useLogQuery(['dayCatches', date], ({ insights }) =>
    insights.searchCatches(filter),
  );
  const records = data?.items ?? [];
  if (records.length === 0) return null;

  const title = formatCalendarDate(date);
  const openAll = () => navigation.push('InsightCatches', { title, scope: 'All species', filter });
  return (
    <>
      <SectionHeader
        title="Your catches"
        actionLabel="See all"
        onAction={records.length > MAX_ROW_COUNT ? openAll : undefined}
      />
      <RowGroup>
        {records.slice(0, MAX_ROW_COUNT).map((record) => (
          <CatchRow key={record.id} record={record} />
        ))}
      </RowGroup>
    </>
  );
}
