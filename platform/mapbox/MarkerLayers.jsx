import { CircleLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { useMemo, useRef } from 'react';
import { PixelRatio, Platform } from 'react-native';

import { MAP_STYLE } from '../../config/map';
import { CLUSTER_COLOR, MARKER_FOREGROUND_COLOR, MARKER_KINDS } from '../../config/markKinds';
import {
  CLUSTER_RADIUS,
  createMarkerFeatures,
  getMergedMarkerZoom,
} from '../../domain/map/clusters';
import { createFeatureCollection, fromLonLat } from '../../domain/map/geoJson';
import { MAX_ZOOM } from '../../domain/map/projection';
import { LABEL_FONT } from './sdk';

const COUNT = ['get', 'count'];
const IS_CLUSTER = ['>', COUNT, 1];
const IS_SINGLE = ['==', COUNT, 1];
const CLUSTER_PROPERTIES = { count: [['+', ['accumulated'], COUNT], COUNT] };
const KIND_COLOR = [
  'match',
  ['get', 'kind'],
  ...Object.entries(MARKER_KINDS).flatMap(([kind, { color }]) => [kind, color]),
  CLUSTER_COLOR,
];
// A press hits any disc that the hitbox touches, so a larger one would also hit the next marker.
const HITBOX_POINTS = 16;
// The SDK reads the hitbox in points on iOS, and in pixels on Android.
const HITBOX_SIZE = HITBOX_POINTS * (Platform.OS === 'android' ? PixelRatio.get() : 1);
const HITBOX = { width: HITBOX_SIZE, height: HITBOX_SIZE };

const createDiscStyle = (circleColor, size) => ({
  circleColor,
  circleRadius: size / 2 - MAP_STYLE.markerOutlineWidth,
  circleStrokeColor: MARKER_FOREGROUND_COLOR,
  circleStrokeWidth: MAP_STYLE.markerOutlineWidth,
});

const createGlyphStyle = (size) => ({
  iconImage: ['concat', 'marker-', ['get', 'kind']],
  iconSize: size / MAP_STYLE.selectedMarkerSize,
  iconAllowOverlap: true,
});

const COUNT_STYLE = {
  textField: [
    'step',
    COUNT,
    ['to-string', COUNT],
    1000,
    ['concat', ['to-string', ['floor', ['/', COUNT, 1000]]], 'k'],
  ],
  textFont: LABEL_FONT,
  textSize: MAP_STYLE.clusterFontSize,
  textColor: MARKER_FOREGROUND_COLOR,
  textAllowOverlap: true,
};

/** The markers, clustered by the SDK. A press zooms into a cluster or selects a marker. */
export function MarkerLayers({ markers, zoom, onMarkerPress, onZoom }) {
  const sourceRef = useRef(null);
  const shape = useMemo(() => createFeatureCollection(createMarkerFeatures(markers)), [markers]);

  async function handlePress({ features: [feature] }) {
    const source = sourceRef.current;
    const isCluster = Boolean(feature.properties.cluster);
    const nextZoom = isCluster
      ? await source.getClusterExpansionZoom(feature)
      : getMergedMarkerZoom(feature.properties, zoom);
    if (nextZoom !== null && nextZoom <= MAX_ZOOM) {
      onZoom({ center: fromLonLat(feature.geometry.coordinates), zoom: nextZoom });
      return;
    }
    const leaf = isCluster ? (await source.getClusterLeaves(feature, 1, 0)).features[0] : feature;
    // The SDK may still be drawing the previous markers, so the pressed one can be gone.
    const marker = markers.find(({ id }) => id === leaf.properties.id);
    if (marker) {
      onMarkerPress?.(marker);
    }
  }

  return (
    <ShapeSource
      ref={sourceRef}
      id="tidemark-markers"
      shape={shape}
      cluster
      clusterRadius={CLUSTER_RADIUS}
      clusterMaxZoomLevel={MAX_ZOOM}
      maxZoomLevel={MAX_ZOOM + 1}
      clusterProperties={CLUSTER_PROPERTIES}
      hitbox={HITBOX}
      onPress={handlePress}
    >
      <CircleLayer
        id="tidemark-marker-discs"
        filter={IS_SINGLE}
        style={createDiscStyle(KIND_COLOR, MAP_STYLE.markerSize)}
      />
      <SymbolLayer
        id="tidemark-marker-glyphs"
        filter={IS_SINGLE}
        style={createGlyphStyle(MAP_STYLE.markerSize)}
      />
      <CircleLayer
        id="tidemark-cluster-discs"
        filter={IS_CLUSTER}
        style={createDiscStyle(CLUSTER_COLOR, MAP_STYLE.markerSize)}
      />
      <SymbolLayer id="tidemark-cluster-counts" filter={IS_CLUSTER} style={COUNT_STYLE} />
    </ShapeSource>
  );
}

/** The selected marker, larger and above the others. */
export function SelectedMarkerLayers({ marker, onMarkerPress }) {
  return (
    <ShapeSource
      id="tidemark-selection"
      shape={createFeatureCollection(createMarkerFeatures(marker ? [marker] : []))}
      hitbox={HITBOX}
      onPress={() => marker && onMarkerPress?.(marker)}
    >
      <CircleLayer
        id="tidemark-selection-disc"
        style={createDiscStyle(KIND_COLOR, MAP_STYLE.selectedMarkerSize)}
      />
      <SymbolLayer
        id="tidemark-selection-glyph"
        style={createGlyphStyle(MAP_STYLE.selectedMarkerSize)}
      />
    </ShapeSource>
  );
}
