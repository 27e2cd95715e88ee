import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useUnits } from '../../context/AppContext';
import { useFontScale, useIsTextLarge } from '../../context/useFontScale';
import { formatCatchTime, formatSizes } from '../../domain/catchText';
import AppText from '../AppText';
import Badge from '../Badge';
import SpeciesThumbnail from '../species/SpeciesThumbnail';

// At normal text size, this window width fits the badge between a name and a weight that have up to
// MAX_INLINE_TEXT_LENGTH characters together. Otherwise the badge goes on the picture.
const MIN_REGULAR_WIDTH = 390;
const MAX_INLINE_TEXT_LENGTH = 23;

/**
 * A catch's picture, species, time and sizes. Each size shares a line with its own text rather than
 * a column with the other size, which leaves a long name or date the most width.
 * @param {string} [detail] A further line, such as the lure or the distance.
 */
export default function CatchRowContent({ record, detail }) {
  const [primarySize, secondarySize] = formatSizes(record, useUnits());
  const isTextLarge = useIsTextLarge();
  const isCompact = useWindowDimensions().width / useFontScale() < MIN_REGULAR_WIDTH;
  const { speciesName, count } = record;
  const title = count > 1 ? `${speciesName} ×\u00a0${count}` : speciesName;
  const isBadgeInline = !isCompact && `${title}${primarySize}`.length <= MAX_INLINE_TEXT_LENGTH;

  const badge = Boolean(record.isPersonalBest) && (
    <Badge label="PB" tone="warning" accessibilityLabel="Personal best" />
  );
  const primaryText = primarySize && <AppText variant="strong">{primarySize}</AppText>;
  const secondaryText = secondarySize && (
    <AppText variant="secondary" color="textMuted">
      {secondarySize}
    </AppText>
  );

  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      <View style={[styles.picture, isTextLarge && styles.topAligned]}>
        <SpeciesThumbnail speciesId={record.speciesId} photoUri={record.photoUri} />
        {badge && !isBadgeInline && <View style={styles.pictureBadge}>{badge}</View>}
      </View>
      <View style={styles.texts}>
        <View style={styles.line}>
          <View style={styles.title}>
            <AppText variant="strong" numberOfLines={isTextLarge ? 4 : 2} style={styles.name}>
              {title}
            </AppText>
            {isBadgeInline && badge}
          </View>
          {!isTextLarge && primaryText}
        </View>
        <View style={styles.line}>
          <AppText variant="secondary" color="textMuted" style={styles.time}>
            {formatCatchTime(record)}
          </AppText>
          {!isTextLarge && secondaryText}
        </View>
        {detail ? (
          <AppText variant="secondary" color="textMuted" numberOfLines={2}>
            {detail}
          </AppText>
        ) : null}
        {isTextLarge && (
          <View style={styles.sizes}>
            {primaryText}
            {secondaryText}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  compactRow: { gap: spacing.sm },
  picture: { alignItems: 'center' },
  topAligned: { alignSelf: 'flex-start' },
  pictureBadge: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
  texts: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  time: { flex: 1 },
  sizes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.md },
});
