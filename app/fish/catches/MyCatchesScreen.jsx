import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import NoCatchesState from '../../../components/catches/NoCatchesState';
import SearchField from '../../../components/fields/SearchField';
import IconButton from '../../../components/IconButton';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import SegmentedControl from '../../../components/SegmentedControl';
import { spacing } from '../../../config/theme';
import { useLogQuery } from '../../../context/queries';
import { NAME_MAX_LENGTH } from '../../../domain/recordFields';
import CatchResults from './CatchResults';
import LocationSearch from './LocationSearch';
import MethodSearch from './MethodSearch';
import SpeciesSearch from './SpeciesSearch';

const TAB_LABELS = {
  species: 'Species',
  location: 'Location',
  method: 'Method',
  recent: 'Recent',
  largest: 'Largest',
};

function getInitialTab({ speciesName, area }) {
  if (speciesName) return 'species';
  return area ? 'location' : 'recent';
}

/**
 * The catch log, searched by text and five ways. The route may give `isSearch`, which opens the
 * keyboard, or a `speciesName` or an `area` to start from.
 */
export default function MyCatchesScreen({ navigation, route }) {
  const params = route.params ?? {};
  const [tab, setTab] = useState(getInitialTab(params));
  const [speciesName, setSpeciesName] = useState(params.speciesName);
  const [typedText, setTypedText] = useState('');
  const text = useDeferredValue(typedText.trim());
  const countQuery = useLogQuery(['catchCount'], ({ catches }) => catches.count());
  const title = params.isSearch ? 'Search' : 'My Catches';

  if (!countQuery.data) {
    return (
      <Screen title={title}>
        <QueryState query={countQuery}>
          {() => (
            <NoCatchesState
              icon="fish-outline"
              title="No catches yet"
              message="Once you log a catch, you can find it here by species, spot, method or size."
            />
          )}
        </QueryState>
      </Screen>
    );
  }

  const clearText = () => setTypedText('');
  const insightsButton = (
    <IconButton
      icon="stats-chart-outline"
      label="Insights"
      onPress={() => navigation.push('Insights')}
    />
  );
  return (
    <Screen title={title} isScrollable={false} actions={insightsButton}>
      <View style={styles.controls}>
        <SearchField
          label="Search catches"
          placeholder="Species, lure, notes"
          autoFocus={params.isSearch}
          maxLength={NAME_MAX_LENGTH}
          value={typedText}
          onChangeText={setTypedText}
        />
        <SegmentedControl label="Find by" options={TAB_LABELS} value={tab} onChange={setTab} />
      </View>
      {tab === 'species' && (
        <SpeciesSearch
          text={text}
          speciesName={speciesName}
          onSelectSpecies={setSpeciesName}
          onClearText={clearText}
        />
      )}
      {tab === 'location' && (
        <LocationSearch text={text} initialArea={params.area} onClearText={clearText} />
      )}
      {tab === 'method' && <MethodSearch text={text} onClearText={clearText} />}
      {(tab === 'recent' || tab === 'largest') && (
        <CatchResults key={tab} filter={{ text, order: tab }} onClearText={clearText} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
