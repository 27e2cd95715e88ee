import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import SplitLine from '../../../components/conditions/SplitLine';
import Touchable from '../../../components/Touchable';
import { radius, sizes, spacing } from '../../../config/theme';
import { useUnits } from '../../../context/AppContext';
import { useTheme } from '../../../context/ThemeContext';
import {
  getAccompanyingMarineHours,
  getHoursWithin,
  getMaximumWaveHeightM,
  getWindPeaks,
} from '../../../domain/forecast';
import { formatCalendarDate, getDayInterval } from '../../../domain/time';
import {
  formatHeight,
  formatRainfall,
  formatTemperature,
  getWeatherType,
  getWindParts,
} from '../../../domain/weather';
import WeatherIcon from './WeatherIcon';
import WindBars from './WindBars';
import { getWindColor } from './windColors';

/** One forecast `day`: its sky, temperatures, strongest wind and highest waves. */
export default function DailyRow({ day, view, isToday, isExpanded, onPress }) {
  const units = useUnits();
  const { colors } = useTheme();
  const interval = getDayInterval(day.date, view.timeZone);
  const waveHeightM = getMaximumWaveHeightM(getAccompanyingMarineHours(view), interval);
  const wind = getWindParts(day);
  const temperatures = [day.minTemperatureC, day.maxTemperatureC].map((celsius) =>
    formatTemperature(celsius, units),
  );
  const sky = [getWeatherType(day.weatherCode)?.label, formatRainfall(day.precipitationMm, units)];

  return (
    <View style={styles.container}>
      <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.row}>
        <WeatherIcon code={day.weatherCode} size={26} />
        <View style={styles.texts}>
          <SplitLine>
            <AppText variant="strong">
              {isToday ? 'Today' : formatCalendarDate(day.date, 'EEE d')}
              <AppText variant="secondary">{`  ${temperatures.join('–')}`}</AppText>
            </AppText>
            <View style={styles.wind}>
              <AppText variant="label">{`${wind.value} ${wind.unit}`}</AppText>
              {day.windKn !== null && (
                <View style={[styles.dot, { backgroundColor: getWindColor(day.windKn, colors) }]} />
              )}
            </View>
          </SplitLine>
          <SplitLine>
            <AppText variant="caption" color="textMuted">
              {sky.filter(Boolean).join(', ')}
            </AppText>
            {waveHeightM !== null && (
              <AppText variant="caption" color="textMuted">
                Waves to {formatHeight(waveHeightM, units)}
              </AppText>
            )}
          </SplitLine>
        </View>
      </Touchable>
      {isExpanded && (
        <View style={styles.bars}>
          <WindBars
            peaks={getWindPeaks(getHoursWithin(view.weather.hours, interval))}
            timeZone={view.timeZone}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  wind: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 10, height: 10, borderRadius: radius.full },
  bars: { paddingBottom: spacing.md },
});
