/** Sizes, in points, and opacities that the grid map and the Mapbox map share. */
export const MAP_STYLE = {
  markerSize: 32,
  selectedMarkerSize: 44,
  markerOutlineWidth: 2,
  clusterFontSize: 13,
  graticuleFontSize: 11,
  positionSize: 16,
  positionHaloSize: 48,
  positionHaloOpacity: 0.2,
  headingArrowSize: 26,
  courseLineWidth: 4,
  trackWidth: 2.5,
  coastWidth: 2,
  zoneFillOpacity: 0.28,
  zoneOutlineWidth: 1.5,
  selectedZoneOutlineWidth: 3.5,
};

/** Ionicons' `navigate` glyph points north-east. */
export const HEADING_ICON = { name: 'navigate', bearingDegrees: 45 };

export const CAMERA_ANIMATION_MS = 300;

const createCamera = (lat, lon, zoom) => ({ center: { lat, lon }, zoom });

const REGION_CAMERAS = {
  'AU-QLD': createCamera(-19.8, 149.3, 4.7),
  'AU-NSW': createCamera(-33, 151, 5),
  'AU-ACT': createCamera(-35.4, 149.8, 6.5),
  'AU-VIC': createCamera(-38, 145.4, 5),
  'AU-TAS': createCamera(-42, 146.6, 5.5),
  'AU-SA': createCamera(-34.5, 136.5, 4.7),
  'AU-WA': createCamera(-25, 119, 3.7),
  'AU-NT': createCamera(-13.5, 133.5, 4.7),
  NZ: createCamera(-41, 172.8, 4.2),
  GB: createCamera(54.5, -3.5, 4.2),
  US: createCamera(37, -96, 2),
};
const WORLD_CAMERA = createCamera(-15, 140, 2);

/** Returns the camera for a map that has no position or mark to show. */
export const getRegionCamera = (regionCode) => REGION_CAMERAS[regionCode] ?? WORLD_CAMERA;
