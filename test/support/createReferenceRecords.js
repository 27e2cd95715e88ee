/** Returns a closed ring around `bounds`. */
export function createRing({ minLat, maxLat, minLon, maxLon }) {
  return [
    [minLon, minLat],
    [maxLon, minLat],
    [maxLon, maxLat],
    [minLon, maxLat],
    [minLon, minLat],
  ];
}

/** Returns a rectangular area record, such as a tile of zone coverage. */
export function createArea(bounds, holes = []) {
  return {
    id: Object.values(bounds).join(),
    regionCode: 'AU-QLD',
    source: 'Test Marine Park (© Test Agency)',
    polygon: { type: 'MultiPolygon', coordinates: [[bounds, ...holes].map(createRing)] },
    bounds,
  };
}

/** Returns a rectangular green zone. */
export function createZone(bounds, { holes, ...fields } = {}) {
  return {
    ...createArea(bounds, holes),
    name: 'Test Bank',
    kind: 'no-take',
    zoneType: 'Marine national park zone',
    rules: 'No fishing, crabbing or collecting.',
    rulesUrl: null,
    sourceDate: 'Zoning Plan 2019',
    ...fields,
  };
}

export function createRamp(fields) {
  return {
    id: `${fields.lat},${fields.lon}`,
    regionCode: 'AU-QLD',
    name: '',
    locality: '',
    facilities: [],
    notes: '',
    source: 'Test Agency',
    ...fields,
  };
}

/** Stores `records` on the phone, as a download for Queensland does. */
export function storeReferenceRecords({ reference }, type, records) {
  return reference.replaceCopy(type, 'AU-QLD', { records, etag: null });
}
