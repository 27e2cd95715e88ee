import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import MarkRow from '../../components/marks/MarkRow';
import RowList from '../../components/RowList';
import Screen from '../../components/Screen';
import { usePagedLogQuery } from '../../context/queries';
import { AROUND_MARK_RADIUS_KM } from '../../domain/marks';
import { formatKilometres } from '../../domain/units';

/** Every catch and mark around `center`, nearest first. */
export default function MarksAroundScreen({ route }) {
  const { center } = route.params;
  const query = usePagedLogQuery(['marksAround', center.lat, center.lon], ({ marks }, offset) =>
    marks.findNearestPage(center, { maxRadiusKm: AROUND_MARK_RADIUS_KM }, offset),
  );
  return (
    <Screen title="Around Here" isScrollable={false}>
      <RowList
        query={query}
        header={
          <AppText variant="secondary" color="textMuted">
            Within {formatKilometres(AROUND_MARK_RADIUS_KM)} of {center.name}
          </AppText>
        }
        renderRow={(mark) => <MarkRow mark={mark} origin={center} />}
        emptyState={<EmptyState icon="flag-outline" title="Nothing is saved here any more." />}
      />
    </Screen>
  );
}
