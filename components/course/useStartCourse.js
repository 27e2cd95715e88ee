import { useStores } from '../../context/AppContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useOpenPage } from '../../context/useOpenPage';

const REPLACE_MAN_OVERBOARD_DIALOG = {
  title: 'Leave the man overboard course?',
  message: 'A new course replaces it. Its mark stays in Saved Waypoints.',
  confirmLabel: 'Start New Course',
  cancelLabel: 'Keep Course',
  isDestructive: true,
};

/**
 * Returns the function behind Navigate Here, which starts a course and shows it in the Nav tab.
 * @returns {(target: import('../../domain/course').Target) => Promise<void>}
 */
export default function useStartCourse() {
  const store = useStores().course;
  const { confirm } = useFeedback();
  const openPage = useOpenPage();

  return async (target) => {
    const { course, startCourse } = store.getState();
    const isCurrentTarget = course?.target?.lat === target.lat && course.target.lon === target.lon;
    if (!isCurrentTarget || course.arrivedAt !== null) {
      if (course?.manOverboard && !(await confirm(REPLACE_MAN_OVERBOARD_DIALOG))) return;
      startCourse(target);
    }
    openPage('Course', undefined, 'Nav');
  };
}
