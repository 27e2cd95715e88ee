import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { radius, shadows, sizes, spacing } from '../../config/theme';
import { useStyles } from '../../context/ThemeContext';

/** The large red button for the region's emergency number. */
export default function EmergencyCallButton({ contact, onCall }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable onPress={() => onCall(contact)} style={styles.button}>
      <View style={styles.disc}>
        <Icon name="call" color="alarm" size={26} />
      </View>
      <View style={styles.texts}>
        <AppText variant="tabTitle" color="onAlarm">
          {`Call ${contact.phone}`}
        </AppText>
        <AppText variant="secondary" color="onAlarm">
          {`Life in danger · ${contact.organisation}`}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radius.card,
      backgroundColor: colors.alarm,
      ...shadows.card,
    },
    disc: {
      width: sizes.button,
      height: sizes.button,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
      backgroundColor: colors.onAlarm,
    },
    texts: { flex: 1 },
  });
