import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import NavigateHereButton from '../../../components/course/NavigateHereButton';
import IconButton from '../../../components/IconButton';
import MiniMap from '../../../components/map/MiniMap';
import { toCourseTarget } from '../../../components/marks/markRoutes';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import SpeciesGuideLink from '../../../components/species/SpeciesGuideLink';
import { useServices } from '../../../context/AppContext';
import { useFeedback } from '../../../context/FeedbackContext';
import { useLogQuery } from '../../../context/queries';
import { useConfirmDeletion } from '../../../context/useConfirmDeletion';
import { useNow } from '../../../context/useNow';
import { getRepeatPreset } from '../../../domain/catchForm';
import { HOUR_MS } from '../../../domain/time';
import CatchFacts from './CatchFacts';
import CatchSummaryCard from './CatchSummaryCard';
import ShareSheet from './ShareSheet';

const TRIP_DURATION_MS = 12 * HOUR_MS;

function CatchDetail({ record }) {
  const navigation = useNavigation();
  const { catches } = useServices();
  const { showError, showSuccess } = useFeedback();
  const confirmDeletion = useConfirmDeletion();
  const now = useNow();
  const [isShareOpen, setIsShareOpen] = useState(false);
  const { id, lat, lon, speciesName } = record;
  const marker = lat !== null && { id, kind: 'catch', name: speciesName, lat, lon };
  // Soon after a catch the user is still fishing there; later the likely action is going back.
  const isNavigationPrimary = marker && now - Date.parse(record.caughtAt) > TRIP_DURATION_MS;

  const renderNavigateButton = (variant) =>
    marker && <NavigateHereButton target={toCourseTarget(marker)} variant={variant} />;
  const renderRepeatButton = (variant) => (
    <Button
      label="Log Another"
      icon="add-circle-outline"
      variant={variant}
      onPress={() => navigation.navigate('CatchForm', getRepeatPreset(record))}
    />
  );

  async function deleteCatch() {
    if (!(await confirmDeletion('this catch'))) return;
    try {
      await catches.remove(id);
      showSuccess('Catch deleted');
      navigation.goBack();
    } catch (error) {
      showError('The catch wasn’t deleted', error);
    }
  }

  return (
    <>
      <CatchSummaryCard record={record} />
      <ButtonRow>
        {isNavigationPrimary ? renderNavigateButton('primary') : renderRepeatButton('primary')}
        <Button
          label="Share"
          icon="share-outline"
          variant="secondary"
          onPress={() => setIsShareOpen(true)}
        />
      </ButtonRow>
      <CatchFacts record={record} />
      {record.notes !== '' && (
        <Card>
          <AppText selectable>{record.notes}</AppText>
        </Card>
      )}
      {marker && <MiniMap marker={marker} />}
      {isNavigationPrimary ? renderRepeatButton('secondary') : renderNavigateButton('secondary')}
      <SpeciesGuideLink speciesId={record.speciesId} speciesName={speciesName} />
      <Button
        label="Delete Catch"
        icon="trash-outline"
        variant="dangerText"
        onPress={deleteCatch}
      />
      {isShareOpen && <ShareSheet record={record} onClose={() => setIsShareOpen(false)} />}
    </>
  );
}

/** Everything about the catch with the route's `catchId`. */
export default function CatchDetailScreen({ navigation, route }) {
  const { catchId } = route.params;
  const query = useLogQuery(['catch', catchId], ({ catches }) => catches.get(catchId));
  const editButton = query.data && (
    <IconButton
      icon="create-outline"
      label="Edit"
      onPress={() => navigation.navigate('CatchForm', { catchId })}
    />
  );
  return (
    <Screen key={catchId} title={query.data?.speciesName ?? 'Catch'} actions={editButton}>
      <QueryState query={query} missingTitle="This catch was deleted">
        {(record) => <CatchDetail record={record} />}
      </QueryState>
    </Screen>
  );
}
