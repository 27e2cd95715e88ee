import { StyleSheet, View } from 'react-native';

import { radius, shadows, spacing } from '../config/theme';
import { useStyles } from '../context/ThemeContext';
import { useFontScale, useIsTextLarge } from '../context/useFontScale';
import AppText from './AppText';
import IconCircle from './IconCircle';
import Touchable from './Touchable';

const PERCENT_WITHOUT_GAPS = 94;

/**
 * The shortcuts of a home screen, `columnCount` to a row where their labels fit.
 * @param {{ label: string, icon: string, tone?: string, onPress: () => void }[]} tiles
 */
export default function TileGrid({ tiles, columnCount = 3 }) {
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const minWidth = `${Math.floor(PERCENT_WITHOUT_GAPS / (isTextLarge ? 2 : columnCount))}%`;
  // Equal widths keep the columns aligned; enlarged labels size their own tiles.
  const flexBasis = useFontScale() > 1 ? 'auto' : minWidth;
  return (
    <View style={styles.grid}>
      {tiles.map(({ label, icon, tone, onPress }) => (
        <Touchable
          key={label}
          onPress={() => onPress()}
          style={[styles.tile, { minWidth, flexBasis }]}
        >
          <IconCircle icon={icon} tone={tone} />
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tile: {
      flexGrow: 1,
      alignItems: 'center',
      gap: 6,
      paddingVertical: spacing.md - 2,
      paddingHorizontal: 2,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
      ...shadows.card,
    },
    label: { fontSize: 13, textAlign: 'center' },
  });
