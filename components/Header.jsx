import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../config/theme';
import { useStyles } from '../context/ThemeContext';
import AppText from './AppText';
import IconButton from './IconButton';

const LEAVE_BUTTONS = {
  back: { icon: 'arrow-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
};

/**
 * The bar at the top of every screen. Its children are the buttons at its right.
 * @param {'back' | 'close' | null} leaveButton Null on a tab's home, which has a larger title.
 */
export default function Header({ title, leaveButton, onLeave, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View testID="header" style={[styles.header, { paddingTop: insets.top }]}>
      <View style={[styles.bar, leaveButton && styles.barWithLeaveButton]}>
        {leaveButton && <IconButton {...LEAVE_BUTTONS[leaveButton]} onPress={onLeave} />}
        <AppText
          variant={leaveButton ? 'title' : 'tabTitle'}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    header: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border },
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 56,
      paddingHorizontal: spacing.lg,
    },
    barWithLeaveButton: { paddingLeft: spacing.xs },
    title: { flex: 1 },
  });
