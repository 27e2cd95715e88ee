import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import Field from '../../../components/fields/Field';
import FieldBox from '../../../components/fields/FieldBox';
import Icon from '../../../components/Icon';
import Sheet from '../../../components/Sheet';
import UrgentNotices from '../../../components/species/UrgentNotices';
import SpeciesPicture from '../../../components/species/SpeciesPicture';
import { spacing } from '../../../config/theme';
import { useRegionCode } from '../../../context/AppContext';
import { useLogQuery, useReferenceRecords } from '../../../context/queries';
import { mustRelease } from '../../../domain/species';
import { normalizeText } from '../../../domain/text';
import SpeciesPicker from './SpeciesPicker';

const RECENT_SPECIES_COUNT = 6;

/**
 * The catch form's species: a box that opens the picker, and a chip for each recent species.
 * Choosing a no-take species sets a new catch to released.
 */
export default function SpeciesField({ form: { initialValues, editValue } }) {
  const regionCode = useRegionCode();
  const { data: guideSpecies = [] } = useReferenceRecords('species');
  const idField = useController({ name: 'speciesId' }).field;
  const { field: nameField, fieldState } = useController({ name: 'speciesName' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { data: loggedSpecies = [] } = useLogQuery(['speciesSummaries'], ({ catches }) =>
    catches.getSpeciesSummaries(),
  );

  function selectSpecies({ speciesId, speciesName }) {
    setIsPickerOpen(false);
    idField.onChange(speciesId);
    nameField.onChange(speciesName);
    const species = guideSpecies.find(({ id }) => id === speciesId);
    if (initialValues.isNew && species && mustRelease(species, regionCode)) {
      editValue('released', true);
    }
  }

  return (
    <>
      <Field label="Species" error={fieldState.error?.message}>
        <FieldBox
          aria-label={`Species, ${nameField.value || 'not chosen'}`}
          isInvalid={fieldState.invalid}
          onPress={() => setIsPickerOpen(true)}
        >
          {idField.value && <SpeciesPicture speciesId={idField.value} width={52} />}
          <AppText
            variant={nameField.value ? 'strong' : 'body'}
            color={nameField.value ? 'text' : 'textMuted'}
            style={styles.name}
          >
            {nameField.value || 'What did you catch?'}
          </AppText>
          <Icon name="search-outline" color="textMuted" size={20} />
        </FieldBox>
      </Field>
      {loggedSpecies.length > 0 && (
        <ChipRow>
          {loggedSpecies.slice(0, RECENT_SPECIES_COUNT).map((species) => (
            <Chip
              key={species.speciesKey}
              label={species.speciesName}
              isSelected={species.speciesKey === normalizeText(nameField.value)}
              onPress={() => selectSpecies(species)}
            />
          ))}
        </ChipRow>
      )}
      <UrgentNotices speciesId={idField.value} speciesName={nameField.value} />
      {isPickerOpen && (
        <Sheet title="Choose Species" isFullScreen onClose={() => setIsPickerOpen(false)}>
          <SpeciesPicker loggedSpecies={loggedSpecies} onSelect={selectSpecies} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, paddingVertical: spacing.xs },
});
