/** Known faults of @neaps/tide-database and @neaps/tide-predictor, and their corrections. */

/** TICON constituents that the predictor defines differently from TICON, or not at all. */
export const UNSUPPORTED_TICON_CONSTITUENTS = new Set(
  '3N2 3L2 M1 M3 S3 T3 R3 SGM 2MK5 2MO5'.split(' '),
);

export const FAULTY_STATION_PATTERNS = [
  // Queensland's storm-tide series. Wherever a standard gauge stands within 2 km, the M2 of this
  // series is 7 to 20% smaller and 7 to 32 degrees (15 to 65 minutes) earlier.
  /-h\d{6}[a-z]-aus-bom$/,
  // The longitude has the wrong sign.
  /^ticon\/owenga-chit-nzl-ttw$/,
];

/** Names by station id. Seven English gauges carry each other's names in the database. */
export const CORRECTED_NAMES = {
  'ticon/brighton-btn-gbr-cco': 'Brighton',
  'ticon/hastings_pier-hgp-gbr-cco': 'Hastings Pier',
  'ticon/port_isaac-pti-gbr-cco': 'Port Isaac',
  'ticon/scarborough-sca-gbr-cco': 'Scarborough',
  'ticon/severn_bridge-ssc-gbr-cco': 'Severn Bridge',
  'ticon/teignmouth_pier-tnp-gbr-cco': 'Teignmouth Pier',
  'ticon/west_bay_harbour-wbh-gbr-cco': 'West Bay Harbour',
  'ticon/port_eri_isle_of_man-iom-gbr-bodc': 'Port Erin',
};
