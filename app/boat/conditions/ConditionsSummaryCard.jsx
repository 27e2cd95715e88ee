import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import PositionGate from '../../../components/conditions/PositionGate';
import TideCaption from '../../../components/conditions/TideCaption';
import Icon from '../../../components/Icon';
import StatisticRow from '../../../components/StatisticRow';
import SummaryCard from '../../../components/SummaryCard';
import { spacing } from '../../../config/theme';
import { useUnits } from '../../../context/AppContext';
import { useConditions, useTideStation } from '../../../context/useConditions';
import { useNow } from '../../../context/useNow';
import { formatDistanceAway } from '../../../domain/describeTide';
import {
  formatUpdateTime,
  getAccompanyingSeaReading,
  getPlaceKey,
  getReadingAt,
  isCurrent,
} from '../../../domain/forecast';
import { predictNextExtreme } from '../../../domain/tides';
import { formatAge, formatEventTime, getTimeZone } from '../../../domain/time';
import { getHeightParts, getWindParts } from '../../../domain/weather';
import { NO_DATA_LABELS } from './statusLabels';

function PresentCard({ coordinates, onPress }) {
  const units = useUnits();
  const now = useNow();
  const timeZone = getTimeZone(coordinates);
  const { snapshot, status } = useConditions(coordinates);
  const { data: station, isPending } = useTideStation(coordinates);
  const extreme = useMemo(() => station && predictNextExtreme(station, now), [station, now]);
  const reading = getReadingAt(snapshot?.weather, now);
  const sea = snapshot && getAccompanyingSeaReading(snapshot, now);

  function describeSource() {
    if (!reading && !sea) return NO_DATA_LABELS[status];
    const part = snapshot.weather ?? snapshot.marine;
    const age = isCurrent(part, now)
      ? formatUpdateTime(part, timeZone, now)
      : `Forecast from ${formatAge(now - Date.parse(part.fetchedAt))}`;
    const isFromNearby = snapshot.placeKey !== getPlaceKey(coordinates);
    return isFromNearby ? `${age}, ${formatDistanceAway(snapshot.distanceKm, units)}` : age;
  }

  const statistics = [
    { label: 'Wind', parts: reading && [getWindParts(reading)] },
    { label: 'Waves', parts: sea && [getHeightParts(sea.waveHeightM, units)] },
    extreme
      ? {
          label: `Next ${extreme.type}`,
          parts: [{ value: formatEventTime(extreme.time, timeZone) }],
        }
      : { label: 'Tide', parts: null },
  ];
  return (
    <SummaryCard onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <AppText variant="secondary" color="onSummaryMuted" style={styles.title}>
          Conditions · {describeSource()}
        </AppText>
        <Icon name="chevron-forward" color="onSummaryMuted" size={18} />
      </View>
      <StatisticRow statistics={statistics} isOnSummary />
      <TideCaption station={station} isPending={isPending} />
    </SummaryCard>
  );
}

/** Wind, waves and the next tide at the phone's position, for Boat home. */
export default function ConditionsSummaryCard({ onPress }) {
  return (
    <PositionGate
      title="On the water"
      icon="partly-sunny-outline"
      subject="wind, waves and tide"
      onPress={onPress}
    >
      {(coordinates) => <PresentCard coordinates={coordinates} onPress={onPress} />}
    </PositionGate>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
