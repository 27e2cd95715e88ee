import { offlineManager, OfflinePackDownloadState } from '@rnmapbox/maps';

import { splitBounds } from '../../domain/geo';
import { STYLE_URLS } from './sdk';

/**
 * @typedef {{ id: string, name: string, createdAt: string, includesSatellite: boolean,
 *   bounds: import('../../domain/geo').Bounds }} OfflineArea
 */

// Mapbox stores tiles in packs of zoom levels, one of which ends at 14. Deeper zooms are overscaled.
const MAX_SAVED_ZOOM = 14;
const START_TIMEOUT_MS = 60_000;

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

// The SDK's state is Complete whenever the two resource counts are equal, also while both are 0.
const isComplete = (status) =>
  status?.state === OfflinePackDownloadState.Complete && status.requiredResourceCount > 0;

/** Returns the status of `pack`, or null if it is missing or failed before anything was stored. */
async function getPackStatus(pack) {
  return pack ? pack.status().catch(() => null) : null;
}

const isPackComplete = async (name) =>
  isComplete(await getPackStatus(await offlineManager.getPack(name)));

function downloadPack(options, onProgress) {
  const { name } = options;
  let startTimer;
  return new Promise((resolve, reject) => {
    function handleError(_, { message }) {
      reject(new Error(`Offline pack ${name} failed: ${message}`));
    }

    function handleProgress(_, status) {
      if (status.requiredResourceCount === 0) {
        // The SDK takes this event for completion, and removes both listeners after this call.
        queueMicrotask(() => offlineManager.subscribe(name, handleProgress, handleError));
        return;
      }
      clearTimeout(startTimer);
      onProgress(status.percentage / 100);
      if (isComplete(status)) resolve();
    }

    // The SDK drops the events of a pack that ends before `createPack` resolves.
    function handleStartTimeout() {
      isPackComplete(name).then((isDone) => {
        if (isDone) resolve();
        else reject(new Error(`Offline pack ${name} did not start in ${START_TIMEOUT_MS} ms`));
      }, reject);
    }

    startTimer = setTimeout(handleStartTimeout, START_TIMEOUT_MS);
    offlineManager.createPack(options, handleProgress, handleError).catch(reject);
  }).finally(() => {
    clearTimeout(startTimer);
    offlineManager.unsubscribe(name);
  });
}

async function describeArea(area, packs) {
  const statuses = await Promise.all(packs.map(getPackStatus));
  return {
    ...area,
    isComplete: statuses.filter(isComplete).length === listPackOptions(area).length,
    sizeBytes: statuses.reduce((total, status) => total + (status?.completedResourceSize ?? 0), 0),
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
      if (!(await isPackComplete(options.name))) {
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
