import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

/**
 * Moves and scales a drawing made for `projection` to where the live camera sees it.
 *
 * Give it a new `key` for each view. The drawing and its transform then mount in the same frame;
 * an update would reach the UI thread a frame after the drawing, and the map would jump.
 */
export default function GridCanvas({ projection, liveCamera, overscan, children }) {
  const { origin, worldSize, zoom, size } = projection;
  const animatedStyle = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    const scale = 2 ** (camera.zoom - zoom);
    const offsetX = origin.x - camera.x;
    return {
      transform: [
        { translateX: (offsetX - Math.round(offsetX)) * worldSize * scale },
        { translateY: (origin.y - camera.y) * worldSize * scale },
        { scale },
      ],
    };
  });
  return (
    <Animated.View
      style={[styles.canvas, size, { left: -overscan, top: -overscan }, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', pointerEvents: 'none' },
});
