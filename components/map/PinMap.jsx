import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useStyles } from '../../context/ThemeContext';
import { formatLatitude, formatLongitude } from '../../domain/coordinates';
import AppText from '../AppText';
import Button from '../Button';
import Icon from '../Icon';
import LiveMapView from './LiveMapView';
import LocateButton from './LocateButton';
import useHomeCamera from './useHomeCamera';
import useViewportMarkers from './useViewportMarkers';

const PIN_SIZE = 44;
const TARGET_SIZE = 8;

/** A map that the user moves under a fixed pin, with a button that confirms the pin's position. */
export default function PinMap({ initialCoordinates, confirmLabel, onConfirm }) {
  const styles = useStyles(createStyles);
  const { camera, viewport, moveCamera, focusOn, handleViewportChange } =
    useHomeCamera(initialCoordinates);
  const markers = useViewportMarkers(viewport).data;
  const center = viewport?.center;
  const movePin = ({ lat, lon }) => moveCamera({ center: { lat, lon } });

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <LiveMapView
          markers={markers}
          shouldPrompt={false}
          camera={camera}
          onPress={movePin}
          onLongPress={movePin}
          onMarkerPress={movePin}
          onViewportChange={handleViewportChange}
        />
        <View style={[StyleSheet.absoluteFill, styles.pinLayer]}>
          <View style={styles.target} />
          <View style={styles.pin}>
            <View style={styles.pinBacking} />
            <Icon name="location" color="danger" size={PIN_SIZE} />
          </View>
        </View>
        <LocateButton onLocate={focusOn} style={styles.locateButton} />
      </View>
      <View style={styles.footer}>
        <View>
          {center && (
            <View style={styles.coordinates}>
              <AppText variant="strong">{formatLatitude(center.lat)}</AppText>
              <AppText variant="strong">{formatLongitude(center.lon)}</AppText>
            </View>
          )}
          <AppText variant="secondary" color="textMuted" style={styles.centered}>
            Tap or drag the map to move the pin.
          </AppText>
        </View>
        <Button label={confirmLabel} isDisabled={!center} onPress={() => onConfirm(center)} />
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    fill: { flex: 1 },
    pinLayer: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
    pin: { position: 'absolute', bottom: '50%', alignItems: 'center' },
    // Fills the hole in the glyph, through which a marker would show.
    pinBacking: {
      position: 'absolute',
      top: PIN_SIZE / 5,
      width: PIN_SIZE / 2.5,
      height: PIN_SIZE / 2.5,
      backgroundColor: colors.surface,
    },
    target: {
      width: TARGET_SIZE,
      height: TARGET_SIZE,
      borderRadius: TARGET_SIZE / 2,
      borderWidth: 1.5,
      borderColor: colors.surface,
      backgroundColor: colors.text,
    },
    locateButton: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
    footer: { padding: spacing.lg, gap: spacing.md },
    coordinates: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      columnGap: spacing.md,
    },
    centered: { textAlign: 'center' },
  });
