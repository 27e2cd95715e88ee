import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/theme';
import { useFontScale } from '../context/useFontScale';
import AppText from './AppText';
import Icon from './Icon';
import IconCircle from './IconCircle';
import Touchable from './Touchable';

/**
 * A list row: a picture or icon, a title over a subtitle, and a value over its caption.
 * @param {import('react').ReactNode} [leading] Shown instead of `icon`.
 * @param {import('react').ReactNode} [badge] Shown after the title.
 * @param {import('react').ReactNode} [trailing] Shown last; by default a chevron on a row that has
 *   `onPress` and no value. Other props go to the row's container.
 */
export default function ListRow({
  icon,
  tone,
  leading,
  title,
  badge,
  subtitle,
  value,
  valueCaption,
  trailing,
  onPress,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  const isTextLarge = useFontScale() > 1.4;
  const hasValue = Boolean(value || valueCaption);
  const hasChevron = Boolean(onPress) && !hasValue && trailing === undefined;
  return (
    <Container onPress={onPress && (() => onPress())} style={styles.row} {...props}>
      {leading ?? (icon && <IconCircle icon={icon} tone={tone} />)}
      <View style={styles.content}>
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <AppText variant="strong" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            {badge}
          </View>
          {subtitle ? (
            <AppText variant="secondary" color="textMuted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {hasValue && (
          <View style={isTextLarge ? styles.valuesBelow : styles.values}>
            {value ? <AppText variant="strong">{value}</AppText> : null}
            {valueCaption ? (
              <AppText variant="secondary" color="textMuted">
                {valueCaption}
              </AppText>
            ) : null}
          </View>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" color="textMuted" size={18} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  texts: { flex: 1, minWidth: '55%' },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flexShrink: 1 },
  valuesBelow: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  values: { alignItems: 'flex-end', maxWidth: '100%' },
});
