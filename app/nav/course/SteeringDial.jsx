import { View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import { useTheme } from '../../../context/ThemeContext';

const TICK_ANGLES = Array.from({ length: 35 }, (_, index) => (index + 1) * 10);
const ARROW_PATH = 'M0 -30 L17 23 L0 14 L-17 23 Z';
const NORTH_LETTER_PATH = 'M-3 -37 V-45 L3 -37 V-45';

/**
 * A compass card with an arrow that points at the target. The bow is at the top while the boat
 * moves; at rest its heading is unknown, and north is at the top.
 * @param {number | null} bearingDegrees Null draws no arrow.
 * @param {number | null} headingDegrees
 * @param {string} color The name of the arrow's theme colour.
 */
export default function SteeringDial({ bearingDegrees, headingDegrees, color, size }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Circle r={49.5} fill={colors.chip} stroke={colors.border} />
        <G transform={`rotate(${-(headingDegrees ?? 0)})`}>
          {TICK_ANGLES.map((angle) => (
            <Line
              key={angle}
              y1={-46}
              y2={angle % 90 === 0 ? -39 : -43}
              transform={`rotate(${angle})`}
              stroke={colors.textMuted}
            />
          ))}
          <Path
            d={NORTH_LETTER_PATH}
            fill="none"
            stroke={colors.danger}
            strokeWidth={1.8}
            strokeLinejoin="round"
          />
          {bearingDegrees !== null && (
            <Path d={ARROW_PATH} fill={colors[color]} transform={`rotate(${bearingDegrees})`} />
          )}
        </G>
      </Svg>
    </View>
  );
}
