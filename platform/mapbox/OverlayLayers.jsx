import { CircleLayer, FillLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { memo } from 'react';

import { HEADING_ICON, MAP_STYLE } from '../../config/map';
import { MARKER_FOREGROUND_COLOR } from '../../config/markKinds';
import { useTheme } from '../../context/ThemeContext';
import { getTravelHeading } from '../../domain/course';
import {
  createFeature,
  createFeatureCollection,
  createPointFeature,
  getGreatCirclePoints,
  toLinePositions,
} from '../../domain/map/geoJson';
import { getHeadingImageName } from './useMarkerImages';

/** Zone polygons in their own colours, the selected one with a wider outline. */
export const ZoneLayers = memo(function ZoneLayers({ zones, selectedZoneId }) {
  const shape = createFeatureCollection(
    zones.map(({ id, polygon, color }) =>
      createFeature(polygon, {
        color,
        outlineWidth:
          id === selectedZoneId ? MAP_STYLE.selectedZoneOutlineWidth : MAP_STYLE.zoneOutlineWidth,
      }),
    ),
  );
  return (
    <ShapeSource id="tidemark-zones" shape={shape}>
      <FillLayer
        id="tidemark-zone-fills"
        style={{ fillColor: ['get', 'color'], fillOpacity: MAP_STYLE.zoneFillOpacity }}
      />
      <LineLayer
        id="tidemark-zone-outlines"
        style={{
          lineColor: ['get', 'color'],
          lineWidth: ['get', 'outlineWidth'],
          lineJoin: 'round',
        }}
      />
    </ShapeSource>
  );
});

function createLineShape(points) {
  const geometry = { type: 'LineString', coordinates: toLinePositions(points) };
  return createFeatureCollection(points.length > 1 ? [createFeature(geometry)] : []);
}

/** The dotted track travelled so far and the solid line to the target. */
export const CourseLayers = memo(function CourseLayers({ courseLine, track }) {
  const { colors } = useTheme();
  const lineStyle = { lineColor: colors.primary, lineCap: 'round', lineJoin: 'round' };
  return (
    <>
      <ShapeSource id="tidemark-track" shape={createLineShape(track)}>
        <LineLayer
          id="tidemark-track-line"
          style={{ ...lineStyle, lineWidth: MAP_STYLE.trackWidth, lineDasharray: [0.1, 2.5] }}
        />
      </ShapeSource>
      <ShapeSource
        id="tidemark-course"
        shape={createLineShape(courseLine ? getGreatCirclePoints(courseLine) : [])}
      >
        <LineLayer
          id="tidemark-course-line"
          style={{ ...lineStyle, lineWidth: MAP_STYLE.courseLineWidth }}
        />
      </ShapeSource>
    </>
  );
});

function createPositionShape(position) {
  if (!position) return createFeatureCollection([]);
  const headingDegrees = getTravelHeading(position);
  const properties =
    headingDegrees === null ? {} : { rotation: headingDegrees - HEADING_ICON.bearingDegrees };
  return createFeatureCollection([createPointFeature(position, properties)]);
}

/** The app's own fix. Mapbox's location puck is not used because it would start a second GPS watch. */
export const PositionLayers = memo(function PositionLayers({ position }) {
  const { colors } = useTheme();
  return (
    <ShapeSource id="tidemark-position" shape={createPositionShape(position)}>
      <CircleLayer
        id="tidemark-position-halo"
        style={{
          circleColor: colors.primary,
          circleOpacity: MAP_STYLE.positionHaloOpacity,
          circleRadius: MAP_STYLE.positionHaloSize / 2,
        }}
      />
      <CircleLayer
        id="tidemark-position-dot"
        filter={['!', ['has', 'rotation']]}
        style={{
          circleColor: colors.primary,
          circleRadius: MAP_STYLE.positionSize / 2 - MAP_STYLE.markerOutlineWidth,
          circleStrokeColor: MARKER_FOREGROUND_COLOR,
          circleStrokeWidth: MAP_STYLE.markerOutlineWidth + 1,
        }}
      />
    </ShapeSource>
  );
});

/** The arrow that replaces the position's dot while the boat is moving. */
export const HeadingLayer = memo(function HeadingLayer({ position }) {
  const { colors } = useTheme();
  return (
    <ShapeSource id="tidemark-heading" shape={createPositionShape(position)}>
      <SymbolLayer
        id="tidemark-heading-arrow"
        filter={['has', 'rotation']}
        style={{
          iconImage: getHeadingImageName(colors.text),
          iconRotate: ['get', 'rotation'],
          iconAllowOverlap: true,
        }}
      />
    </ShapeSource>
  );
});
