import { memo, useCallback, useEffect, useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { HEADING_ICON, MAP_STYLE } from '../../../config/map';
import { CLUSTER_COLOR, MARKER_FOREGROUND_COLOR, MARKER_KINDS } from '../../../config/markKinds';
import { useTheme } from '../../../context/ThemeContext';
import { getTravelHeading } from '../../../domain/course';
import { formatClusterCount } from '../../../domain/map/clusters';
import Icon from '../../Icon';
import MarkIcon from '../../marks/MarkIcon';

const { markerSize, selectedMarkerSize, positionSize, positionHaloSize } = MAP_STYLE;

const describeMarker = (marker) => `${marker.name}, ${MARKER_KINDS[marker.kind].label}`;
const createCircle = (size) => ({ width: size, height: size, borderRadius: size / 2 });

/** Centres its children on a screen point. Touches go to the map, which finds the nearest symbol. */
function Anchor({ point, children, ...accessibilityProps }) {
  const offset = positionHaloSize / 2;
  return (
    <View
      accessible
      {...accessibilityProps}
      style={[styles.anchor, { left: point.x - offset, top: point.y - offset }]}
    >
      {children}
    </View>
  );
}

function PositionDot({ point, isMoving }) {
  const { colors } = useTheme();
  return (
    <Anchor point={point} role="img" aria-label="Your position">
      <View style={[styles.halo, { backgroundColor: colors.primary }]} />
      {!isMoving && <View style={[styles.dot, { backgroundColor: colors.primary }]} />}
    </Anchor>
  );
}

function HeadingArrow({ point, headingDegrees }) {
  return (
    <Anchor point={point} aria-hidden>
      <Icon
        name={HEADING_ICON.name}
        size={MAP_STYLE.headingArrowSize}
        color="text"
        style={{ transform: [{ rotate: `${headingDegrees - HEADING_ICON.bearingDegrees}deg` }] }}
      />
    </Anchor>
  );
}

// Memoised, so that a GPS fix or a change of focus does not render hundreds of symbols again.
const SymbolLayer = memo(function SymbolLayer({ projection: { toScreenPoint }, symbols, onPress }) {
  return symbols.map((symbol) => (
    <Anchor
      key={symbol.key}
      point={toScreenPoint(symbol)}
      role={onPress ? 'button' : 'img'}
      aria-label={symbol.count > 1 ? `${symbol.count} marks` : describeMarker(symbol.marker)}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => onPress?.(symbol)}
    >
      {symbol.count > 1 ? (
        <View style={[styles.outline, styles.cluster]}>
          <Text aria-hidden allowFontScaling={false} style={styles.count}>
            {formatClusterCount(symbol.count)}
          </Text>
        </View>
      ) : (
        <MarkIcon kind={symbol.marker.kind} size={markerSize} style={styles.outline} />
      )}
    </Anchor>
  ));
});

/** The grid map's markers and clusters. The position's dot is under them, and its arrow above. */
export default function GridSymbols({
  projection,
  symbols,
  selectedMarker,
  position,
  onSymbolPress,
}) {
  const { toScreenPoint } = projection;
  const onSymbolPressRef = useRef(onSymbolPress);
  useEffect(() => {
    onSymbolPressRef.current = onSymbolPress;
  });
  const handlePress = useCallback((symbol) => onSymbolPressRef.current(symbol), []);
  const headingDegrees = position ? getTravelHeading(position) : null;
  const isMoving = headingDegrees !== null;
  return (
    <>
      {position && <PositionDot point={toScreenPoint(position)} isMoving={isMoving} />}
      <SymbolLayer
        projection={projection}
        symbols={symbols}
        onPress={onSymbolPress && handlePress}
      />
      {selectedMarker && (
        <Anchor
          point={toScreenPoint(selectedMarker)}
          role="img"
          aria-label={`Selected: ${describeMarker(selectedMarker)}`}
        >
          <MarkIcon kind={selectedMarker.kind} size={selectedMarkerSize} style={styles.outline} />
        </Anchor>
      )}
      {isMoving && <HeadingArrow point={toScreenPoint(position)} headingDegrees={headingDegrees} />}
    </>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    width: positionHaloSize,
    height: positionHaloSize,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: {
    borderWidth: MAP_STYLE.markerOutlineWidth,
    borderColor: MARKER_FOREGROUND_COLOR,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
  },
  cluster: {
    minWidth: markerSize,
    height: markerSize,
    borderRadius: markerSize / 2,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: CLUSTER_COLOR,
  },
  count: { color: MARKER_FOREGROUND_COLOR, fontSize: MAP_STYLE.clusterFontSize, fontWeight: '700' },
  halo: {
    ...createCircle(positionHaloSize),
    position: 'absolute',
    opacity: MAP_STYLE.positionHaloOpacity,
  },
  dot: {
    ...createCircle(positionSize + MAP_STYLE.markerOutlineWidth),
    borderWidth: MAP_STYLE.markerOutlineWidth + 1,
    borderColor: MARKER_FOREGROUND_COLOR,
  },
});
