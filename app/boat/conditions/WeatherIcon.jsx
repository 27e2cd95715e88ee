import Icon from '../../../components/Icon';
import { getWeatherType } from '../../../domain/weather';

const DAY_ICONS = {
  clear: { name: 'sunny', color: 'sun' },
  partlyCloudy: { name: 'partly-sunny', color: 'sun' },
  cloudy: { name: 'cloudy', color: 'textMuted' },
  rain: { name: 'rainy', color: 'primary' },
  snow: { name: 'snow', color: 'primary' },
  storm: { name: 'thunderstorm', color: 'danger' },
};
const NIGHT_ICONS = {
  ...DAY_ICONS,
  clear: { name: 'moon', color: 'textMuted' },
  partlyCloudy: { name: 'cloudy-night', color: 'textMuted' },
};
const UNKNOWN_ICON = { name: 'remove-outline', color: 'textMuted' };

/** The icon of a WMO weather `code`. Set `isOnSummary` inside a `SummaryCard`. */
export default function WeatherIcon({ code, isDaytime = true, size, isOnSummary = false }) {
  const icons = isDaytime ? DAY_ICONS : NIGHT_ICONS;
  const { name, color } = icons[getWeatherType(code)?.sky] ?? UNKNOWN_ICON;
  const summaryColor = color === 'sun' ? 'sunOnSummary' : 'onSummary';
  return <Icon name={name} size={size} color={isOnSummary ? summaryColor : color} />;
}
