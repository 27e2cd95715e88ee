import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import IconCircle from '../../../components/IconCircle';
import { spacing } from '../../../config/theme';

/** The icon, heading and explanation at the top of a sign-in step. */
export default function StepIntroduction({ icon, tone, title, children }) {
  return (
    <View style={styles.introduction}>
      <IconCircle icon={icon} tone={tone} size={64} />
      <AppText variant="statistic" role="heading" style={styles.centered}>
        {title}
      </AppText>
      <AppText color="textMuted" style={styles.centered}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  centered: { maxWidth: '100%', textAlign: 'center' },
});
