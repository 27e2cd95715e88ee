import { useAppStore, useStores } from '../../context/AppContext';
import { useOpenPage } from '../../context/useOpenPage';
import { usePositionWatch } from '../../context/usePosition';
import { useLatestStaleFixAge } from '../../context/useStaleFixAge';
import { formatFixAge } from '../../domain/course';
import Button from '../Button';

/**
 * Marks the latest fix and starts a course back to it. It keeps the GPS on while it is in view,
 * so that the fix is recent. A second press returns to that course and never moves its mark.
 * @param {boolean} [isCompact] Omits the icon and the age of the fix, to share a row.
 */
export default function ManOverboardButton({ isCompact = false }) {
  const store = useStores().course;
  const openPage = useOpenPage();
  const isActive = useAppStore('course', ({ course }) => Boolean(course?.manOverboard));
  usePositionWatch({ shouldPrompt: false });
  const staleAgeMs = useLatestStaleFixAge();
  const ageText = staleAgeMs === null || isCompact ? '' : ` · fix ${formatFixAge(staleAgeMs)} old`;

  function handlePress() {
    if (!store.getState().course?.manOverboard) store.getState().startManOverboard();
    openPage('Course', undefined, 'Nav');
  }

  return (
    <Button
      label={isActive ? 'Return to Man Overboard' : `Man Overboard${ageText}`}
      icon={isCompact ? undefined : 'help-buoy-outline'}
      variant={isActive ? 'danger' : 'dangerSecondary'}
      onPress={handlePress}
    />
  );
}
