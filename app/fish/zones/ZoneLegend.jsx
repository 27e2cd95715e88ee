import { ScrollView, StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import ReferenceGapNotice from '../../../components/ReferenceGapNotice';
import { spacing } from '../../../config/theme';
import { ZONE_STYLES } from '../../../config/zoneStyles';
import { useStyles } from '../../../context/ThemeContext';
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

/**
 * The colours and parks of the `zones` on the map, or why there may be none. It lies over the map:
 * resizing the map would change the zones in view, and with them this panel, in a loop.
 */
export default function ZoneLegend({ zones, onLayout }) {
  const styles = useStyles(createStyles);
  if (!zones) return null;
  const kinds = Object.keys(ZONE_KINDS).filter((kind) => zones.some((zone) => zone.kind === kind));
  const parkNames = [...new Set(zones.map(getParkName))];

  return (
    <ScrollView onLayout={onLayout} style={styles.panel} contentContainerStyle={styles.content}>
      {zones.length === 0 ? (
        <ReferenceGapNotice type="zones" noun="zones" />
      ) : (
        <>
          <View style={styles.entries}>
            {kinds.map((kind) => (
              <LegendEntry key={kind} kind={kind} />
            ))}
          </View>
          <AppText variant="caption" color="textMuted">
            Zones from {parkNames.join(' and ')} only.
          </AppText>
        </>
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
      maxHeight: '35%',
      backgroundColor: colors.surface,
    },
    content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, gap: spacing.xs },
    entries: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
    entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    swatch: { width: 14, height: 14, borderRadius: spacing.xs, borderWidth: 1.5 },
  });
