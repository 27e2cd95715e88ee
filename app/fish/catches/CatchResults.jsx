import AppText from '../../../components/AppText';
import CatchRow from '../../../components/catches/CatchRow';
import EmptyState from '../../../components/EmptyState';
import RowList from '../../../components/RowList';
import { useLogQuery, usePagedLogQuery } from '../../../context/queries';
import { formatCatchCount } from '../../../domain/text';

function NoMatchState({ message = 'Try fewer words, or another tab.' }) {
  return <EmptyState icon="search-outline" title="No catches match." message={message} />;
}

// A text or area search is not counted ahead, since that would read the whole log.
function describeCount(filter, query, totalCount) {
  if (!filter.text && !filter.area) return formatCatchCount(totalCount);
  const loadedCount = formatCatchCount(query.items.length);
  const count = query.hasNextPage ? `More than ${loadedCount}` : loadedCount;
  return filter.area ? `${count}, nearest first` : count;
}

/** The catches that match `filter`, loaded a page at a time, below the controls in `header`. */
export default function CatchResults({ filter, header }) {
  const { speciesName, methodType } = filter;
  const query = usePagedLogQuery(['catches', filter], ({ catches }, offset) =>
    catches.search(filter, offset),
  );
  const { data: totalCount = 0 } = useLogQuery(
    ['catchCount', speciesName, methodType],
    ({ catches }) => catches.count({ speciesName, methodType }),
  );
  return (
    <RowList
      query={query}
      header={
        <>
          {header}
          {query.items.length > 0 && (
            <AppText variant="secondary" color="textMuted">
              {describeCount(filter, query, totalCount)}
            </AppText>
          )}
        </>
      }
      renderRow={(record) => <CatchRow record={record} isMethodShown={Boolean(methodType)} />}
      emptyState={<NoMatchState message={filter.area && 'Try a wider circle, or another area.'} />}
    />
  );
}
