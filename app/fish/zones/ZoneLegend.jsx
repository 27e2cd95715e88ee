import { ScrollView, StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import ReferenceGapNotice from '../../../components/ReferenceGapNotice';
import { spacing } from '../../../config/theme';
import { ZONE_STYLES } from '../../../config/zoneStyles';
import { useStyles } from '../../../context/ThemeContext';
import { useIsHeightCompact } from '../../../context/useFontScale';
import { getParkName, ZONE_KINDS } from '../../../domain/zones';

const SWATCH_ALPHA = '55';

function LegendEntry({ kind }) {
  const styles = useStyles(createStyles);
  const { color } = ZONE_STYLES[kind];
  return (
    <View style={styles.entry}>
      <View
        style={[styles.swatch, { borderColor: color, backgroundColor: `${color}${SWATCH_ALPHA}` }]}
      />
      <AppText variant="caption">{ZONE_KINDS[kind].label}</AppText>
    </View>
  );
}

/** Wrapped lines, or in a compact window one line that scrolls sideways. */
function LegendEntries({ zones }) {
  const styles = useStyles(createStyles);
  const isHeightCompact = useIsHeightCompact();
  const kinds = Object.keys(ZONE_KINDS).filter((kind) => zones.some((zone) => zone.kind === kind));
  const parkNames = [...new Set(zones.map(getParkName))];
  const entries = kinds.map((kind) => <LegendEntry key={kind} kind={kind} />);
  const sourceNote = (
    <AppText variant="caption" color="textMuted">
      Zones from {parkNames.join(' and ')} only.
    </AppText>
  );
  if (isHeightCompact) {
    return (
      <ScrollView horizontal style={styles.scroller} contentContainerStyle={styles.line}>
        {entries}
        {sourceNote}
      </ScrollView>
    );
  }
  return (
    <>
      <View style={styles.entries}>{entries}</View>
      {sourceNote}
    </>
  );
}

/**
 * The colours and parks of the `zones` on the map, or why there may be none. It lies over the map:
 * resizing the map would change the zones in view, and with them this panel, in a loop.
 */
export default function ZoneLegend({ zones, onLayout }) {
  const styles = useStyles(createStyles);
  if (!zones) return null;
  return (
    <ScrollView onLayout={onLayout} style={styles.panel} contentContainerStyle={styles.content}>
      {zones.length === 0 ? (
        <ReferenceGapNotice type="zones" noun="zones" />
      ) : (
        <LegendEntries zones={zones} />
      )}
    </ScrollView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    panel: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      maxHeight: '50%',
      backgroundColor: colors.surface,
    },
    content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, gap: spacing.xs },
    scroller: { marginHorizontal: -spacing.lg },
    line: { gap: spacing.md, paddingHorizontal: spacing.lg },
    entries: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
    entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    swatch: { width: 14, height: 14, borderRadius: spacing.xs, borderWidth: 1.5 },
  });
