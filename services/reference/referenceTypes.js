/**
 * The reference types. `loadBundled` returns the copy that ships with the app;
 * it calls `require` so that a seed file is parsed only when a screen needs it.
 */
export const REFERENCE_TYPES = {
  'emergency-contacts': {
    label: 'Emergency numbers',
    loadBundled: () => require('../../assets/seed/emergency_contacts.json'),
  },
  species: { label: 'Species', loadBundled: () => require('../../assets/seed/species.json') },
  knots: { label: 'Knots', loadBundled: () => require('../../assets/seed/knots.json') },
  'tide-stations': {
    label: 'Tide stations',
    loadBundled: () => require('../../assets/seed/tide_stations.json'),
  },
  coastline: { label: 'Coastline' },
  zones: { label: 'Marine park zones' },
  'zone-coverage': { label: 'Marine park outlines' },
  ramps: { label: 'Boat ramps' },
};

/** The types in download order. Those of a group are stored together or not at all. */
export const DOWNLOAD_GROUPS = [
  ['emergency-contacts'],
  // Coverage without its zones would show a green zone as open water.
  ['zone-coverage', 'zones'],
  ['ramps'],
  ['species'],
  ['knots'],
  ['tide-stations'],
  ['coastline'],
];
