import { createStore } from 'zustand/vanilla';

/**
 * The map areas that are saved for offline use. It holds each download, so that one continues
 * when the user leaves the screen that started it.
 *
 * `areas` is newest first. `progressById` has the fraction done of each running download.
 */
export function createOfflineAreaStore({ maps }) {
  return createStore((set, get) => {
    const omitArea = (id) => get().areas.filter((area) => area.id !== id);

    function setAreas(areas) {
      set({
        areas: areas.sort((first, second) => second.createdAt.localeCompare(first.createdAt)),
      });
      return areas;
    }

    function clearProgress(id) {
      const { [id]: clearedFraction, ...progressById } = get().progressById;
      set({ progressById });
    }

    return {
      areas: [],
      progressById: {},

      /** Reads the stored areas. One whose download has stored nothing yet stays listed. */
      async load() {
        const storedAreas = await maps.offlineAreas.listAreas();
        const unstoredAreas = get().areas.filter(
          (area) => !area.isComplete && !storedAreas.some(({ id }) => id === area.id),
        );
        return setAreas([...storedAreas, ...unstoredAreas]);
      },

      /** Downloads `area`. Resolves to false if it was deleted meanwhile, and rejects on a failure. */
      async download(area) {
        const isRunning = () => area.id in get().progressById;
        const setProgress = (fraction) =>
          set({ progressById: { ...get().progressById, [area.id]: fraction } });
        setAreas([...omitArea(area.id), { ...area, isComplete: false }]);
        setProgress(0);
        try {
          await maps.offlineAreas.downloadArea(area, (fraction) => {
            if (isRunning()) setProgress(fraction);
          });
          await get().load();
          return isRunning();
        } catch (error) {
          if (isRunning()) throw error;
          return false;
        } finally {
          clearProgress(area.id);
        }
      },

      async remove(area) {
        clearProgress(area.id);
        await maps.offlineAreas.deleteArea(area);
        setAreas(omitArea(area.id));
      },
    };
  });
}
