import { useState } from 'react';

import AreaPrompt from '../../components/area/AreaPrompt';
import AreaSelector from '../../components/area/AreaSelector';
import useArea from '../../components/area/useArea';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import MarkRow from '../../components/marks/MarkRow';
import RowList from '../../components/RowList';
import Screen from '../../components/Screen';
import { usePagedLogQuery } from '../../context/queries';
import { useListOrigin } from '../../context/useListOrigin';
import { NEAR_MOORING_RADIUS_KM } from '../../domain/marks';

const kinds = ['mooring'];

/** The saved moorings, nearest first where the position is known, and those within 10 km. */
export default function MooringsScreen({ navigation }) {
  const [isShowingAll, setIsShowingAll] = useState(true);
  const areaState = useArea({ shouldPrompt: !isShowingAll });
  const listOrigin = useListOrigin();
  const origin = isShowingAll ? listOrigin : areaState.center;
  const maxRadiusKm = isShowingAll ? undefined : NEAR_MOORING_RADIUS_KM;
  const needsArea = !isShowingAll && !origin;

  const query = usePagedLogQuery(
    ['moorings', origin?.lat, origin?.lon, maxRadiusKm],
    ({ locations }, offset) =>
      origin
        ? locations.findNearestPage(origin, { kinds, maxRadiusKm }, offset)
        : locations.searchPage({ kinds }, offset),
    { enabled: !needsArea },
  );

  const emptyState = isShowingAll ? (
    <EmptyState
      icon="boat-outline"
      title="No moorings yet"
      message="Save a buoy, pen, anchorage or jetty, and steer back to it any time."
    />
  ) : (
    <EmptyState
      icon="boat-outline"
      title={`No moorings within ${NEAR_MOORING_RADIUS_KM} km`}
      message="Only your saved moorings are listed."
    >
      <Button label="Show Saved" variant="secondary" onPress={() => setIsShowingAll(true)} />
    </EmptyState>
  );
  const saveButton = (
    <Button
      label="Save Mooring"
      icon="add"
      onPress={() => navigation.navigate('MarkForm', { kind: 'mooring' })}
    />
  );

  return (
    <Screen title="Moorings" isScrollable={false} footer={saveButton}>
      <RowList
        query={needsArea ? undefined : query}
        items={needsArea ? [] : query.items}
        header={
          <AreaSelector
            areaState={areaState}
            allOption={{ label: 'Saved', isSelected: isShowingAll, onChange: setIsShowingAll }}
          />
        }
        renderRow={(mooring) => <MarkRow mark={mooring} origin={origin} />}
        emptyState={needsArea ? <AreaPrompt areaState={areaState} /> : emptyState}
      />
    </Screen>
  );
}
