import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import MessageCard from '../../../components/MessageCard';
import SplitLine from '../../../components/conditions/SplitLine';
import StatisticRow from '../../../components/StatisticRow';
import SummaryCard from '../../../components/SummaryCard';
import { spacing } from '../../../config/theme';
import { useUnits } from '../../../context/AppContext';
import { isSunUp } from '../../../domain/astronomy';
import {
  formatUpdateTime,
  getAccompanyingSeaReading,
  getPressureTrend,
  getReadingAt,
  isCurrent,
} from '../../../domain/forecast';
import { formatClockTime } from '../../../domain/time';
import {
  formatTemperature,
  formatWholeNumber,
  getHeightParts,
  getWeatherType,
  getWindParts,
} from '../../../domain/weather';
import { NO_DATA_LABELS } from './statusLabels';
import WeatherIcon from './WeatherIcon';

const TREND_LABELS = { rising: 'Rising', falling: 'Falling', steady: 'Steady' };
const NO_DATA_HINTS = {
  loading: 'Getting the weather for this place.',
  offline: 'The weather arrives once you have signal. Tides, moon and sun still work.',
  failed: 'The weather didn’t arrive. Pull down to try again.',
  ready: 'The server has no weather for this place right now.',
};

/**
 * The weather now or, from an old snapshot, what was forecast for this hour.
 * @param {import('./ConditionsPanels').ForecastView} view
 */
export default function WeatherCard({
  view: { weather, marine, status, coordinates, timeZone, now },
}) {
  const units = useUnits();
  const reading = getReadingAt(weather, now);
  if (!reading) {
    return (
      <MessageCard
        icon="cloud-offline-outline"
        title={NO_DATA_LABELS[status]}
        message={NO_DATA_HINTS[status]}
        isLoading={status === 'loading'}
      />
    );
  }

  const sea = getAccompanyingSeaReading({ weather, marine }, now);
  const statistics = [
    {
      label: reading.gustKn === null ? 'Wind' : `Gusts ${formatWholeNumber(reading.gustKn)} kn`,
      parts: [getWindParts(reading)],
    },
    { label: 'Waves', parts: [getHeightParts(sea?.waveHeightM, units)] },
    {
      label: TREND_LABELS[getPressureTrend(weather.hours, now)] ?? 'Pressure',
      parts: [{ value: formatWholeNumber(reading.pressureHpa), unit: 'hPa' }],
    },
  ];
  return (
    <SummaryCard>
      <SplitLine style={styles.header}>
        <AppText variant="label" color="onSummary" role="heading">
          {isCurrent(weather, now)
            ? 'Now'
            : `Forecast for ${formatClockTime(reading.time, timeZone)}`}
        </AppText>
        <AppText variant="caption" color="onSummaryMuted">
          {formatUpdateTime(weather, timeZone, now)}
        </AppText>
      </SplitLine>
      <View style={styles.sky}>
        <WeatherIcon
          code={reading.weatherCode}
          isDaytime={isSunUp(coordinates, now)}
          size={52}
          isOnSummary
        />
        <View style={styles.texts}>
          <AppText variant="tabTitle" color="onSummary" style={styles.temperature}>
            {formatTemperature(reading.temperatureC, units)}
          </AppText>
          <AppText variant="secondary" color="onSummaryMuted">
            {getWeatherType(reading.weatherCode)?.label}
          </AppText>
        </View>
      </View>
      <StatisticRow statistics={statistics} isOnSummary />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -spacing.sm },
  sky: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  temperature: { fontSize: 34, lineHeight: 40 },
});
