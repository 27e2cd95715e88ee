import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '../config/theme';
import { useStyles } from '../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** The header's pill that opens Emergency. Its touch target is taller than the pill. */
export default function SosButton() {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label="SOS, emergency help"
      onPress={() => navigation.navigate('Emergency')}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Icon name="call" color="danger" size={16} />
        <AppText variant="label" color="danger" maxFontSizeMultiplier={1.3} style={styles.label}>
          SOS
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    target: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.xs },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radius.full,
      backgroundColor: colors.dangerTint,
    },
    label: { fontWeight: '700' },
  });
