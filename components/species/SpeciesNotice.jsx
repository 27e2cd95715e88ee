import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../config/theme';
import { useTheme } from '../../context/ThemeContext';
import AppText from '../AppText';
import Icon from '../Icon';

/**
 * A tinted rule or warning about a species. Its children follow the text.
 * @param {'primary' | 'warning' | 'danger'} tone
 */
export default function SpeciesNotice({ tone, icon, title, text, children }) {
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        <AppText variant="strong" color={tone}>
          {title}
        </AppText>
        <AppText variant="secondary">{text}</AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radius.card },
  content: { flex: 1, gap: 2 },
});
