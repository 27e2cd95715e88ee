import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import SpeciesBadge from '../../../components/species/SpeciesBadge';
import SpeciesPicture from '../../../components/species/SpeciesPicture';
import Touchable from '../../../components/Touchable';
import { radius, spacing } from '../../../config/theme';
import { useStyles } from '../../../context/ThemeContext';
import { useIsTextLarge } from '../../../context/useFontScale';
import { findMatchingOtherName } from '../../../domain/species';

/** A species in the guide's list, with a drawing large enough to recognise the fish by. */
export default function SpeciesRow({ species, searchText }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const otherName = findMatchingOtherName(species, searchText);
  return (
    <Touchable
      testID="species-row"
      onPress={() => navigation.push('SpeciesDetail', { speciesId: species.id })}
      style={isTextLarge ? styles.stackedRow : styles.row}
    >
      <View style={[styles.picture, isTextLarge && styles.stackedPicture]}>
        <SpeciesPicture speciesId={species.id} width="100%" />
      </View>
      <View style={[styles.texts, !isTextLarge && styles.inlineTexts]}>
        <AppText variant="strong">{species.commonName}</AppText>
        <AppText variant="secondary" color="textMuted" style={!otherName && styles.scientificName}>
          {otherName ? `Also called ${otherName}` : species.scientificName}
        </AppText>
        <SpeciesBadge species={species} />
      </View>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
    stackedRow: { gap: spacing.sm, padding: spacing.md },
    picture: {
      width: '38%',
      maxWidth: 160,
      paddingHorizontal: spacing.xs,
      paddingVertical: 6,
      borderRadius: radius.field,
      backgroundColor: colors.primaryTint,
    },
    stackedPicture: { width: 160 },
    texts: { alignItems: 'flex-start', gap: 2 },
    inlineTexts: { flex: 1 },
    scientificName: { fontStyle: 'italic' },
  });
