import Ionicons from '@expo/vector-icons/Ionicons';

import { sizes } from '../config/theme';
import { useTheme } from '../context/ThemeContext';

/**
 * A decorative Ionicon, hidden from screen readers.
 * @param {string} [color] The name of a theme colour, or a colour value.
 */
export default function Icon({ name, size = sizes.icon, color = 'primary', style }) {
  const { colors } = useTheme();
  return (
    <Ionicons name={name} size={size} color={colors[color] ?? color} style={style} aria-hidden />
  );
}
