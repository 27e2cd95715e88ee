import { useState } from 'react';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import EmptyState from '../../../components/EmptyState';
import SearchField from '../../../components/fields/SearchField';
import RowList from '../../../components/RowList';
import Screen from '../../../components/Screen';
import { useRegionCode } from '../../../context/AppContext';
import { useReferenceRecords } from '../../../context/queries';
import { isWithinRegion } from '../../../domain/regions';
import { HABITAT_LABELS, searchSpecies } from '../../../domain/species';
import { NAME_MAX_LENGTH } from '../../../domain/recordFields';
import { capitalizeText, collapseWhitespace } from '../../../domain/text';
import SpeciesRow from './SpeciesRow';

/** The species guide: every species, searchable by any name and filtered by habitat. */
export default function SpeciesListScreen({ navigation }) {
  const query = useReferenceRecords('species');
  const regionCode = useRegionCode();
  const [text, setText] = useState('');
  const [habitat, setHabitat] = useState(null);
  const speciesList = query.data ?? [];
  const matches = searchSpecies(speciesList, { text, habitat });

  function clearFilters() {
    setText('');
    setHabitat(null);
  }

  function logTypedSpecies() {
    navigation.navigate('CatchForm', { speciesName: capitalizeText(collapseWhitespace(text)) });
  }

  const header = (
    <>
      <SearchField
        label="Search species"
        placeholder="Try squire or GT"
        maxLength={NAME_MAX_LENGTH}
        value={text}
        onChangeText={setText}
      />
      <ChipRow>
        <Chip label="All" isSelected={habitat === null} onPress={() => setHabitat(null)} />
        {Object.entries(HABITAT_LABELS).map(([value, label]) => (
          <Chip
            key={value}
            label={label}
            isSelected={habitat === value}
            onPress={() => setHabitat(habitat === value ? null : value)}
          />
        ))}
      </ChipRow>
      {regionCode && !isWithinRegion(regionCode, 'AU') ? (
        <Banner message="This guide covers Australian species." />
      ) : null}
    </>
  );

  const hasMatchInOtherHabitat = searchSpecies(speciesList, { text }).length > 0;
  const emptyState = hasMatchInOtherHabitat ? (
    <EmptyState icon="search-outline" title="No species match." message="Try another habitat.">
      <Button label="Search All Habitats" variant="secondary" onPress={() => setHabitat(null)} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="search-outline"
      title="No species match."
      message="Try another name. A fish that isn’t in the guide can still be logged."
    >
      <Button label="Log Catch" icon="add-circle-outline" onPress={logTypedSpecies} />
      <Button label="Show All Species" variant="secondary" onPress={clearFilters} />
    </EmptyState>
  );

  return (
    <Screen title="Species" isScrollable={false}>
      <RowList
        query={query}
        items={matches}
        header={header}
        emptyState={emptyState}
        renderRow={(species) => <SpeciesRow species={species} searchText={text} />}
      />
    </Screen>
  );
}
