import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { MAP_STYLE } from '../../../config/map';
import { useTheme } from '../../../context/ThemeContext';
import { TILE_SIZE, toWorldPoint } from '../../../domain/map/projection';

const LABEL_HEIGHT = 16;
const LABEL_GAP = 4;
const SCALE_BAR_CLEARANCE = 52;

/** A label that slides along one edge of the map with its line, and hides outside min..max. */
function EdgeLabel({ text, axis, worldValue, liveCamera, length, min, max, style }) {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    const offset = worldValue - camera[axis];
    const wrappedOffset = axis === 'x' ? offset - Math.round(offset) : offset;
    const screenValue = length / 2 + wrappedOffset * TILE_SIZE * 2 ** camera.zoom;
    return {
      opacity: screenValue >= min && screenValue <= max ? 1 : 0,
      transform: [axis === 'x' ? { translateX: screenValue } : { translateY: screenValue }],
    };
  });
  return (
    <Animated.Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.label, { color: colors.textMuted }, style, animatedStyle]}
    >
      {text}
    </Animated.Text>
  );
}

/** Longitudes along the top edge of the grid map and latitudes along its left edge. */
function GraticuleLabels({ graticule, liveCamera, size, padding }) {
  const { top = 0, bottom = 0 } = padding;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {graticule.meridians.map(({ lon, label }) => (
        <EdgeLabel
          key={label}
          text={label}
          axis="x"
          worldValue={toWorldPoint({ lat: 0, lon }).x}
          liveCamera={liveCamera}
          length={size.width}
          min={0}
          max={size.width - 64}
          style={{ top: top + LABEL_GAP }}
        />
      ))}
      {graticule.parallels.map(({ lat, label }) => (
        <EdgeLabel
          key={label}
          text={label}
          axis="y"
          worldValue={toWorldPoint({ lat, lon: 0 }).y}
          liveCamera={liveCamera}
          length={size.height}
          min={top + 2 * LABEL_HEIGHT + LABEL_GAP}
          max={size.height - bottom - SCALE_BAR_CLEARANCE}
          style={{ top: -LABEL_HEIGHT }}
        />
      ))}
    </View>
  );
}

// Memoised, because its map renders on each GPS fix.
export default memo(GraticuleLabels);

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  label: {
    position: 'absolute',
    left: LABEL_GAP,
    fontSize: MAP_STYLE.graticuleFontSize,
    lineHeight: LABEL_HEIGHT,
    fontVariant: ['tabular-nums'],
  },
});
