import { useNavigation } from '@react-navigation/native';

import Button from '../../../components/Button';
import { useServices } from '../../../context/AppContext';
import { useFeedback } from '../../../context/FeedbackContext';
import { getDefaultEnd } from '../../../domain/maintenance/tripForm';

/** Ends `trip` now, then opens its form if it has neither engine hours nor a distance. */
export default function EndTripButton({ trip }) {
  const navigation = useNavigation();
  const { records } = useServices();
  const { showError, showSuccess } = useFeedback();

  async function endTrip() {
    await records.save('trip', { id: trip.id, end: getDefaultEnd(trip.start) });
    showSuccess('Trip ended');
    if (!trip.engineHours && !trip.distanceNm) {
      navigation.navigate('TripForm', { recordId: trip.id });
    }
  }

  return (
    <Button
      label="End Trip"
      icon="flag-outline"
      onPress={() => endTrip().catch((error) => showError('Not saved yet', error))}
    />
  );
}
