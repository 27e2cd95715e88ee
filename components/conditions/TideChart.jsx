import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { spacing } from '../../config/theme';
import { useUnits } from '../../context/AppContext';
import { useTheme } from '../../context/ThemeContext';
import { getNightIntervals } from '../../domain/astronomy';
import { describeExtremes, formatExtreme, getLabelledExtremes } from '../../domain/describeTide';
import { interpolateTideHeight } from '../../domain/tides';
import AppText from '../AppText';
import useSvgId from '../useSvgId';

const LABEL_WIDTH = 84;
const LABEL_HEIGHT = 16;
// Leaves room for the labels above the highs and below the lows.
const VERTICAL_PADDING = LABEL_HEIGHT + 10;
const MIN_RANGE_M = 0.5;

function createScales(curve, { start, end }, width, height) {
  const heights = curve.map((point) => point.heightM);
  const [lowestM, highestM] = [Math.min(...heights), Math.max(...heights)];
  const pointsPerMetre =
    (height - 2 * VERTICAL_PADDING) / Math.max(highestM - lowestM, MIN_RANGE_M);
  return {
    getX: (time) => ((time - start) / (end - start)) * width,
    getY: (heightM) => height / 2 - (heightM - (lowestM + highestM) / 2) * pointsPerMetre,
  };
}

/**
 * One day's tide curve, with its highs and lows, the night shaded and a dot at `now`.
 * @param {object} day An almanac day.
 * @param {{ curve: object[], extremes: object[] }} tide
 * @param {boolean} [isOnSummary] Set inside a `SummaryCard`.
 */
export default function TideChart({ day, tide, now, height = 124, isOnSummary = false }) {
  const { colors } = useTheme();
  const units = useUnits();
  const gradientId = useSvgId();
  const [width, setWidth] = useState(320);
  const { getX, getY } = createScales(tide.curve, day, width, height);
  const points = tide.curve.map(({ time, heightM }) => `${getX(time)} ${getY(heightM)}`);
  const linePath = `M${points.join('L')}`;
  const lineColor = isOnSummary ? colors.aqua : colors.primary;
  const presentHeightM = interpolateTideHeight(tide.curve, now);
  const nights = isOnSummary ? [] : getNightIntervals(day);

  function getLabelPosition({ time, heightM, type }) {
    const inset = isOnSummary ? spacing.sm : 0;
    const left = Math.min(
      Math.max(getX(time) - LABEL_WIDTH / 2, inset),
      width - LABEL_WIDTH - inset,
    );
    return { left, top: getY(heightM) + (type === 'high' ? -LABEL_HEIGHT - 7 : 7) };
  }

  return (
    <View
      accessible
      role="img"
      aria-label={describeExtremes(tide.extremes, day.timeZone, units)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.chart, { height }]}
    >
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={lineColor} stopOpacity="0.42" />
            <Stop offset="1" stopColor={lineColor} stopOpacity="0.02" />
          </LinearGradient>
        </Defs>
        {nights.map(({ start, end }) => (
          <Rect
            key={start.getTime()}
            x={getX(start)}
            width={getX(end) - getX(start)}
            height={height}
            fill={colors.night}
          />
        ))}
        <Path d={`${linePath}V${height}H0Z`} fill={`url(#${gradientId})`} />
        <Path
          d={linePath}
          stroke={lineColor}
          strokeWidth="2.5"
          strokeLinejoin="round"
          fill="none"
        />
        {presentHeightM !== null && (
          <Circle
            cx={getX(now)}
            cy={getY(presentHeightM)}
            r="5.5"
            fill={isOnSummary ? colors.onSummary : colors.surface}
            stroke={lineColor}
            strokeWidth="3"
          />
        )}
      </Svg>
      {getLabelledExtremes(tide.extremes).map((extreme) => (
        <AppText
          key={extreme.time.getTime()}
          aria-hidden
          allowFontScaling={false}
          variant="caption"
          color={isOnSummary ? 'onSummary' : 'text'}
          style={[styles.label, getLabelPosition(extreme)]}
        >
          {formatExtreme(extreme, day.timeZone, units)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { overflow: 'hidden' },
  label: { position: 'absolute', width: LABEL_WIDTH, textAlign: 'center', fontWeight: '600' },
});
