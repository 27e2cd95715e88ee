import { keepPreviousData } from '@tanstack/react-query';

import { useLogQuery } from '../../context/queries';
import { useListOrigin } from '../../context/useListOrigin';
import ListRow from '../ListRow';
import QueryState from '../QueryState';
import RowGroup from '../RowGroup';
import SectionHeader from '../SectionHeader';
import NavigableMarkRow from './NavigableMarkRow';

const ROW_COUNT = 3;

/**
 * A home screen's section with the nearest locations of `kinds`, or with no fix the first by name.
 * @param {string} pluralNoun What the locations are called, such as 'moorings'.
 */
export default function NearestMarks({ kinds, pluralNoun, emptyMessage, onShowAll }) {
  const origin = useListOrigin();
  const filter = { kinds, limit: ROW_COUNT };
  const query = useLogQuery(
    ['nearestMarks', kinds, origin],
    ({ locations }) => (origin ? locations.findNearest(origin, filter) : locations.search(filter)),
    { placeholderData: keepPreviousData },
  );

  return (
    <>
      <SectionHeader
        title={`${origin ? 'Nearest' : 'Your'} ${pluralNoun}`}
        actionLabel="See all"
        onAction={query.data?.length > 0 ? onShowAll : undefined}
      />
      <QueryState query={query}>
        {(marks) => (
          <RowGroup>
            {marks.map((mark) => (
              <NavigableMarkRow key={mark.id} mark={mark} origin={origin} />
            ))}
            {marks.length === 0 && (
              <ListRow
                icon="bookmark-outline"
                title={`No ${pluralNoun} yet`}
                subtitle={emptyMessage}
              />
            )}
          </RowGroup>
        )}
      </QueryState>
    </>
  );
}
