import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import MarkRow from '../../components/marks/MarkRow';
import RowList from '../../components/RowList';
import Screen from '../../components/Screen';
import { usePagedLogQuery } from '../../context/queries';
import { AROUND_MARK_RADIUS_KM } from '../../domain/marks';
import { formatKilometres } from '../../domain/units';

/** The other marks around the mark `center`, nearest first: of `kinds`, or of every kind. */
export default function MarksAroundScreen({ route }) {
  const { center, kinds } = route.params;
  const query = usePagedLogQuery(
    ['marksAround', center.lat, center.lon, kinds],
    ({ marks }, offset) =>
      marks.findNearestPage(center, { kinds, maxRadiusKm: AROUND_MARK_RADIUS_KM }, offset),
  );
  return (
    <Screen title="Around Here" isScrollable={false}>
      <RowList
        query={query}
        items={query.items.filter(({ id }) => id !== center.id)}
        header={
          <AppText variant="secondary" color="textMuted">
            Within {formatKilometres(AROUND_MARK_RADIUS_KM)} of {center.name}
          </AppText>
        }
        renderRow={(mark) => <MarkRow mark={mark} origin={center} />}
        emptyState={<EmptyState icon="flag-outline" title="Nothing else is saved here" />}
      />
    </Screen>
  );
}
