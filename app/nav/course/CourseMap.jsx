import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import MapButton from '../../../components/map/MapButton';
import MapView from '../../../components/map/MapView';
import { openMarkDetail } from '../../../components/marks/markRoutes';
import useViewportZones from '../../../components/zones/useViewportZones';
import { radius, spacing } from '../../../config/theme';
import { useAnchorPoint } from '../../../context/useAnchorPoint';
import { getLineBounds } from '../../../domain/courseLine';
import { getDistanceKm } from '../../../domain/geo';

const TARGET_MARKER_ID = 'target';
const TARGET_ONLY_ZOOM = 12;
// The camera fits the line again each time the boat has covered this share of it.
const REFIT_FRACTION = 0.1;
const MIN_MARGIN_KM = 0.05;

function getMarginKm(origin, target) {
  return Math.max(MIN_MARGIN_KM, getDistanceKm(origin, target) * REFIT_FRACTION);
}

/** Returns a camera that fits the line, and a new one when the boat moves on or `padding` changes. */
function useLineCamera(position, target, padding) {
  const origin = useAnchorPoint(position, position && target ? getMarginKm(position, target) : 0);
  return useMemo(() => {
    if (!target) return undefined;
    if (!origin) return { center: target, zoom: TARGET_ONLY_ZOOM };
    return { bounds: getLineBounds(origin, target, getMarginKm(origin, target)), padding };
  }, [origin, target, padding]);
}

/** The course line, track and hazards, under `children`. It follows the boat until it is moved. */
export default function CourseMap({ course, position, hazards, children }) {
  const navigation = useNavigation();
  const { target, track } = course;
  const [isFollowing, setIsFollowing] = useState(true);
  const [viewport, setViewport] = useState(null);
  const zones = useViewportZones(viewport);
  const [noticesHeight, setNoticesHeight] = useState(0);
  const padding = useMemo(() => ({ top: noticesHeight, bottom: radius.sheet }), [noticesHeight]);
  const camera = useLineCamera(position, target, padding);
  const targetMarker = useMemo(
    () => (target ? { ...target, id: TARGET_MARKER_ID } : undefined),
    [target],
  );
  const courseLine = useMemo(
    () => (position && target ? { origin: position, destination: target } : undefined),
    [position, target],
  );

  function handleViewportChange(nextViewport) {
    setViewport(nextViewport);
    if (nextViewport.isUserGesture) setIsFollowing(false);
  }

  return (
    <View style={styles.container}>
      <MapView
        accessibilityLabel="Course map"
        markers={hazards}
        selectedMarker={targetMarker}
        zones={zones}
        courseLine={courseLine}
        track={track}
        position={position}
        camera={isFollowing ? camera : undefined}
        padding={padding}
        onMarkerPress={(marker) =>
          marker.id !== TARGET_MARKER_ID && openMarkDetail(navigation, marker)
        }
        onViewportChange={handleViewportChange}
      />
      <ScrollView
        onLayout={({ nativeEvent }) => setNoticesHeight(nativeEvent.layout.height)}
        alwaysBounceVertical={false}
        style={styles.notices}
        contentContainerStyle={styles.noticesContent}
      >
        {children}
      </ScrollView>
      {!isFollowing && (
        <MapButton
          icon="scan-outline"
          accessibilityLabel="Show the whole course"
          onPress={() => setIsFollowing(true)}
          style={styles.followButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The map runs on behind the panel's rounded corners.
  container: { flex: 1, marginBottom: -radius.sheet },
  notices: { position: 'absolute', top: 0, left: 0, right: 0, maxHeight: '80%' },
  noticesContent: { gap: spacing.xs, paddingTop: spacing.sm, paddingHorizontal: spacing.md },
  followButton: { position: 'absolute', right: spacing.lg, bottom: radius.sheet + spacing.md },
});
