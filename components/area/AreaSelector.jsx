import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import Banner from '../Banner';
import SegmentedControl from '../SegmentedControl';
import AreaPicker from './AreaPicker';

const MODE_LABELS = { nearMe: 'Near Me', chosen: 'Choose Area' };

/**
 * The Near Me and Choose Area segments, the chosen area's name and the picker.
 * @param {ReturnType<import('./useArea').default>} areaState
 * @param {{ label: string, isSelected: boolean, onChange: (isSelected: boolean) => void }} [allOption]
 *   A first segment for a list that is not limited to an area.
 */
export default function AreaSelector({ areaState, allOption }) {
  const { mode, name, selectNearMe, chooseArea, selectArea } = areaState;
  const value = allOption?.isSelected ? 'all' : mode;

  function handleChange(nextValue) {
    if (nextValue === 'chosen') {
      chooseArea();
      return;
    }
    allOption?.onChange(nextValue === 'all');
    if (nextValue === 'nearMe') selectNearMe();
  }

  function handleSelect(area) {
    allOption?.onChange(false);
    selectArea(area);
  }

  return (
    <View style={styles.selector}>
      <SegmentedControl
        label="Area"
        options={allOption ? { all: allOption.label, ...MODE_LABELS } : MODE_LABELS}
        value={value}
        onChange={handleChange}
      />
      {value === 'chosen' && (
        <Banner
          icon="location-outline"
          message={`Around ${name}`}
          actionLabel="Change"
          onAction={chooseArea}
        />
      )}
      <AreaPicker
        isVisible={areaState.isPickerVisible}
        onSelect={handleSelect}
        onClose={areaState.closePicker}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { gap: spacing.sm },
});
