import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import { radius, spacing } from '../../config/theme';
import { useStyles } from '../../context/ThemeContext';
import { useFontScale } from '../../context/useFontScale';

const DISC_SIZE = 24;

/** Instructions in order, each after its number. */
export default function NumberedSteps({ steps, firstNumber = 1 }) {
  const styles = useStyles(createStyles);
  const discSize = DISC_SIZE * useFontScale();
  return (
    <View style={styles.steps}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={[styles.disc, { width: discSize, height: discSize }]}>
            <AppText variant="label" color="onAlarm">
              {firstNumber + index}
            </AppText>
          </View>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    steps: { gap: spacing.sm },
    step: { flexDirection: 'row', gap: spacing.md },
    disc: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
      backgroundColor: colors.alarm,
    },
    text: { flex: 1 },
  });
