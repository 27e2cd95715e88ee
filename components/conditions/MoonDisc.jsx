import Svg, { Circle, ClipPath, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { getLitSide } from '../../domain/moon';
import useSvgId from '../useSvgId';

// The larger maria as seen from the northern hemisphere, on a disc of radius 50: [x, y, radius].
const MARIA = [
  [-14, -22, 13],
  [-28, -2, 13],
  [9, -20, 8],
  [18, -5, 10],
  [36, -14, 5],
  [30, 10, 6],
  [-12, 18, 8],
];

/** Returns the outline of the lit part: the lit limb, then back along the terminator. */
function createLitPath(moonIllum, litSide) {
  const terminatorRadius = 50 * Math.abs(2 * moonIllum - 1);
  const limbSweep = litSide === 'right' ? 1 : 0;
  const terminatorSweep = moonIllum > 0.5 ? limbSweep : 1 - limbSweep;
  return `M0 -50A50 50 0 0 ${limbSweep} 0 50A${terminatorRadius} 50 0 0 ${terminatorSweep} 0 -50Z`;
}

/**
 * The moon in its phase, as it is seen from the latitude `lat`.
 * @param {{ moonIllum: number, cycleFraction: number }} moon
 */
export default function MoonDisc({ moon, lat, size }) {
  const { colors } = useTheme();
  const id = useSvgId();
  const litSide = getLitSide(moon.cycleFraction, lat);
  const litPath = createLitPath(moon.moonIllum, litSide);
  const orientation = lat < 0 ? -1 : 1;

  return (
    <Svg width={size} height={size} viewBox="-52 -52 104 104" testID={`moon-lit-${litSide}`}>
      <Defs>
        <RadialGradient id={`${id}light`} cx="0" cy="-12" r="62" gradientUnits="userSpaceOnUse">
          <Stop offset="0" stopColor={colors.moonLight} />
          <Stop offset="1" stopColor={colors.moonLimb} />
        </RadialGradient>
        <ClipPath id={`${id}clip`}>
          <Path d={litPath} />
        </ClipPath>
      </Defs>
      <Circle r="50" fill={colors.moonShadow} stroke={colors.moonShadow} strokeWidth="2" />
      <Path d={litPath} fill={`url(#${id}light)`} />
      <G clipPath={`url(#${id}clip)`} fill={colors.moonShadow} opacity="0.09">
        {MARIA.map(([x, y, radius]) => (
          <Circle key={`${x},${y}`} cx={x * orientation} cy={y * orientation} r={radius} />
        ))}
      </G>
    </Svg>
  );
}
