import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../config/theme';
import { useUnits } from '../../context/AppContext';
import { describeStation, TIDE_DISCLAIMER } from '../../domain/describeTide';
import AppText from '../AppText';
import Touchable from '../Touchable';
import TideStationSheet from './TideStationSheet';

/**
 * Names the `station` that a tide at `coordinates` comes from, and lets the user pick another.
 * @param {boolean} [hasHeights] False where only times are shown, so the datum does not matter.
 */
export default function TideStationNote({ coordinates, station, hasHeights = true }) {
  const units = useUnits();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const description = describeStation(station, units);

  return (
    <View>
      <Touchable
        aria-label={`Change tide station, ${description}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.row}
      >
        <AppText variant="label" style={styles.station}>
          {description}
        </AppText>
        <AppText variant="label" color="primary" style={styles.action}>
          Change
        </AppText>
      </Touchable>
      <AppText variant="caption" color="textMuted">
        {TIDE_DISCLAIMER}
        {hasHeights && station.isDatumEstimated
          ? ' The datum is estimated, so heights may differ from the official tables.'
          : ''}
      </AppText>
      {isSheetOpen && (
        <TideStationSheet
          coordinates={coordinates}
          station={station}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  station: { flex: 1 },
  action: { fontWeight: '600' },
});
