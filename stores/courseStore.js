import { advanceCourse, createCourse, isFixStale } from '../domain/course';
import { createPersistedStore } from './createPersistedStore';

/** Holds the active course, which follows the fixes of `positionStore` and survives a restart. */
export async function createCourseStore(platform, positionStore) {
  const store = await createPersistedStore(platform, 'course', (set) => ({
    /** @type {import('../domain/course').Course | null} */
    course: null,

    startCourse(target) {
      const { position } = positionStore.getState();
      const course = createCourse(target);
      const hasCurrentFix = position && !isFixStale(position, Date.now());
      set({ course: hasCurrentFix ? advanceCourse(course, position) : course });
    },

    /** Starts a course to the latest fix, or to the first one if there has been none. */
    startManOverboard() {
      const { position } = positionStore.getState();
      const report = { reportedAt: Date.now(), fixTime: null, locationId: platform.createId() };
      const course = createCourse(null, report);
      set({ course: position ? advanceCourse(course, position) : course });
    },

    endCourse: () => set({ course: null }),
  }));

  positionStore.subscribe(({ position }, { position: previousPosition }) => {
    const { course } = store.getState();
    if (!course || position === previousPosition) return;
    const nextCourse = advanceCourse(course, position, previousPosition);
    if (nextCourse !== course) store.setState({ course: nextCourse });
  });

  return store;
}
