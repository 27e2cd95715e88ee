import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { usePagedLogQuery } from '../../context/queries';
import { useStyles } from '../../context/ThemeContext';
import { formatCoordinates, parseCoordinates } from '../../domain/coordinates';
import Button from '../Button';
import Card from '../Card';
import EmptyState from '../EmptyState';
import SearchField from '../fields/SearchField';
import TextField from '../fields/TextField';
import PinMap from '../map/PinMap';
import MarkRow from '../marks/MarkRow';
import RowList from '../RowList';
import SegmentedControl from '../SegmentedControl';
import Sheet from '../Sheet';

const SOURCE_LABELS = { saved: 'Saved', map: 'Map', typed: 'Coordinates' };

function SavedLocations({ onSelect, onShowMap }) {
  const [text, setText] = useState('');
  const query = usePagedLogQuery(['areaLocations', text], ({ locations }, offset) =>
    locations.searchPage({ text }, offset),
  );
  const emptyState = text ? (
    <EmptyState icon="search-outline" title="No saved places match." />
  ) : (
    <EmptyState
      icon="flag-outline"
      title="No saved places yet"
      message="Pick a point on the map, or type its coordinates."
    >
      <Button label="Pick on Map" icon="map-outline" onPress={onShowMap} />
    </EmptyState>
  );
  const hasSearch = text !== '' || query.items.length > 0;
  return (
    <RowList
      query={query}
      header={
        hasSearch && <SearchField placeholder="Name or notes" value={text} onChangeText={setText} />
      }
      renderRow={(location) => <MarkRow mark={location} onPress={() => onSelect(location)} />}
      emptyState={emptyState}
    />
  );
}

function TypedCoordinates({ onSelect }) {
  const styles = useStyles(createStyles);
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsed = parseCoordinates(text);

  function handleSubmit() {
    setIsSubmitted(true);
    if (!parsed.error) onSelect(parsed);
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
      <Card>
        <TextField
          label="Latitude and longitude"
          placeholder="27 21.48 S 153 17.10 E"
          hint={
            parsed.error ? 'Degrees and minutes, or decimal degrees.' : formatCoordinates(parsed)
          }
          error={isSubmitted ? parsed.error : null}
          value={text}
          onChangeText={setText}
          onSubmitEditing={handleSubmit}
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
        />
      </Card>
      <Button label="Use This Area" onPress={handleSubmit} />
    </ScrollView>
  );
}

function AreaSources({ onSelect }) {
  const styles = useStyles(createStyles);
  const [source, setSource] = useState('saved');
  return (
    <>
      <View style={styles.sources}>
        <SegmentedControl
          label="Source"
          options={SOURCE_LABELS}
          value={source}
          onChange={setSource}
        />
      </View>
      {source === 'saved' && (
        <SavedLocations onSelect={onSelect} onShowMap={() => setSource('map')} />
      )}
      {source === 'map' && <PinMap confirmLabel="Use This Area" onConfirm={onSelect} />}
      {source === 'typed' && <TypedCoordinates onSelect={onSelect} />}
    </>
  );
}

/**
 * Picks the centre of an area: a saved location, a point on the map or typed coordinates.
 * @param {(area: { name: string, lat: number, lon: number }) => void} onSelect Follows `onClose`.
 */
export default function AreaPicker({ isVisible, onSelect, onClose }) {
  function handleSelect({ name, lat, lon }) {
    onClose();
    onSelect({ name: name ?? formatCoordinates({ lat, lon }), lat, lon });
  }

  return (
    isVisible && (
      <Sheet title="Choose Area" isFullScreen onClose={onClose}>
        <AreaSources onSelect={handleSelect} />
      </Sheet>
    )
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    sources: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      backgroundColor: colors.surface,
    },
    form: { padding: spacing.lg, gap: spacing.md },
  });
