import { getBoundsAround } from '../../domain/geo';
import { getParkName, getZoneStatus, selectZonesAt, selectZonesNear } from '../../domain/zones';

const CELLS_PER_DEGREE = 4;
// Reaches past the corners of a cell (19.7 km) by more than ZONE_WARNING_DISTANCE_KM.
const CELL_RADIUS_KM = 21;

/**
 * Caches the areas of `type` around each grid cell that is asked for, so that a check on every GPS
 * fix reads and parses nothing. An area that spans several cells is held once.
 */
function createAreaCache(reference, type) {
  let areasByCell = new Map();
  let areasById = new Map();
  reference.subscribe((changedType) => {
    if (changedType !== type) return;
    areasByCell = new Map();
    areasById = new Map();
  });

  return async function getAreasAround(coordinates) {
    const lat = Math.round(coordinates.lat * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
    const lon = Math.round(coordinates.lon * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
    const cellKey = `${lat} ${lon}`;
    // A read that overlaps a download fills these maps, which the download then discards.
    const [cells, knownAreas] = [areasByCell, areasById];
    if (!cells.has(cellKey)) {
      const areas = await reference.getInBounds(
        type,
        getBoundsAround({ lat, lon }, CELL_RADIUS_KM),
      );
      for (const area of areas) {
        if (!knownAreas.has(area.id)) knownAreas.set(area.id, area);
      }
      cells.set(
        cellKey,
        areas.map((area) => knownAreas.get(area.id)),
      );
    }
    return cells.get(cellKey);
  };
}

/** Answers questions about marine park zones from the copy on the phone. */
export function createZoneService({ reference }) {
  const getZonesAround = createAreaCache(reference, 'zones');
  const getCoverageAround = createAreaCache(reference, 'zone-coverage');

  return {
    /** Returns the zones that contain `coordinates`, strictest first. */
    async findAt(coordinates) {
      return selectZonesAt(coordinates, await getZonesAround(coordinates));
    },

    /** @returns {Promise<import('../../domain/zones').ZoneStatus>} */
    async getStatus(coordinates) {
      const zones = await getZonesAround(coordinates);
      return getZoneStatus(coordinates, zones, await getCoverageAround(coordinates));
    },

    /** Returns the zones within `radiusKm`, nearest first, and the parks that have data there. */
    async findNear(center, radiusKm) {
      const bounds = getBoundsAround(center, radiusKm);
      const zones = await reference.getInBounds('zones', bounds);
      const coverageTiles = await reference.getInBounds('zone-coverage', bounds);
      return {
        zones: selectZonesNear(center, zones, radiusKm),
        parkNames: [...new Set(coverageTiles.map(getParkName))],
      };
    },
  };
}
