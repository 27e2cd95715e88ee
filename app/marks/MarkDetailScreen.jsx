import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import NavigateHereButton from '../../components/course/NavigateHereButton';
import DetailRow from '../../components/DetailRow';
import IconButton from '../../components/IconButton';
import MiniMap from '../../components/map/MiniMap';
import MarkRow from '../../components/marks/MarkRow';
import { toCourseTarget } from '../../components/marks/markRoutes';
import PhotoGallery from '../../components/PhotoGallery';
import QueryState from '../../components/QueryState';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ShareMarkRows from '../../components/transfer/ShareMarkRows';
import { MARK_KINDS } from '../../config/markKinds';
import { spacing } from '../../config/theme';
import { useServices, useUnits } from '../../context/AppContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useLogQuery } from '../../context/queries';
import { useConfirmDeletion } from '../../context/useConfirmDeletion';
import { useListOrigin } from '../../context/useListOrigin';
import { formatLatitude, formatLongitude } from '../../domain/coordinates';
import { bindNumbers } from '../../domain/lineBreaks';
import { capitalizeText } from '../../domain/text';
import { formatRelativeDate, getTimeZone } from '../../domain/time';
import { formatDepth } from '../../domain/units';
import MarkSurroundings from './MarkSurroundings';

function MarkFacts({ location }) {
  const navigation = useNavigation();
  const units = useUnits();
  const { name, lat, lon, mooring, createdAt } = location;
  return (
    <RowGroup>
      <DetailRow
        icon="location-outline"
        label="Position"
        value={bindNumbers(`${formatLatitude(lat)}  ${formatLongitude(lon)}`)}
      />
      {mooring && (
        <DetailRow icon="boat-outline" label="Type" value={capitalizeText(mooring.type)} />
      )}
      {mooring && mooring.depthM !== null && (
        <DetailRow icon="water-outline" label="Depth" value={formatDepth(mooring.depthM, units)} />
      )}
      <DetailRow
        icon="calendar-outline"
        label="Saved"
        value={formatRelativeDate(createdAt, getTimeZone(location))}
      />
      <DetailRow
        icon="partly-sunny-outline"
        label="Tide and weather here"
        onPress={() => navigation.push('Conditions', { area: { name, lat, lon } })}
      />
    </RowGroup>
  );
}

function MarkDetail({ location }) {
  const navigation = useNavigation();
  const { locations } = useServices();
  const { showError, showSuccess } = useFeedback();
  const confirmDeletion = useConfirmDeletion();
  const origin = useListOrigin();
  const { label } = MARK_KINDS[location.kind];

  async function deleteMark() {
    if (!(await confirmDeletion(location.name, 'Catches logged here keep their position.'))) return;
    try {
      await locations.remove(location.id);
      showSuccess(`${label} deleted`);
      navigation.goBack();
    } catch (error) {
      showError('Not deleted', error);
    }
  }

  return (
    <>
      <Card isFlush>
        {location.photos.length > 0 && <PhotoGallery photos={location.photos} />}
        <MarkRow mark={location} origin={origin} subtitle={label} onPress={null} />
      </Card>
      <MiniMap marker={location} height={180} />
      <MarkFacts location={location} />
      {location.notes !== '' && (
        <Card style={styles.notes}>
          <AppText variant="secondary" color="textMuted">
            Notes
          </AppText>
          <AppText selectable>{location.notes}</AppText>
        </Card>
      )}
      <MarkSurroundings location={location} />
      <ShareMarkRows location={location} />
      <Button
        label={`Delete ${label}`}
        icon="trash-outline"
        variant="dangerText"
        onPress={deleteMark}
      />
    </>
  );
}

/** One location, with the catches and marks around it. */
export default function MarkDetailScreen({ navigation, route }) {
  const { locationId } = route.params;
  const query = useLogQuery(['location', locationId], ({ locations }) => locations.get(locationId));
  const editButton = query.data && (
    <IconButton
      icon="create-outline"
      label="Edit"
      onPress={() => navigation.navigate('MarkForm', { locationId })}
    />
  );
  return (
    <Screen
      title={query.data?.name ?? 'Mark'}
      actions={editButton}
      footer={query.data && <NavigateHereButton target={toCourseTarget(query.data)} />}
    >
      <QueryState query={query} missingTitle="This mark has been deleted.">
        {(location) => <MarkDetail location={location} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.xs },
});
