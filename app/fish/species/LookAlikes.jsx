import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import SpeciesBadge from '../../../components/species/SpeciesBadge';
import SpeciesThumbnail from '../../../components/species/SpeciesThumbnail';
import { useSpecies } from '../../../components/species/useSpecies';
import Touchable from '../../../components/Touchable';
import { spacing } from '../../../config/theme';
import { useIsTextLarge } from '../../../context/useFontScale';

function LookAlikeRow({ lookAlike }) {
  const navigation = useNavigation();
  const species = useSpecies(lookAlike.speciesId);
  const isTextLarge = useIsTextLarge();
  const thumbnail = species && <SpeciesThumbnail speciesId={species.id} />;
  const texts = (
    <View style={styles.texts}>
      {isTextLarge && thumbnail}
      <View style={styles.titleLine}>
        <AppText variant="strong">{lookAlike.name}</AppText>
        {species && <SpeciesBadge species={species} />}
      </View>
      <AppText variant="secondary" color="textMuted">
        {lookAlike.difference}
      </AppText>
    </View>
  );
  if (!species) return <View style={styles.row}>{texts}</View>;
  return (
    <Touchable
      onPress={() => navigation.push('SpeciesDetail', { speciesId: species.id })}
      style={styles.row}
    >
      {texts}
      {!isTextLarge && thumbnail}
      <Icon name="chevron-forward" color="textMuted" size={18} />
    </Touchable>
  );
}

/** The fish that a species is mistaken for. Those that are in the guide open their own page. */
export default function LookAlikes({ lookAlikes }) {
  if (lookAlikes.length === 0) return null;
  return (
    <>
      <SectionHeader title="Look-alikes" />
      <RowGroup>
        {lookAlikes.map((lookAlike, index) => (
          <LookAlikeRow key={index} lookAlike={lookAlike} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
