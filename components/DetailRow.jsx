import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../config/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * A row with an icon, a muted label and a value. With `onPress` it is a button with a chevron.
 * @param {boolean} [isExpanded] Set on a row that opens an editor below itself.
 */
export default function DetailRow({ icon, label, value, valueColor, isExpanded, onPress }) {
  const Container = onPress ? Touchable : View;
  const disclosureIcon = isExpanded ? 'chevron-up' : 'chevron-down';
  // A muted label with nothing beside it would look disabled.
  const isLink = Boolean(onPress) && value === undefined;
  return (
    <Container
      accessible
      aria-label={value ? `${label}, ${value}` : label}
      aria-expanded={isExpanded}
      onPress={onPress && (() => onPress())}
      style={styles.row}
    >
      {icon && <Icon name={icon} size={20} />}
      <View style={styles.texts}>
        <AppText variant={isLink ? 'body' : 'secondary'} color={isLink ? 'text' : 'textMuted'}>
          {label}
        </AppText>
        <AppText color={valueColor} style={styles.value}>
          {value}
        </AppText>
      </View>
      {onPress && (
        <Icon
          name={isExpanded === undefined ? 'chevron-forward' : disclosureIcon}
          color="textMuted"
          size={18}
        />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  value: { flexShrink: 1, fontSize: 15, fontWeight: '500' },
});
