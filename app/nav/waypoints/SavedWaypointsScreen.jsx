import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import EmptyState from '../../../components/EmptyState';
import SearchField from '../../../components/fields/SearchField';
import Icon from '../../../components/Icon';
import KindChips from '../../../components/marks/KindChips';
import MarkRow from '../../../components/marks/MarkRow';
import NavigableMarkRow from '../../../components/marks/NavigableMarkRow';
import RowList from '../../../components/RowList';
import Screen from '../../../components/Screen';
import { useLogQuery, usePagedLogQuery } from '../../../context/queries';
import { useListOrigin } from '../../../context/useListOrigin';
import { LOCATION_KINDS } from '../../../domain/marks';
import SelectionActions from './SelectionActions';

function toggleId(ids, id) {
  const nextIds = new Set(ids);
  if (!nextIds.delete(id)) nextIds.add(id);
  return nextIds;
}

function SelectableRow({ mark, isSelected, onToggle }) {
  const icon = isSelected ? 'checkmark-circle' : 'ellipse-outline';
  return (
    <MarkRow
      mark={mark}
      role="checkbox"
      aria-checked={isSelected}
      trailing={<Icon name={icon} color={isSelected ? 'primary' : 'textMuted'} size={26} />}
      onPress={onToggle}
    />
  );
}

/** Every saved location by name, with search, a filter by kind and actions on many at once. */
export default function SavedWaypointsScreen({ navigation }) {
  const origin = useListOrigin();
  const [text, setText] = useState('');
  const [kind, setKind] = useState(null);
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState(null);
  const filter = { text, kinds: kind ? [kind] : LOCATION_KINDS };
  const query = usePagedLogQuery(['savedWaypoints', filter], ({ locations }, offset) =>
    locations.searchPage(filter, offset),
  );
  const firstLocationQuery = useLogQuery(['firstLocation'], ({ locations }) =>
    locations.search({ limit: 1 }),
  );
  const hasLocations = firstLocationQuery.data?.length !== 0;
  const hasRows = query.items.length > 0;
  const addWaypoint = () => navigation.navigate('MarkForm');

  // Back leaves selection mode first.
  usePreventRemove(selectedIds !== null, () => setSelectedIds(null));

  function clearFilter() {
    setText('');
    setKind(null);
  }

  function renderRow(mark) {
    const toggleSelection = () => setSelectedIds((ids) => toggleId(ids, mark.id));
    return selectedIds ? (
      <SelectableRow mark={mark} isSelected={selectedIds.has(mark.id)} onToggle={toggleSelection} />
    ) : (
      <NavigableMarkRow mark={mark} origin={origin} onLongPress={toggleSelection} />
    );
  }

  const header = hasLocations && (
    <>
      <SearchField
        label="Search waypoints"
        placeholder="Name or notes"
        value={text}
        onChangeText={setText}
      />
      <KindChips kinds={LOCATION_KINDS} value={kind} onChange={setKind} />
    </>
  );
  const emptyState = hasLocations ? (
    <EmptyState icon="search-outline" title="No waypoints match">
      <Button label="Show All" variant="secondary" onPress={clearFilter} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="flag-outline"
      title="No waypoints yet"
      message="Save the places that you steer to, or bring them over from your chartplotter."
    >
      <Button label="Add Waypoint" icon="add" onPress={addWaypoint} />
      <Button
        label="Import from GPX"
        icon="download-outline"
        variant="secondary"
        onPress={() => navigation.navigate('ImportMarks')}
      />
    </EmptyState>
  );
  const footer = selectedIds ? (
    <SelectionActions selectedIds={selectedIds} filter={filter} onChange={setSelectedIds} />
  ) : (
    hasRows && (
      <ButtonRow>
        <Button
          label="Select"
          icon="checkmark-circle-outline"
          variant="secondary"
          onPress={() => setSelectedIds(new Set())}
        />
        <Button label="Add Waypoint" icon="add" onPress={addWaypoint} />
      </ButtonRow>
    )
  );

  return (
    <Screen
      title={selectedIds ? `${selectedIds.size} Selected` : 'Saved Waypoints'}
      isScrollable={false}
      actions={
        selectedIds && <Button label="Done" variant="text" onPress={() => setSelectedIds(null)} />
      }
      footer={footer}
    >
      <RowList query={query} header={header} renderRow={renderRow} emptyState={emptyState} />
    </Screen>
  );
}
