import Ionicons from '@expo/vector-icons/Ionicons';
import { useQuery } from '@tanstack/react-query';

import { HEADING_ICON, MAP_STYLE } from '../../config/map';
import { MARKER_FOREGROUND_COLOR, MARKER_KINDS } from '../../config/markKinds';
import { useTheme } from '../../context/ThemeContext';

const NO_IMAGES = {};

/** Returns the name of the heading arrow's image. The SDK never replaces a named image. */
export const getHeadingImageName = (color) => `heading-${color}`;

async function renderImages(headingColor) {
  const glyphs = [
    ...Object.entries(MARKER_KINDS).map(([kind, { icon }]) => ({
      name: `marker-${kind}`,
      icon,
      size: MAP_STYLE.selectedMarkerSize / 2,
      color: MARKER_FOREGROUND_COLOR,
    })),
    {
      name: getHeadingImageName(headingColor),
      icon: HEADING_ICON.name,
      size: MAP_STYLE.headingArrowSize,
      color: headingColor,
    },
  ];
  const entries = await Promise.all(
    glyphs.map(async ({ name, icon, size, color }) => [
      name,
      await Ionicons.getImageSource(icon, size, color),
    ]),
  );
  return Object.fromEntries(entries);
}

/** Returns the Ionicons glyphs of the markers as image sources for Mapbox's symbol layers. */
export default function useMarkerImages() {
  const { colors } = useTheme();
  const { data = NO_IMAGES } = useQuery({
    queryKey: ['markerImages', colors.text],
    queryFn: () => renderImages(colors.text),
    gcTime: Infinity,
  });
  return data;
}
