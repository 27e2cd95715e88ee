import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useTheme } from '../../../context/ThemeContext';
import { createClusterIndex } from '../../../domain/map/clusters';
import { getGraticule } from '../../../domain/map/graticule';
import { createProjection } from '../../../domain/map/projection';
import GraticuleLabels from './GraticuleLabels';
import GridCanvas from './GridCanvas';
import GridShapes from './GridShapes';
import GridSymbols from './GridSymbols';
import useGridCamera, { OVERSCAN } from './useGridCamera';
import createGridGesture from './createGridGesture';

const PRESS_RADIUS = 26;

function findNearestSymbol(symbols, point, projection) {
  const [nearest] = symbols
    .map((symbol) => {
      const { x, y } = projection.toScreenPoint(symbol);
      return { symbol, distance: Math.hypot(x - point.x, y - point.y) };
    })
    .filter(({ distance }) => distance <= PRESS_RADIUS)
    .sort((first, second) => first.distance - second.distance);
  return nearest?.symbol;
}

function MeasuredGridMap(props) {
  const { size, markers, selectedMarker, isInteractive, onMarkerPress } = props;
  const { colors } = useTheme();
  const gridCamera = useGridCamera(props);
  const { view, liveCamera } = gridCamera;

  const overscan = isInteractive ? OVERSCAN : 0;
  const projection = useMemo(
    () =>
      createProjection(view, {
        width: size.width + 2 * overscan,
        height: size.height + 2 * overscan,
      }),
    [view, size, overscan],
  );
  const graticule = useMemo(() => getGraticule(projection.bounds, projection.zoom), [projection]);
  const clusterIndex = useMemo(() => createClusterIndex(markers), [markers]);
  const symbols = useMemo(
    () => clusterIndex.getSymbols(projection.bounds, projection.zoom),
    [clusterIndex, projection],
  );

  function handleSymbolPress(symbol) {
    const { zoom, marker } = clusterIndex.resolvePress(symbol, view.zoom);
    if (marker) {
      onMarkerPress?.(marker);
    } else {
      gridCamera.moveTo({ center: { lat: symbol.lat, lon: symbol.lon }, zoom }, true);
    }
  }

  function handlePress(point) {
    const liveProjection = createProjection(gridCamera.getLiveView(), size);
    if (selectedMarker && findNearestSymbol([selectedMarker], point, liveProjection)) {
      onMarkerPress?.(selectedMarker);
      return;
    }
    const symbol = findNearestSymbol(symbols, point, liveProjection);
    if (symbol) {
      handleSymbolPress(symbol);
    } else {
      props.onPress?.(liveProjection.toCoordinates(point));
    }
  }

  function handleLongPress(point) {
    props.onLongPress?.(createProjection(gridCamera.getLiveView(), size).toCoordinates(point));
  }

  const gesture = createGridGesture(gridCamera, size, handlePress, handleLongPress);

  const viewKey = `${view.center.lat} ${view.center.lon} ${view.zoom}`;
  const canvasProps = { projection, liveCamera, overscan };

  // Two canvases, so that the labels are above the land and below the symbols.
  const content = (
    <View testID="grid-map" style={[styles.map, { backgroundColor: colors.mapWater }]}>
      <GridCanvas key={`shapes ${viewKey}`} {...canvasProps}>
        <GridShapes
          projection={projection}
          graticule={graticule}
          land={props.land}
          zones={props.zones}
          selectedZoneId={props.selectedZoneId}
          courseLine={props.courseLine}
          track={props.track}
        />
      </GridCanvas>
      {isInteractive && (
        <GraticuleLabels
          graticule={graticule}
          liveCamera={liveCamera}
          size={size}
          padding={props.padding}
        />
      )}
      <GridCanvas key={`symbols ${viewKey}`} {...canvasProps}>
        <GridSymbols
          projection={projection}
          symbols={symbols}
          selectedMarker={selectedMarker}
          position={props.position}
          onSymbolPress={isInteractive ? handleSymbolPress : null}
        />
      </GridCanvas>
    </View>
  );
  return isInteractive ? <GestureDetector gesture={gesture}>{content}</GestureDetector> : content;
}

/**
 * The map that needs no network: a graticule, land outlines, zones and marks.
 * @param {import('../MapView').MapImplementationProps} props
 */
export default function GridMap(props) {
  return props.size && <MeasuredGridMap {...props} />;
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
});
