/** The label, Ionicons glyph and colour of each kind of mark, in filter order. */
export const MARK_KINDS = {
  catch: { label: 'Catch', pluralLabel: 'Catches', icon: 'fish', color: '#0073B0' },
  hotspot: { label: 'Hotspot', pluralLabel: 'Hotspots', icon: 'flame', color: '#D9480F' },
  mooring: { label: 'Mooring', pluralLabel: 'Moorings', icon: 'boat', color: '#5E35B1' },
  snag: { label: 'Snag', pluralLabel: 'Snags', icon: 'warning', color: '#C62828' },
  obstacle: { label: 'Obstacle', pluralLabel: 'Obstacles', icon: 'hand-left', color: '#8D5524' },
  fish: { label: 'Fish mark', pluralLabel: 'Fish marks', icon: 'star', color: '#C2185B' },
  location: { label: 'Waypoint', pluralLabel: 'Waypoints', icon: 'flag', color: '#0F766E' },
};

/** Every kind of marker that a map draws: the user's marks, reference points and a man overboard. */
export const MARKER_KINDS = {
  ...MARK_KINDS,
  ramp: { label: 'Boat ramp', pluralLabel: 'Boat ramps', icon: 'trail-sign', color: '#455A75' },
  manOverboard: { label: 'Man overboard', icon: 'help-buoy', color: '#C62828' },
};

/** Markers keep their colours in both themes, so their glyph and outline are always white. */
export const MARKER_FOREGROUND_COLOR = '#FFFFFF';
export const CLUSTER_COLOR = '#075E8F';
