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
import { useLogQuery } from '../../../context/queries';
import { normalizeText } from '../../../domain/text';
import SpeciesPicker from './SpeciesPicker';

const RECENT_SPECIES_COUNT = 6;

/** The catch form's species: a box that opens the picker, and a chip for each recent species. */
export default function SpeciesField() {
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
  name: { flex: 1 },
});
