import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/theme';
import { useIsTextLarge } from '../context/useFontScale';
import AppText from './AppText';
import Icon from './Icon';
import IconCircle from './IconCircle';
import Touchable from './Touchable';

/**
 * A list row: a picture or icon, a title over a subtitle, and a value over its caption.
 * @param {import('react').ReactNode} [leading] Shown instead of `icon`.
 * @param {import('react').ReactNode} [badge] Shown after the title.
 * @param {boolean} [isValueBelow] Puts the value under the subtitle, as large text does.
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
  isValueBelow = false,
  trailing,
  onPress,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  const isTextLarge = useIsTextLarge();
  const hasValue = Boolean(value || valueCaption);
  const hasChevron = Boolean(onPress) && !hasValue && trailing === undefined;
  const picture = leading ?? (icon && <IconCircle icon={icon} tone={tone} />);
  return (
    <Container onPress={onPress && (() => onPress())} style={styles.row} {...props}>
      {picture ? <View style={isTextLarge && styles.topAligned}>{picture}</View> : null}
      <View style={styles.content}>
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <AppText variant="strong" numberOfLines={isTextLarge ? 4 : 2} style={styles.title}>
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
          <View style={isValueBelow || isTextLarge ? styles.valuesBelow : styles.values}>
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
  topAligned: { alignSelf: 'flex-start' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  texts: { flex: 1, minWidth: '55%' },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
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
