import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MAP_STYLE } from '../../../config/map';
import { useTheme } from '../../../context/ThemeContext';
import { getGreatCirclePoints } from '../../../domain/map/geoJson';
import { createAreaPath, createGraticulePath, createLinePath } from '../../../domain/map/paths';

/** Land, graticule and zones, which a moving boat does not change. */
const Backdrop = memo(function Backdrop({ projection, graticule, land, zones, selectedZoneId }) {
  const { colors } = useTheme();
  const landPath = useMemo(() => createAreaPath(land, projection), [land, projection]);
  const zonePaths = useMemo(
    () =>
      zones
        .map((zone) => ({ zone, path: createAreaPath([zone], projection) }))
        .filter(({ path }) => path),
    [zones, projection],
  );
  return (
    <>
      {/* The fill covers the outline's inner half, and with it the seams between land tiles. */}
      <Path
        d={landPath}
        fill="none"
        stroke={colors.mapCoast}
        strokeWidth={MAP_STYLE.coastWidth}
        strokeLinejoin="round"
      />
      <Path testID="map-land" d={landPath} fill={colors.mapLand} fillRule="evenodd" />
      <Path d={createGraticulePath(graticule, projection)} fill="none" stroke={colors.mapGrid} />
      {zonePaths.map(({ zone, path }) => (
        <Path
          key={zone.id}
          testID="map-zone"
          d={path}
          fill={zone.color}
          fillOpacity={MAP_STYLE.zoneFillOpacity}
          fillRule="evenodd"
          stroke={zone.color}
          strokeLinejoin="round"
          strokeWidth={
            zone.id === selectedZoneId
              ? MAP_STYLE.selectedZoneOutlineWidth
              : MAP_STYLE.zoneOutlineWidth
          }
        />
      ))}
    </>
  );
});

/** Everything on the grid map that is a line or an area. */
export default function GridShapes({ courseLine, track, ...backdropProps }) {
  const { colors } = useTheme();
  const { projection } = backdropProps;
  const lineProps = { fill: 'none', stroke: colors.primary, strokeLinecap: 'round' };
  return (
    <Svg aria-hidden {...projection.size} style={StyleSheet.absoluteFill}>
      <Backdrop {...backdropProps} />
      {track.length > 1 && (
        <Path
          {...lineProps}
          testID="map-track"
          d={createLinePath(track, projection)}
          strokeWidth={MAP_STYLE.trackWidth}
          strokeDasharray={[0.1, 2.5 * MAP_STYLE.trackWidth]}
        />
      )}
      {courseLine && (
        <Path
          {...lineProps}
          testID="map-course-line"
          d={createLinePath(getGreatCirclePoints(courseLine), projection)}
          strokeWidth={MAP_STYLE.courseLineWidth}
        />
      )}
    </Svg>
  );
}
