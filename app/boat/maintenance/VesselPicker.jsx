import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import FieldBox from '../../../components/fields/FieldBox';
import Icon from '../../../components/Icon';
import useVessels from '../../../components/maintenance/useVessels';
import OptionSheet from '../../../components/OptionSheet';
import { spacing } from '../../../config/theme';
import { describeEngine } from '../../../domain/maintenance/labels';

/** Shows `vessel`, and opens a sheet that picks another, edits it or adds one. */
export default function VesselPicker({ vessel }) {
  const navigation = useNavigation();
  const { vessels, selectVessel } = useVessels();
  const [isOpen, setIsOpen] = useState(false);
  const options = vessels.map((option) => ({
    value: option.id,
    label: option.name,
    description: describeEngine(option),
  }));

  function openForm(params) {
    setIsOpen(false);
    navigation.navigate('VesselForm', params);
  }

  return (
    <>
      <FieldBox aria-label={`Vessel, ${vessel.name}`} onPress={() => setIsOpen(true)}>
        <Icon name="boat-outline" />
        <View style={styles.texts}>
          <AppText variant="strong" numberOfLines={2} style={styles.name}>
            {vessel.name}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {describeEngine(vessel)}
          </AppText>
        </View>
        <Icon name="chevron-down" color="textMuted" size={18} />
      </FieldBox>
      {isOpen && (
        <OptionSheet
          title="Vessels"
          options={options}
          value={vessel.id}
          onSelect={selectVessel}
          onClose={() => setIsOpen(false)}
        >
          <ButtonRow>
            <Button
              label="Edit Vessel"
              icon="create-outline"
              variant="secondary"
              onPress={() => openForm({ recordId: vessel.id })}
            />
            <Button label="Add Vessel" icon="add" onPress={() => openForm()} />
          </ButtonRow>
        </OptionSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  name: { flexShrink: 1 },
});
