import { useNavigation } from '@react-navigation/native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import MarkRow from '../../components/marks/MarkRow';
import QueryState from '../../components/QueryState';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import { AROUND_MARK_RADIUS_KM } from '../../domain/marks';
import { formatKilometres } from '../../domain/units';
import useMarksAround from './useMarksAround';

const MAX_ROW_COUNT = 4;

function MarkSection({ title, marks, emptyMessage, location }) {
  const navigation = useNavigation();
  const { name, lat, lon } = location;
  const openAll = () => navigation.push('MarksAround', { center: { name, lat, lon } });
  return (
    <>
      <SectionHeader
        title={title}
        actionLabel={`See all ${marks.length}`}
        onAction={marks.length > MAX_ROW_COUNT ? openAll : undefined}
      />
      <RowGroup>
        {marks.slice(0, MAX_ROW_COUNT).map((mark) => (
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
  const query = useMarksAround(location);
  const radius = formatKilometres(AROUND_MARK_RADIUS_KM);
  return (
    <QueryState query={query}>
      {(marks) => (
        <>
          <MarkSection
            title="Catches nearby"
            marks={marks.filter(({ kind }) => kind === 'catch')}
            emptyMessage={`No catches logged within ${radius} yet.`}
            location={location}
          />
          <MarkSection
            title="Marks nearby"
            marks={marks.filter(({ id, kind }) => kind !== 'catch' && id !== location.id)}
            emptyMessage={`No other marks within ${radius}.`}
            location={location}
          />
        </>
      )}
    </QueryState>
  );
}
