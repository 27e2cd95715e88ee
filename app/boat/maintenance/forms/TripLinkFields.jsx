import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import AppText from '../../../../components/AppText';
import Field from '../../../../components/fields/Field';
import FieldBox from '../../../../components/fields/FieldBox';
import FormTextField from '../../../../components/fields/FormTextField';
import Icon from '../../../../components/Icon';
import Sheet from '../../../../components/Sheet';
import { usePlatform } from '../../../../context/AppContext';
import { createNewTripLink, createTripLink } from '../../../../domain/maintenance/fuelForm';
import DivisorFields from './DivisorFields';
import FieldCard from './FieldCard';
import TripPicker from './TripPicker';

/** The trip of a fill-up, with that trip's hours and distance. Typing either starts a new trip. */
export default function TripLinkFields() {
  const { createId } = usePlatform();
  const vesselId = useWatch({ name: 'vesselId' });
  const { value: tripLink, onChange: changeTripLink } = useController({ name: 'tripLink' }).field;
  const hoursField = useController({ name: 'hoursText' }).field;
  const distanceField = useController({ name: 'distanceText' }).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = tripLink?.title ?? 'No trip';

  function pickLink(nextLink) {
    setIsPickerOpen(false);
    // Picking the current trip again keeps what has been typed for it.
    if (nextLink?.id === tripLink?.id) return;
    changeTripLink(nextLink);
    hoursField.onChange(nextLink?.hoursText ?? '');
    distanceField.onChange(nextLink?.distanceText ?? '');
  }

  return (
    <FieldCard>
      <Field label="Trip">
        <FieldBox aria-label={`Trip, ${title}`} onPress={() => setIsPickerOpen(true)}>
          <Icon name="compass-outline" size={20} />
          <AppText color={tripLink ? 'text' : 'textMuted'} style={styles.title}>
            {title}
          </AppText>
          <Icon name="chevron-down" color="textMuted" size={18} />
        </FieldBox>
      </Field>
      <DivisorFields onEdit={() => !tripLink && changeTripLink(createNewTripLink(createId()))} />
      <AppText variant="caption" color="textMuted">
        {tripLink
          ? 'Hours and distance are for the whole trip.'
          : 'Enter hours or distance to start a new trip and get its average.'}
      </AppText>
      {tripLink?.isNew && (
        <FormTextField name="tripName" label="Trip name" placeholder="Optional" />
      )}
      {isPickerOpen && (
        <Sheet title="Link to a Trip" isFullScreen onClose={() => setIsPickerOpen(false)}>
          <TripPicker
            vesselId={vesselId}
            tripLink={tripLink}
            onPickTrip={(trip) => pickLink(trip && createTripLink(trip))}
            onPickNew={() => pickLink(tripLink?.isNew ? tripLink : createNewTripLink(createId()))}
          />
        </Sheet>
      )}
    </FieldCard>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
