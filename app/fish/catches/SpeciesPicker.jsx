import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import SearchField from '../../../components/fields/SearchField';
import ListRow from '../../../components/ListRow';
import RowList from '../../../components/RowList';
import SpeciesBadge from '../../../components/species/SpeciesBadge';
import SpeciesThumbnail from '../../../components/species/SpeciesThumbnail';
import { spacing } from '../../../config/theme';
import { useReferenceRecords } from '../../../context/queries';
import { NAME_MAX_LENGTH } from '../../../domain/recordFields';
import { searchSpecies } from '../../../domain/species';
import { capitalizeText, collapseWhitespace, normalizeText } from '../../../domain/text';

const getOptionKey = (option) => option.speciesId ?? `typed:${option.speciesName}`;

// The guide's species, then the names that the user has typed before, then the typed text itself.
function createOptions(guideSpecies, loggedSpecies, text) {
  const guideKeys = new Set(guideSpecies.map(({ commonName }) => normalizeText(commonName)));
  const ownSpecies = loggedSpecies
    .filter(({ speciesKey }) => !guideKeys.has(speciesKey))
    .map(({ speciesName }) => ({
      id: null,
      commonName: speciesName,
      otherNames: [],
      scientificName: '',
    }));
  const options = searchSpecies([...guideSpecies, ...ownSpecies], { text }).map((species) => ({
    speciesId: species.id,
    speciesName: species.commonName,
    badge: species.id && <SpeciesBadge species={species} />,
    subtitle: capitalizeText(species.otherNames.slice(0, 3).join(', ')),
  }));
  const typedKey = normalizeText(text);
  if (typedKey === '' || options.some((option) => normalizeText(option.speciesName) === typedKey)) {
    return options;
  }
  const speciesName = capitalizeText(collapseWhitespace(text));
  return [...options, { speciesId: null, speciesName, isTyped: true }];
}

/** Searches the species by any of their names, and accepts a name that is not listed. */
export default function SpeciesPicker({ loggedSpecies, onSelect }) {
  const [text, setText] = useState('');
  const query = useReferenceRecords('species');
  const options = createOptions(query.data ?? [], loggedSpecies, text);
  const selectOption = ({ speciesId, speciesName }) => onSelect({ speciesId, speciesName });

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Species name"
          placeholder="Type any name"
          autoFocus
          value={text}
          maxLength={NAME_MAX_LENGTH}
          onChangeText={setText}
          onSubmitEditing={() => text.trim() !== '' && selectOption(options[0])}
        />
      </View>
      <RowList
        key={text}
        query={query}
        items={options}
        getKey={getOptionKey}
        renderRow={(option) => (
          <ListRow
            aria-label={option.isTyped ? `Use “${option.speciesName}”` : option.speciesName}
            leading={<SpeciesThumbnail speciesId={option.speciesId} />}
            title={option.isTyped ? `Use “${option.speciesName}”` : option.speciesName}
            subtitle={option.isTyped ? 'Your own name for it' : option.subtitle}
            badge={option.badge}
            trailing={null}
            onPress={() => selectOption(option)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
