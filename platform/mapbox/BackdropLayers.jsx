import { FillLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { memo } from 'react';

import { MAP_STYLE } from '../../config/map';
import { useTheme } from '../../context/ThemeContext';
import { getLongitudeSpan } from '../../domain/geo';
import { createFeature, createFeatureCollection } from '../../domain/map/geoJson';
import { getGraticule } from '../../domain/map/graticule';
import { getPrefetchBounds } from '../../domain/map/projection';
import { LABEL_FONT } from './sdk';

const MAX_LINE_LAT = 85;

/**
 * The downloaded land, just above the style's background at index 0. Tiles paint over it, so it
 * shows where there are none. The fill covers the seams in the outline between land tiles.
 */
export const LandLayers = memo(function LandLayers({ land }) {
  const { colors } = useTheme();
  const shape = createFeatureCollection(land.map(({ polygon }) => createFeature(polygon)));
  return (
    <ShapeSource id="tidemark-land" shape={shape}>
      <LineLayer
        id="tidemark-coast"
        layerIndex={1}
        style={{ lineColor: colors.mapCoast, lineWidth: MAP_STYLE.coastWidth, lineJoin: 'round' }}
      />
      <FillLayer
        id="tidemark-land-fill"
        aboveLayerID="tidemark-coast"
        style={{ fillColor: colors.mapLand, fillAntialias: false }}
      />
    </ShapeSource>
  );
});

function createGraticuleShape(viewport) {
  const bounds = getPrefetchBounds(viewport.bounds);
  const { parallels, meridians } = getGraticule(bounds, viewport.zoom);
  const eastLon = bounds.minLon + getLongitudeSpan(bounds);
  const southLat = Math.max(bounds.minLat, -MAX_LINE_LAT);
  const northLat = Math.min(bounds.maxLat, MAX_LINE_LAT);
  const createLine = (label, ...coordinates) =>
    createFeature({ type: 'LineString', coordinates }, { label });
  return createFeatureCollection([
    ...parallels.map(({ lat, label }) => createLine(label, [bounds.minLon, lat], [eastLon, lat])),
    ...meridians.map(({ lon, label }) => createLine(label, [lon, southLat], [lon, northLat])),
  ]);
}

/** Labelled lines of latitude and longitude in and around the viewport. */
export const GraticuleLayers = memo(function GraticuleLayers({ viewport }) {
  const { colors } = useTheme();
  return (
    <ShapeSource id="tidemark-graticule" shape={createGraticuleShape(viewport)}>
      <LineLayer id="tidemark-graticule-lines" style={{ lineColor: colors.mapGrid }} />
      <SymbolLayer
        id="tidemark-graticule-labels"
        style={{
          symbolPlacement: 'line',
          symbolSpacing: 500,
          textField: ['get', 'label'],
          textFont: LABEL_FONT,
          textSize: MAP_STYLE.graticuleFontSize,
          textColor: colors.textMuted,
          textHaloColor: colors.mapWater,
          textHaloWidth: 1,
        }}
      />
    </ShapeSource>
  );
});
