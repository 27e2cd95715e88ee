import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../components/IconButton';
import LocateButton from '../../components/map/LocateButton';
import MapButton from '../../components/map/MapButton';
import useQuickMark from '../../components/marks/useQuickMark';
import { radius, shadows, spacing } from '../../config/theme';
import { useStyles } from '../../context/ThemeContext';

const ADD_BUTTON_SIZE = 60;

/** The buttons at the bottom right of the Map tab. Only Locate stays while a sheet is open. */
export default function MapActions({ bottom, onLocate }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { markPosition, isMarking } = useQuickMark();
  return (
    <View style={[styles.actions, { bottom: bottom + spacing.lg }]}>
      <LocateButton onLocate={onLocate} />
      {bottom === 0 && (
        <>
          <MapButton
            icon={isMarking ? 'hourglass-outline' : 'flag-outline'}
            accessibilityLabel="Mark my position"
            onPress={markPosition}
          />
          <IconButton
            icon="add"
            label="Add a mark"
            color="onPrimary"
            size={30}
            onPress={() => navigation.navigate('MarkForm')}
            style={styles.addButton}
          />
        </>
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    actions: {
      position: 'absolute',
      right: spacing.lg - 6,
      width: ADD_BUTTON_SIZE,
      alignItems: 'center',
      gap: spacing.md,
      pointerEvents: 'box-none',
    },
    addButton: {
      width: ADD_BUTTON_SIZE,
      height: ADD_BUTTON_SIZE,
      borderRadius: radius.full,
      backgroundColor: colors.primary,
      ...shadows.floating,
    },
  });
