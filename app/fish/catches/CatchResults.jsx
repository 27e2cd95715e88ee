import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import CatchRow from '../../../components/catches/CatchRow';
import EmptyState from '../../../components/EmptyState';
import RowList from '../../../components/RowList';
import { useLogQuery, usePagedLogQuery } from '../../../context/queries';
import { formatCatchCount } from '../../../domain/text';

function describeNoMatch({ text, area, methodType }) {
  if (area) return 'Try a wider circle, or another area.';
  if (text) return 'Search looks in the species, lure, technique, bottom and notes.';
  return methodType ? `No ${methodType} catches logged yet.` : undefined;
}

// A text or area search is not counted ahead, since that would read the whole log.
function describeCount(filter, query, totalCount) {
  if (!filter.text && !filter.area) return formatCatchCount(totalCount);
  const loadedCount = formatCatchCount(query.items.length);
  const count = query.hasNextPage ? `More than ${loadedCount}` : loadedCount;
  return filter.area ? `${count}, nearest first` : count;
}

/** The catches that match `filter`, loaded a page at a time, below the controls in `header`. */
export default function CatchResults({ filter, header, onClearText }) {
  const { speciesName, methodType } = filter;
  const query = usePagedLogQuery(['catches', filter], ({ catches }, offset) =>
    catches.search(filter, offset),
  );
  const { data: totalCount = 0 } = useLogQuery(
    ['catchCount', speciesName, methodType],
    ({ catches }) => catches.count({ speciesName, methodType }),
  );
  const countText = query.items.length > 0 && (
    <AppText variant="secondary" color="textMuted">
      {describeCount(filter, query, totalCount)}
    </AppText>
  );
  return (
    <RowList
      query={query}
      header={
        (header || countText) && (
          <>
            {header}
            {countText}
          </>
        )
      }
      renderRow={(record) => <CatchRow record={record} isMethodShown={Boolean(methodType)} />}
      emptyState={
        <EmptyState
          icon="search-outline"
          title="No catches match."
          message={describeNoMatch(filter)}
        >
          {filter.text ? (
            <Button label="Clear Search" variant="secondary" onPress={onClearText} />
          ) : null}
        </EmptyState>
      }
    />
  );
}
