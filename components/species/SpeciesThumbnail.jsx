import { StyleSheet, View } from 'react-native';

import { radius } from '../../config/theme';
import { useStyles } from '../../context/ThemeContext';
import StoredPhoto from '../StoredPhoto';
import SpeciesPicture from './SpeciesPicture';

/** The picture at the left of a row: the photo at `photoUri`, or else the species drawing. */
export default function SpeciesThumbnail({ speciesId, photoUri }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.frame}>
      {photoUri ? (
        <StoredPhoto localUri={photoUri} style={StyleSheet.absoluteFill} />
      ) : (
        <SpeciesPicture speciesId={speciesId} width={66} />
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    frame: {
      width: 72,
      height: 54,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radius.field,
      backgroundColor: colors.primaryTint,
    },
  });
