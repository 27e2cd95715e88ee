import { ScrollView, StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { spacing } from '../../../config/theme';
import { useUnits } from '../../../context/AppContext';
import { useFontScale } from '../../../context/useFontScale';
import { isSunUp } from '../../../domain/astronomy';
import { getAccompanyingSeaReading, getHoursFrom } from '../../../domain/forecast';
import { formatCalendarDate, formatClockTime, getLocalDate } from '../../../domain/time';
import {
  describeWind,
  formatHeight,
  formatRainfall,
  formatTemperature,
  formatWholeNumber,
  getWeatherType,
} from '../../../domain/weather';
import ForecastPanel from './ForecastPanel';
import WeatherIcon from './WeatherIcon';
import WindArrow from './WindArrow';

const HOUR_COUNT = 36;
const COLUMN_WIDTH = 54;

function HourColumn({ hour, view }) {
  const units = useUnits();
  const minWidth = COLUMN_WIDTH * useFontScale();
  const weekday = formatCalendarDate(getLocalDate(hour.time, view.timeZone), 'EEE');
  const clockTime = formatClockTime(hour.time, view.timeZone);
  const temperature = formatTemperature(hour.temperatureC, units);
  const rainfall = formatRainfall(hour.precipitationMm, units);
  const sea = getAccompanyingSeaReading(view, Date.parse(hour.time));
  const waveHeight = sea && formatHeight(sea.waveHeightM, units);
  const description = [
    `${weekday} ${clockTime}`,
    getWeatherType(hour.weatherCode)?.label,
    temperature,
    describeWind(hour),
    waveHeight && `waves ${waveHeight}`,
    rainfall && `rain ${rainfall}`,
  ];
  const isFirstOfDay = clockTime.startsWith('00');

  return (
    <View
      accessible
      aria-label={description.filter(Boolean).join(', ')}
      style={[styles.column, { minWidth }]}
    >
      <AppText variant="caption" color={isFirstOfDay ? 'primary' : 'textMuted'}>
        {isFirstOfDay ? weekday : clockTime}
      </AppText>
      <WeatherIcon
        code={hour.weatherCode}
        isDaytime={isSunUp(view.coordinates, hour.time)}
        size={24}
      />
      <AppText variant="strong">{temperature}</AppText>
      <WindArrow directionDegrees={hour.windDirectionDegrees} />
      <AppText variant="label">
        {formatWholeNumber(hour.windKn)}
        <AppText variant="caption" color="textMuted">
          {hour.gustKn === null ? '' : `/${formatWholeNumber(hour.gustKn)}`}
        </AppText>
      </AppText>
      {waveHeight ? (
        <AppText variant="caption" color="textMuted">
          {waveHeight}
        </AppText>
      ) : null}
      {rainfall ? (
        <AppText variant="caption" color="primary">
          {rainfall}
        </AppText>
      ) : null}
    </View>
  );
}

/** The next 36 hours, on a line that scrolls sideways. */
export default function HourlyPanel({ view }) {
  const hours = getHoursFrom(view.weather?.hours ?? [], view.now, HOUR_COUNT);
  return (
    <ForecastPanel title="Hourly" view={view} part={view.weather} isEmpty={hours.length === 0}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.columns}
      >
        {hours.map((hour) => (
          <HourColumn key={hour.time} hour={hour} view={view} />
        ))}
      </ScrollView>
      <AppText variant="caption" color="textMuted">
        Wind/gusts in knots, then waves and rain.
      </AppText>
    </ForecastPanel>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  columns: { paddingHorizontal: spacing.sm },
  column: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
});
