import { useMutation } from '@tanstack/react-query';
import { RefreshControl } from 'react-native';

import AreaPrompt from '../../../components/area/AreaPrompt';
import MoonOnlyCard from '../../../components/conditions/MoonOnlyCard';
import PlaceChips from '../../../components/conditions/PlaceChips';
import usePlace from '../../../components/conditions/usePlace';
import Screen from '../../../components/Screen';
import { useIsOnline, useServices } from '../../../context/AppContext';
import { useFeedback } from '../../../context/FeedbackContext';
import { useTheme } from '../../../context/ThemeContext';
import { useNow } from '../../../context/useNow';
import ConditionsPanels from './ConditionsPanels';

/** Weather, sea, tide, moon and sun for the phone's position or a saved place. */
export default function ConditionsScreen({ route }) {
  const { conditions } = useServices();
  const { colors } = useTheme();
  const { showError } = useFeedback();
  const isOnline = useIsOnline();
  const areaState = usePlace(route.params?.area);
  const now = useNow();
  const { center } = areaState;
  const refresh = useMutation({
    mutationFn: () => conditions.refresh(center),
    onError: (error) => showError('Couldn’t update the weather', error),
  });

  function handleRefresh() {
    areaState.refreshPosition();
    if (center && isOnline) refresh.mutate();
  }

  return (
    <Screen
      title="Conditions"
      refreshControl={
        <RefreshControl
          refreshing={refresh.isPending}
          tintColor={colors.primary}
          onRefresh={handleRefresh}
        />
      }
    >
      <PlaceChips areaState={areaState} />
      {center ? (
        <ConditionsPanels coordinates={center} now={now} />
      ) : (
        <>
          <AreaPrompt areaState={areaState} />
          <MoonOnlyCard now={now} />
        </>
      )}
    </Screen>
  );
}
