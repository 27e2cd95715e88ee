import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import ProgressBar from '../../components/ProgressBar';
import QueryState from '../../components/QueryState';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import { spacing } from '../../config/theme';
import { useAppStore, useIsOnline, useStores } from '../../context/AppContext';
import { useFeedback } from '../../context/FeedbackContext';
import { bindNumbers } from '../../domain/lineBreaks';
import { formatAreaSize } from '../../domain/map/offlineAreas';
import { formatDate, getDeviceTimeZone } from '../../domain/time';
import useAreaDownload from './useAreaDownload';

function describeArea(area, fraction) {
  if (fraction !== undefined) return `Saving… ${Math.floor(fraction * 100)}%`;
  if (!area.isComplete) return 'Not fully saved';
  const size = `${Math.max(1, Math.round(area.sizeBytes / 1e6))} MB`;
  return `${formatAreaSize(area.bounds)} · ${size} · ${formatDate(area.createdAt, getDeviceTimeZone())}`;
}

function OfflineAreaRow({ area }) {
  const { offlineAreas } = useStores();
  const fraction = useAppStore('offlineAreas', (state) => state.progressById[area.id]);
  const isOnline = useIsOnline();
  const { confirm, showError } = useFeedback();
  const downloadArea = useAreaDownload();
  const isDownloading = fraction !== undefined;
  const isStopped = !isDownloading && !area.isComplete;

  async function deleteArea() {
    const isConfirmed = await confirm({
      title: `Delete ${area.name}?`,
      message: 'Only the saved map is removed. Your marks stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { remove } = offlineAreas.getState();
    await remove(area).catch((error) => showError('Not deleted', error));
  }

  return (
    <View>
      <ListRow
        icon={area.includesSatellite ? 'earth-outline' : 'map-outline'}
        tone={isStopped ? 'warning' : 'primary'}
        title={area.name}
        subtitle={bindNumbers(describeArea(area, fraction))}
        trailing={
          <IconButton
            icon="trash-outline"
            label={`Delete ${area.name}`}
            color="textMuted"
            size={22}
            onPress={deleteArea}
          />
        }
      />
      {isDownloading && (
        <View style={styles.status}>
          <ProgressBar fraction={fraction} label={`Saving ${area.name}`} />
        </View>
      )}
      {isStopped && (
        <View style={styles.status}>
          {isOnline ? (
            <Button label="Resume" variant="secondary" onPress={() => downloadArea(area)} />
          ) : (
            <Banner tone="warning" message="You’re offline. Connect to resume." />
          )}
        </View>
      )}
    </View>
  );
}

/** The areas whose map is saved on this phone, newest first, with the progress of each download. */
export default function OfflineAreaList() {
  const { offlineAreas } = useStores();
  const areas = useAppStore('offlineAreas', (state) => state.areas);
  const query = useQuery({ queryKey: ['offlineAreas'], queryFn: offlineAreas.getState().load });
  return (
    <>
      <SectionHeader title="Saved for offline" />
      <QueryState query={query}>
        {() =>
          areas.length === 0 ? (
            <EmptyState
              icon="cloud-download-outline"
              title="No saved areas yet"
              message="On the Map tab, move to where you’re heading and tap the download button."
            />
          ) : (
            <RowGroup>
              {areas.map((area) => (
                <OfflineAreaRow key={area.id} area={area} />
              ))}
            </RowGroup>
          )
        }
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
