import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { spacing } from '../../../config/theme';
import { useTheme } from '../../../context/ThemeContext';
import { formatClockTime } from '../../../domain/time';
import { describeWind, formatWholeNumber } from '../../../domain/weather';
import WindArrow from './WindArrow';
import { getWindColor } from './windColors';

const MAX_BAR_HEIGHT = 64;
// The scale does not shrink below this, so that a calm day looks calm.
const MIN_SCALE_KN = 30;
const TEXT_PROPS = { 'aria-hidden': true, maxFontSizeMultiplier: 1.3 };

/** A bar for each of the wind `peaks`, with its direction, and a paler top that reaches its gust. */
export default function WindBars({ peaks, timeZone }) {
  const { colors } = useTheme();
  const getTopKn = ({ windKn, gustKn }) => Math.max(windKn, gustKn ?? 0);
  const scaleKn = Math.max(MIN_SCALE_KN, ...peaks.map(getTopKn));
  const getHeight = (knots) => Math.max(3, (knots / scaleKn) * MAX_BAR_HEIGHT);

  return (
    <View style={styles.chart}>
      {peaks.map((peak) => {
        const clockTime = formatClockTime(peak.time, timeZone);
        const backgroundColor = getWindColor(peak.windKn, colors);
        return (
          <View
            key={peak.time}
            accessible
            aria-label={`From ${clockTime}, ${describeWind(peak)}`}
            style={styles.column}
          >
            <WindArrow directionDegrees={peak.windDirectionDegrees} />
            <AppText {...TEXT_PROPS} variant="label" style={styles.speed}>
              {formatWholeNumber(peak.windKn)}
            </AppText>
            <View style={[styles.bar, { height: getHeight(getTopKn(peak)) }]}>
              <View style={[StyleSheet.absoluteFill, styles.gust, { backgroundColor }]} />
              <View style={{ height: getHeight(peak.windKn), backgroundColor }} />
            </View>
            <AppText {...TEXT_PROPS} variant="caption" color="textMuted">
              {clockTime.slice(0, 2)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center' },
  speed: { fontWeight: '700' },
  bar: {
    width: '70%',
    maxWidth: 32,
    justifyContent: 'flex-end',
    marginBottom: spacing.xs,
    borderRadius: 5,
    overflow: 'hidden',
  },
  gust: { opacity: 0.35 },
});
