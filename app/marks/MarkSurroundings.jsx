import { useNavigation } from '@react-navigation/native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import MarkRow from '../../components/marks/MarkRow';
import QueryState from '../../components/QueryState';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import { useLogQuery } from '../../context/queries';
import { AROUND_MARK_RADIUS_KM, LOCATION_KINDS } from '../../domain/marks';
import { formatKilometres } from '../../domain/units';

const MAX_ROW_COUNT = 4;

/** Returns the nearest of the other marks of `kinds` around `location`, and how many there are. */
async function loadNeighbors(markQueries, location, kinds) {
  const options = { kinds, limit: MAX_ROW_COUNT + 1, maxRadiusKm: AROUND_MARK_RADIUS_KM };
  const nearest = await markQueries.findNearest(location, options);
  const count = await markQueries.countNear(location, AROUND_MARK_RADIUS_KM, { kinds });
  return {
    kinds,
    marks: nearest.filter(({ id }) => id !== location.id).slice(0, MAX_ROW_COUNT),
    totalCount: kinds.includes(location.kind) ? count - 1 : count,
  };
}

function MarkSection({ title, kinds, marks, totalCount, emptyMessage, location }) {
  const navigation = useNavigation();
  const { id, name, lat, lon } = location;
  const openAll = () => navigation.push('MarksAround', { center: { id, name, lat, lon }, kinds });
  return (
    <>
      <SectionHeader
        title={title}
        actionLabel={`See all ${totalCount}`}
        onAction={totalCount > MAX_ROW_COUNT ? openAll : undefined}
      />
      <RowGroup>
        {marks.map((mark) => (
          <MarkRow key={mark.id} mark={mark} origin={location} />
        ))}
      </RowGroup>
      {marks.length === 0 && (
        <Card>
          <AppText variant="secondary" color="textMuted">
            {emptyMessage}
          </AppText>
        </Card>
      )}
    </>
  );
}

/** The sections of a mark's detail that list the nearest catches and marks. */
export default function MarkSurroundings({ location }) {
  const query = useLogQuery(
    ['surroundings', location.id, location.lat, location.lon],
    async ({ marks }) => ({
      catches: await loadNeighbors(marks, location, ['catch']),
      locations: await loadNeighbors(marks, location, LOCATION_KINDS),
    }),
  );
  const radius = formatKilometres(AROUND_MARK_RADIUS_KM);
  return (
    <QueryState query={query}>
      {({ catches, locations }) => (
        <>
          <MarkSection
            title="Catches nearby"
            {...catches}
            emptyMessage={`No catches logged within ${radius} yet.`}
            location={location}
          />
          <MarkSection
            title="Marks nearby"
            {...locations}
            emptyMessage={`No other marks within ${radius}.`}
            location={location}
          />
        </>
      )}
    </QueryState>
  );
}
