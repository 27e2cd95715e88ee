import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import Card from '../Card';
import Touchable from '../Touchable';
import MapView from './MapView';

const ZOOM = 10.5;

/**
 * A card with a still map of one marker.
 * @param {import('../../domain/map/clusters').Marker} marker
 * @param {(() => void) | null} [onPress] Opens the full map by default; null for no action.
 */
export default function MiniMap({ marker, height = 160, onPress }) {
  const navigation = useNavigation();
  const { id, kind, name, lat, lon } = marker;
  const markers = useMemo(() => [{ id, kind, name, lat, lon }], [id, kind, name, lat, lon]);
  const camera = useMemo(() => ({ center: { lat, lon }, zoom: ZOOM }), [lat, lon]);
  const openMap = () => navigation.push('MarkMap', { marker: markers[0] });
  const map = (
    <View aria-hidden style={[styles.map, { height }]}>
      <MapView markers={markers} camera={camera} isInteractive={false} />
    </View>
  );
  return (
    <Card isFlush>
      {onPress === null ? (
        map
      ) : (
        <Touchable aria-label={`Show ${name} on the map`} onPress={() => (onPress ?? openMap)()}>
          {map}
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { pointerEvents: 'none' },
});
