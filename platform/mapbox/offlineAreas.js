import { offlineManager, OfflinePackDownloadState } from '@rnmapbox/maps';

import { splitBounds } from '../../domain/geo';
import { STYLE_URLS } from './sdk';

/**
 * @typedef {{ id: string, name: string, createdAt: string, includesSatellite: boolean,
 *   bounds: import('../../domain/geo').Bounds }} OfflineArea
 */

// Mapbox stores tiles in packs of zoom levels, one of which ends at 14. Deeper zooms are overscaled.
const MAX_SAVED_ZOOM = 14;

/**
 * An area is several packs: one for each style, so that it works in both themes, and for each
 * side of the antimeridian. Every pack's metadata holds the area.
 */
function listPackOptions({ id, name, createdAt, includesSatellite, bounds: areaBounds }) {
  const area = { id, name, createdAt, includesSatellite, bounds: areaBounds };
  const styleUrls = [STYLE_URLS.light, STYLE_URLS.dark];
  if (area.includesSatellite) {
    styleUrls.push(STYLE_URLS.satellite);
  }
  return styleUrls
    .flatMap((styleURL) => splitBounds(area.bounds).map((bounds) => ({ styleURL, bounds })))
    .map(({ styleURL, bounds }, index) => ({
      name: `${area.id}-${index}`,
      styleURL,
      bounds: [
        [bounds.maxLon, bounds.maxLat],
        [bounds.minLon, bounds.minLat],
      ],
      minZoom: 0,
      maxZoom: MAX_SAVED_ZOOM,
      metadata: { area: JSON.stringify(area) },
    }));
}

const isComplete = (status) => status.state === OfflinePackDownloadState.Complete;

function downloadPack(options, onProgress) {
  return new Promise((resolve, reject) => {
    const handleProgress = (_, status) => {
      onProgress((status.percentage || 0) / 100);
      if (isComplete(status)) {
        resolve();
      }
    };
    const handleError = (_, error) => {
      offlineManager.unsubscribe(options.name);
      reject(new Error(`Offline pack ${options.name} failed: ${error.message}`));
    };
    offlineManager.createPack(options, handleProgress, handleError).catch(reject);
  });
}

async function describeArea(area, packs) {
  const statuses = await Promise.all(packs.map((pack) => pack.status()));
  return {
    ...area,
    isComplete: statuses.filter(isComplete).length === listPackOptions(area).length,
    sizeBytes: statuses.reduce((total, status) => total + (status.completedResourceSize ?? 0), 0),
  };
}

/** Returns the adapter for the areas whose Mapbox tiles are stored on the phone. */
export function createOfflineAreas(initializeSdk) {
  /** @returns {Promise<(OfflineArea & { isComplete: boolean, sizeBytes: number })[]>} */
  async function listAreas() {
    await initializeSdk();
    const packs = await offlineManager.getPacks();
    const serializedAreas = [...new Set(packs.map((pack) => pack.metadata.area))];
    return Promise.all(
      serializedAreas.map((serializedArea) =>
        describeArea(
          JSON.parse(serializedArea),
          packs.filter((pack) => pack.metadata.area === serializedArea),
        ),
      ),
    );
  }

  /**
   * Downloads the packs of `area` that are missing or incomplete.
   * @param {OfflineArea} area
   * @param {(fraction: number) => void} onProgress
   */
  async function downloadArea(area, onProgress) {
    await initializeSdk();
    const packOptions = listPackOptions(area);
    for (const [index, options] of packOptions.entries()) {
      const pack = await offlineManager.getPack(options.name);
      if (!pack || !isComplete(await pack.status())) {
        await offlineManager.deletePack(options.name);
        await downloadPack(options, (fraction) =>
          onProgress((index + fraction) / packOptions.length),
        );
      }
    }
  }

  async function deleteArea(area) {
    await initializeSdk();
    for (const { name } of listPackOptions(area)) {
      await offlineManager.deletePack(name);
    }
  }

  return { listAreas, downloadArea, deleteArea };
}
