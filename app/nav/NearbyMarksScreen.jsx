import { useState } from 'react';

import AreaPrompt from '../../components/area/AreaPrompt';
import AreaSelector from '../../components/area/AreaSelector';
import useArea from '../../components/area/useArea';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import KindChips from '../../components/marks/KindChips';
import NavigableMarkRow from '../../components/marks/NavigableMarkRow';
import RowList from '../../components/RowList';
import Screen from '../../components/Screen';
import { MARK_KINDS } from '../../config/markKinds';
import { useLogQuery, usePagedLogQuery } from '../../context/queries';
import { ALL_MARK_KINDS } from '../../domain/marks';

/**
 * Every mark and catch, nearest first, from the user's position or a chosen area. The route may
 * supply the `area`.
 */
export default function NearbyMarksScreen({ navigation, route }) {
  const areaState = useArea({ initialArea: route.params?.area });
  const { center } = areaState;
  const [kind, setKind] = useState(null);
  const query = usePagedLogQuery(
    ['nearbyMarks', center?.lat, center?.lon, kind],
    ({ marks }, offset) =>
      marks.findNearestPage(center, { kinds: kind ? [kind] : ALL_MARK_KINDS }, offset),
    { enabled: center !== null },
  );
  const hasNoMarks = useLogQuery(['latestMark'], ({ marks }) => marks.findLatest()).data === null;

  const header = (
    <>
      <AreaSelector areaState={areaState} />
      {center && !hasNoMarks && (
        <KindChips kinds={ALL_MARK_KINDS} value={kind} onChange={setKind} />
      )}
    </>
  );
  const emptyState =
    kind && !hasNoMarks ? (
      <EmptyState
        icon="search-outline"
        title={`No ${MARK_KINDS[kind].pluralLabel.toLowerCase()} yet`}
      >
        <Button label="Show All" variant="secondary" onPress={() => setKind(null)} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="locate-outline"
        title="No marks yet"
        message="Your waypoints, snags, moorings and catches will be listed here, nearest first."
      >
        <Button label="Add Waypoint" icon="add" onPress={() => navigation.navigate('MarkForm')} />
      </EmptyState>
    );

  return (
    <Screen title="Nearby Marks" isScrollable={false}>
      <RowList
        query={center ? query : undefined}
        items={center ? query.items : []}
        header={header}
        renderRow={(mark) => <NavigableMarkRow mark={mark} origin={center} />}
        emptyState={center ? emptyState : <AreaPrompt areaState={areaState} />}
      />
    </Screen>
  );
}
