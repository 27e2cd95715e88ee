import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, shadows, spacing } from '../../config/theme';
import { useStyles } from '../../context/ThemeContext';
import IconButton from '../IconButton';
import MapButton from './MapButton';

const LONGITUDE_LABEL_CLEARANCE = 24;

/** The zoom buttons and the satellite toggle, at the top right of a map. */
function MapControls({ implementation, viewport, top, onCameraChange }) {
  const styles = useStyles(createStyles);
  const { isGridMap, isSatellite, toggleSatellite, canRetry, retry } = implementation;
  const zoomBy = (step) => onCameraChange({ center: viewport.center, zoom: viewport.zoom + step });
  return (
    <View style={[styles.controls, { top: top + LONGITUDE_LABEL_CLEARANCE }]}>
      {!isGridMap && (
        <MapButton
          icon={isSatellite ? 'map-outline' : 'earth-outline'}
          accessibilityLabel={isSatellite ? 'Show plain map' : 'Show satellite view'}
          onPress={toggleSatellite}
        />
      )}
      {canRetry && (
        <MapButton
          icon="refresh-outline"
          accessibilityLabel="Load the detailed map again"
          onPress={retry}
        />
      )}
      <View style={styles.zoomButtons}>
        <IconButton icon="add" label="Zoom in" color="text" size={22} onPress={() => zoomBy(1)} />
        <View style={styles.divider} />
        <IconButton
          icon="remove"
          label="Zoom out"
          color="text"
          size={22}
          onPress={() => zoomBy(-1)}
        />
      </View>
    </View>
  );
}

// Memoised, because its map renders on each GPS fix.
export default memo(MapControls);

const createStyles = (colors) =>
  StyleSheet.create({
    controls: {
      position: 'absolute',
      right: spacing.lg,
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: spacing.sm,
      pointerEvents: 'box-none',
    },
    zoomButtons: { borderRadius: radius.full, backgroundColor: colors.raised, ...shadows.floating },
    divider: { height: 1, marginHorizontal: spacing.md, backgroundColor: colors.border },
  });
