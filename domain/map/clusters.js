import Supercluster from 'supercluster';

import { createPointFeature, fromLonLat } from './geoJson';
import { MAX_ZOOM, TILE_SIZE } from './projection';

/**
 * @typedef {{ id: string, lat: number, lon: number, kind: string, name: string,
 *   count?: number }} Marker `count` is above 1 when a query merged several marks into one marker.
 * @typedef {{ key: string, lat: number, lon: number, count: number, marker?: Marker,
 *   clusterId?: number }} MapSymbol A drawn marker or cluster.
 */

const MAX_SYMBOL_COUNT = 300;
/** Markers nearer to each other than this many screen points form a cluster. */
export const CLUSTER_RADIUS = 40;
const MERGED_MARKER_ZOOM_STEP = 2;

/** Returns the GeoJSON features that both maps cluster. `index` points into `markers`. */
export function createMarkerFeatures(markers) {
  return markers.map((marker, index) =>
    createPointFeature(marker, {
      index,
      id: marker.id,
      kind: marker.kind,
      count: marker.count ?? 1,
    }),
  );
}

/** Returns the zoom to move to when `marker` is pressed, or `null` to select the marker. */
export function getMergedMarkerZoom(marker, zoom) {
  return marker.count > 1 && zoom < MAX_ZOOM
    ? Math.min(MAX_ZOOM, zoom + MERGED_MARKER_ZOOM_STEP)
    : null;
}

/** Returns a count short enough for a cluster symbol: '12', '1.2k', '20k'. */
export function formatClusterCount(count) {
  if (count < 1000) {
    return String(count);
  }
  return count < 10_000 ? `${Math.floor(count / 100) / 10}k` : `${Math.floor(count / 1000)}k`;
}

/**
 * Indexes `markers` for clustering at every zoom.
 * @param {Marker[]} markers
 */
export function createClusterIndex(markers) {
  const index = new Supercluster({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_ZOOM,
    map: ({ count }) => ({ count }),
    reduce: (total, { count }) => {
      total.count += count;
    },
  }).load(createMarkerFeatures(markers));

  function toSymbol({ geometry, properties }) {
    const symbol = { ...fromLonLat(geometry.coordinates), count: properties.count };
    if (properties.cluster) {
      return {
        ...symbol,
        key: `cluster-${properties.cluster_id}`,
        clusterId: properties.cluster_id,
      };
    }
    const marker = markers[properties.index];
    return { ...symbol, key: marker.id, marker };
  }

  /**
   * Returns at most MAX_SYMBOL_COUNT symbols for the markers in `bounds`, clustering more
   * coarsely than `zoom` requires if there would be more.
   * @returns {MapSymbol[]}
   */
  function getSymbols(bounds, zoom) {
    const { minLon, minLat, maxLon, maxLat } = bounds;
    const features = index.getClusters([minLon, minLat, maxLon, maxLat], zoom);
    return features.length > MAX_SYMBOL_COUNT
      ? getSymbols(bounds, zoom - 1)
      : features.map(toSymbol);
  }

  /**
   * Returns the result of pressing `symbol`: a zoom that separates its markers, or the marker to
   * select. A cluster that no zoom separates selects its first marker.
   * @returns {{ zoom: number } | { marker: Marker }}
   */
  function resolvePress(symbol, zoom) {
    if (symbol.marker) {
      const nextZoom = getMergedMarkerZoom(symbol.marker, zoom);
      return nextZoom === null ? { marker: symbol.marker } : { zoom: nextZoom };
    }
    const nextZoom = Math.max(
      index.getClusterExpansionZoom(symbol.clusterId),
      Math.floor(zoom) + 1,
    );
    if (nextZoom <= MAX_ZOOM) {
      return { zoom: nextZoom };
    }
    const [firstLeaf] = index.getLeaves(symbol.clusterId, 1);
    return { marker: markers[firstLeaf.properties.index] };
  }

  return { getSymbols, resolvePress };
}
