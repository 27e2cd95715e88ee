import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius } from '../../config/theme';
import { useStyles } from '../../context/ThemeContext';
import StoredPhoto from '../StoredPhoto';
import SpeciesPicture from './SpeciesPicture';

const NARROW_WINDOW_WIDTH = 360;

/** The picture at the left of a row: the photo at `photoUri`, or else the species drawing. */
export default function SpeciesThumbnail({ speciesId, photoUri }) {
  const styles = useStyles(createStyles);
  const width = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 52 : 72;
  return (
    <View style={[styles.frame, { width, height: width * 0.75 }]}>
      {photoUri ? (
        <StoredPhoto localUri={photoUri} style={StyleSheet.absoluteFill} />
      ) : (
        <SpeciesPicture speciesId={speciesId} width={width - 6} />
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radius.field,
      backgroundColor: colors.primaryTint,
    },
  });
