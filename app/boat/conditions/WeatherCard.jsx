import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import StatisticRow from '../../../components/StatisticRow';
import SummaryCard from '../../../components/SummaryCard';
import { spacing } from '../../../config/theme';
import { useUnits } from '../../../context/AppContext';
import { useTheme } from '../../../context/ThemeContext';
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
  offline: 'The weather for this place arrives once you have signal.',
  failed: 'The weather didn’t arrive. Pull down to try again.',
  ready: 'The server has no weather for this place right now.',
};

function NoWeatherCard({ status }) {
  const { colors } = useTheme();
  return (
    <SummaryCard style={styles.emptyCard}>
      {status === 'loading' ? (
        <ActivityIndicator size="large" color={colors.aqua} />
      ) : (
        <Icon name="cloud-offline-outline" color="aqua" size={40} />
      )}
      <View style={styles.texts}>
        <AppText variant="section" color="onSummary">
          {NO_DATA_LABELS[status]}
        </AppText>
        <AppText variant="secondary" color="onSummaryMuted">
          {NO_DATA_HINTS[status]}
        </AppText>
      </View>
    </SummaryCard>
  );
}

/**
 * The weather now or, from an old snapshot, what was forecast for this hour.
 * @param {import('./ConditionsPanels').ForecastView} view
 */
export default function WeatherCard({
  view: { weather, marine, status, coordinates, timeZone, now },
}) {
  const units = useUnits();
  const reading = getReadingAt(weather, now);
  if (!reading) return <NoWeatherCard status={status} />;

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
      <View style={styles.header}>
        <AppText variant="label" color="onSummary" role="heading">
          {isCurrent(weather, now)
            ? 'Now'
            : `Forecast for ${formatClockTime(reading.time, timeZone)}`}
        </AppText>
        <AppText variant="caption" color="onSummaryMuted">
          {formatUpdateTime(weather, timeZone, now)}
        </AppText>
      </View>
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
  emptyCard: { flexDirection: 'row', alignItems: 'center', minHeight: 108, gap: spacing.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: -spacing.sm,
  },
  sky: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  temperature: { fontSize: 34, lineHeight: 40 },
});
