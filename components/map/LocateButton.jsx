import { useStores } from '../../context/AppContext';
import { useFeedback } from '../../context/FeedbackContext';
import MapButton from './MapButton';

/** Centres a `LiveMapView` on the user, or says why it cannot. */
export default function LocateButton({ onLocate, style }) {
  const { confirm } = useFeedback();
  const store = useStores().position;

  async function handlePress() {
    const gps = store.getState();
    if (gps.status === 'denied' || gps.status === 'undetermined') {
      const isConfirmed = await confirm({
        title: 'Location is off',
        message: 'Allow Tidemark to use your location to see where you are on the map.',
        confirmLabel: 'Allow Location',
        cancelLabel: 'Not Now',
      });
      if (isConfirmed) gps.requestAccess();
    } else if (gps.position) {
      onLocate(gps.position);
    } else {
      confirm({
        title: 'No GPS fix yet',
        message: 'Check that location is on for this phone, and give it a clear view of the sky.',
        confirmLabel: 'OK',
        cancelLabel: null,
      });
    }
  }

  return (
    <MapButton
      icon="locate-outline"
      accessibilityLabel="Show my position"
      onPress={handlePress}
      style={style}
    />
  );
}
