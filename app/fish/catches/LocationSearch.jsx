import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import AreaPrompt from '../../../components/area/AreaPrompt';
import AreaSelector from '../../../components/area/AreaSelector';
import useArea from '../../../components/area/useArea';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import { spacing } from '../../../config/theme';
import CatchResults from './CatchResults';

const RADII_KM = [1, 5, 10, 25, 100];

/** The Location tab: the catches within a radius of the user or of a chosen area. */
export default function LocationSearch({ text, initialArea, onClearText }) {
  const areaState = useArea({ initialArea });
  const [radiusKm, setRadiusKm] = useState(10);
  const { center } = areaState;
  const radiusChips = (
    <ChipRow>
      {RADII_KM.map((km) => (
        <Chip
          key={km}
          label={`${km} km`}
          isSelected={km === radiusKm}
          onPress={() => setRadiusKm(km)}
        />
      ))}
    </ChipRow>
  );
  return (
    <>
      <View style={styles.selector}>
        <AreaSelector areaState={areaState} />
      </View>
      {center ? (
        <CatchResults
          filter={{ text, area: { center: { lat: center.lat, lon: center.lon }, radiusKm } }}
          header={radiusChips}
          onClearText={onClearText}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.prompt}>
          <AreaPrompt areaState={areaState} />
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  selector: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  prompt: { padding: spacing.lg },
});
