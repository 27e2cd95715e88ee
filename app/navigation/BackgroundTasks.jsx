import { useBackgroundSync } from '../../context/useBackgroundSync';
import { useConditionsRefresh } from '../../context/useConditions';
import { useCourseTracking } from '../../context/useCourseTracking';
import { usePreferenceUpload } from '../../context/usePreferenceUpload';
import { useReferenceRefresh } from '../../context/useReferenceRefresh';

/** Runs the work that goes on whichever screen is open. It renders nothing. */
export default function BackgroundTasks() {
  useBackgroundSync();
  useConditionsRefresh();
  useCourseTracking();
  usePreferenceUpload();
  useReferenceRefresh();
  return null;
}
