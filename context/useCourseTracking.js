import { useEffect } from 'react';

import { describeManOverboard, isCourseUnderway } from '../domain/course';
import { createDefaultName } from '../domain/marks';
import { getDeviceTimeZone } from '../domain/time';
import { useAppStore, usePlatform, useServices, useStores } from './AppContext';
import { useFeedback } from './FeedbackContext';
import { useLogQuery } from './queries';
import { useKeepAwake } from './useKeepAwake';

function useArrivalAlert() {
  const { alarm } = usePlatform();
  const store = useStores().course;
  const { showSuccess } = useFeedback();
  useEffect(
    () =>
      store.subscribe(({ course }, { course: previousCourse }) => {
        if (!course?.arrivedAt || course.arrivedAt === previousCourse?.arrivedAt) return;
        alarm.signalArrival();
        showSuccess(`Arrived at ${course.target.name}`);
      }),
    [alarm, showSuccess, store],
  );
}

function createManOverboardLocation({ target, manOverboard }) {
  return {
    id: manOverboard.locationId,
    kind: 'location',
    name: createDefaultName(target.name, target, manOverboard.reportedAt),
    notes: describeManOverboard(manOverboard, getDeviceTimeZone()),
    lat: target.lat,
    lon: target.lon,
  };
}

/** Saves the man overboard mark as a location, so that it outlives its course. */
function useManOverboardLocation() {
  const { records } = useServices();
  const store = useStores().course;
  const { showError } = useFeedback();
  useEffect(
    () =>
      store.subscribe(({ course }, { course: previousCourse }) => {
        if (!course?.manOverboard?.fixTime || course.target === previousCourse?.target) return;
        records
          .save('location', createManOverboardLocation(course))
          .catch((error) => showError('The course is set, but its waypoint was not saved', error));
      }),
    [records, showError, store],
  );
}

/** Moves and renames the target when its saved location is edited. */
function useTargetEdits() {
  const store = useStores().course;
  const locationId = useAppStore('course', ({ course }) =>
    course?.manOverboard ? undefined : course?.target.locationId,
  );
  const { data: location } = useLogQuery(
    ['courseTarget', locationId],
    ({ records }) => records.get('location', locationId),
    { enabled: Boolean(locationId) },
  );
  useEffect(() => {
    const { course } = store.getState();
    if (!location || location.id !== course?.target?.locationId) return;
    const { kind, name, lat, lon } = location;
    const hasMoved = lat !== course.target.lat || lon !== course.target.lon;
    const target = { ...course.target, kind, name, lat, lon };
    store.setState({
      course: { ...course, target, arrivedAt: hasMoved ? null : course.arrivedAt },
    });
  }, [location, store]);
}

/** Keeps the GPS and the screen on until the course arrives, whichever screen is open. */
export function useCourseTracking() {
  const { acquire } = useStores().position.getState();
  const isUnderway = useAppStore('course', ({ course }) => isCourseUnderway(course));
  useEffect(
    () => (isUnderway ? acquire({ shouldPrompt: false }) : undefined),
    [acquire, isUnderway],
  );
  useKeepAwake(isUnderway);
  useArrivalAlert();
  useManOverboardLocation();
  useTargetEdits();
}
