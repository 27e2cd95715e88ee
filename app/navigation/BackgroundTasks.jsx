import { useBackgroundSync } from '../../context/useBackgroundSync';
import { useReferenceRefresh } from '../../context/useReferenceRefresh';

/** Runs the work that goes on whichever screen is open. It renders nothing. */
export default function BackgroundTasks() {
  useBackgroundSync();
  useReferenceRefresh();
  return null;
}
