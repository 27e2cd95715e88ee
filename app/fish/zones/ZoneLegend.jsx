import { ScrollView, StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { spacing } from '../../../config/theme';
import { ZONE_STYLES } from '../../../config/zoneStyles';
import { useStyles } from '../../../context/ThemeContext';
import { getParkName, NEAR_ZONE_RADIUS_KM, ZONE_KINDS } from '../../../domain/zones';

const SWATCH_ALPHA = '55';

/** The colours of the `zones` on the map, the parks that they are from, and the way to the list. */
export default function ZoneLegend({ zones = [], onShowList, onLayout }) {
  const styles = useStyles(createStyles);
  if (zones.length === 0) return null;
  const kinds = Object.keys(ZONE_KINDS).filter((kind) => zones.some((zone) => zone.kind === kind));
  const parkNames = [...new Set(zones.map(getParkName))];

  return (
    <ScrollView onLayout={onLayout} style={styles.panel} contentContainerStyle={styles.content}>
      <View aria-label="Legend" style={styles.entries}>
        {kinds.map((kind) => {
          const { color } = ZONE_STYLES[kind];
          const colors = { borderColor: color, backgroundColor: `${color}${SWATCH_ALPHA}` };
          return (
            <View key={kind} style={styles.entry}>
              <View style={[styles.swatch, colors]} />
              <AppText variant="label">{ZONE_KINDS[kind].label}</AppText>
            </View>
          );
        })}
      </View>
      <AppText variant="caption" color="textMuted">
        Zones from {parkNames.join(' and ')}. Other waters have no data.
      </AppText>
      <Button
        label={`Zones within ${NEAR_ZONE_RADIUS_KM} km`}
        icon="list-outline"
        variant="secondary"
        onPress={onShowList}
      />
    </ScrollView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    panel: { flexGrow: 0, flexShrink: 0, maxHeight: '30%', backgroundColor: colors.surface },
    content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
    entries: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
    entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    swatch: { width: 16, height: 16, borderRadius: spacing.xs, borderWidth: 1.5 },
  });
