import { keepPreviousData } from '@tanstack/react-query';

import { useLogQuery } from '../../context/queries';
import { roundToForecastGrid } from '../../domain/forecast';
import AreaPicker from '../area/AreaPicker';
import Chip from '../Chip';
import ChipRow from '../ChipRow';

const SAVED_PLACE_COUNT = 5;
// Snags and obstacles are hazards, not places that anyone checks the weather for.
const PLACE_KINDS = ['location', 'mooring', 'hotspot', 'fish'];

const isSamePlace = (first, second) => first.lat === second.lat && first.lon === second.lon;

/**
 * Switches between the user's position, their nearest saved places and any other place.
 * @param {ReturnType<import('../area/useArea').default>} areaState
 */
export default function PlaceChips({ areaState }) {
  const { mode, center, position, selectArea } = areaState;
  const origin = position && roundToForecastGrid(position);
  const filter = { kinds: PLACE_KINDS, limit: SAVED_PLACE_COUNT };
  const { data: savedPlaces = [] } = useLogQuery(
    ['conditionsPlaces', origin],
    ({ locations }) => (origin ? locations.findNearest(origin, filter) : locations.search(filter)),
    { placeholderData: keepPreviousData },
  );
  const isChosen = (place) => mode === 'chosen' && isSamePlace(place, center);
  const hasOwnChip = mode !== 'chosen' || savedPlaces.some(isChosen);

  return (
    <>
      <ChipRow>
        <Chip
          label="Here"
          icon="locate-outline"
          isSelected={mode === 'nearMe'}
          onPress={areaState.selectNearMe}
        />
        <Chip
          label={hasOwnChip ? 'Elsewhere' : areaState.name}
          icon="search-outline"
          isSelected={!hasOwnChip}
          onPress={areaState.chooseArea}
        />
        {savedPlaces.map((place) => (
          <Chip
            key={place.id}
            label={place.name}
            isSelected={isChosen(place)}
            onPress={() => selectArea(place)}
          />
        ))}
      </ChipRow>
      <AreaPicker
        isVisible={areaState.isPickerVisible}
        onSelect={selectArea}
        onClose={areaState.closePicker}
      />
    </>
  );
}
