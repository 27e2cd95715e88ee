import { useServices } from '../../context/AppContext';
import { useFeedback } from '../../context/FeedbackContext';
import { getZoneTitle, ZONE_KINDS } from '../../domain/zones';

/**
 * Returns `confirmZone(coordinates)`, which warns if a catch lies in a zone and resolves to whether
 * to save it.
 */
export default function useConfirmZone() {
  const { zones } = useServices();
  const { confirm } = useFeedback();
  return async function confirmZone(coordinates) {
    // A fault in the reference data must not stop the catch from being saved.
    const [zone] = await zones.findAt(coordinates).catch(() => []);
    if (!zone) return true;
    return confirm({
      title: `This catch is inside ${ZONE_KINDS[zone.kind].phrase}`,
      message: `${getZoneTitle(zone)}: ${zone.rules}`,
      confirmLabel: 'Save Anyway',
      cancelLabel: 'Go Back',
    });
  };
}
