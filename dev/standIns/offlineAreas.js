const STEP_COUNT = 10;
const SAMPLE_SIZE_BYTES = 24e6;

/**
 * Stands in for Mapbox's offline packs. It stores no tiles: a download takes a step every
 * `stepDurationMs`, and fails when the simulated phone is offline.
 */
export function createOfflineAreas(simulator, stepDurationMs) {
  const areasById = new Map();
  return {
    listAreas: async () => [...areasById.values()],
    deleteArea: async ({ id }) => void areasById.delete(id),

    async downloadArea(area, onProgress) {
      areasById.set(area.id, { ...area, isComplete: false, sizeBytes: 0 });
      for (let step = 1; step <= STEP_COUNT; step += 1) {
        await new Promise((resolve) => setTimeout(resolve, stepDurationMs));
        if (!simulator.getState().isOnline || !areasById.has(area.id)) {
          throw new Error(`Download of area ${area.id} was interrupted`);
        }
        onProgress(step / STEP_COUNT);
      }
      areasById.set(area.id, { ...area, isComplete: true, sizeBytes: SAMPLE_SIZE_BYTES });
    },
  };
}
