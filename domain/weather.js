/** Names and formats of weather values. Each formatter shows a missing value as a dash. */
import { metresToFeet } from './units';

const MISSING_VALUE = '–';

const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

// WMO weather codes, as Open-Meteo documents them.
const WEATHER_TYPES = [
  { codes: [0], label: 'Clear', sky: 'clear' },
  { codes: [1], label: 'Mostly clear', sky: 'clear' },
  { codes: [2], label: 'Partly cloudy', sky: 'partlyCloudy' },
  { codes: [3], label: 'Overcast', sky: 'cloudy' },
  { codes: [45, 48], label: 'Fog', sky: 'cloudy' },
  { codes: [51, 53, 55], label: 'Drizzle', sky: 'rain' },
  { codes: [56, 57, 66, 67], label: 'Freezing rain', sky: 'rain' },
  { codes: [61], label: 'Light rain', sky: 'rain' },
  { codes: [63], label: 'Rain', sky: 'rain' },
  { codes: [65], label: 'Heavy rain', sky: 'rain' },
  { codes: [71, 73, 75, 77, 85, 86], label: 'Snow', sky: 'snow' },
  { codes: [80, 81], label: 'Showers', sky: 'rain' },
  { codes: [82], label: 'Heavy showers', sky: 'rain' },
  { codes: [95], label: 'Thunderstorm', sky: 'storm' },
  { codes: [96, 99], label: 'Thunderstorm with hail', sky: 'storm' },
];

// 26 knots is the threshold of the Bureau of Meteorology's strong wind warning.
const WIND_BANDS = [
  { minimumKn: 26, name: 'strong' },
  { minimumKn: 20, name: 'fresh' },
  { minimumKn: 15, name: 'moderate' },
];

const isMissing = (value) => value === null || value === undefined;

/** Returns `{ label, sky }` for a WMO weather `code`, or null if the code is missing or unknown. */
export function getWeatherType(code) {
  return WEATHER_TYPES.find(({ codes }) => codes.includes(code)) ?? null;
}

/** Returns 'light', 'moderate', 'fresh' or 'strong' for `windKn` as it is displayed. */
export function getWindBand(windKn) {
  return WIND_BANDS.find(({ minimumKn }) => Math.round(windKn) >= minimumKn)?.name ?? 'light';
}

/** Returns the nearest of 16 compass points, such as 'SSE', or '' if `degrees` is missing. */
export function getCompassPoint(degrees) {
  return isMissing(degrees) ? '' : COMPASS_POINTS[Math.round(degrees / 22.5) % 16];
}

export function formatWholeNumber(value) {
  return isMissing(value) ? MISSING_VALUE : String(Math.round(value));
}

/** Returns the wind of a `reading`, which may be null, as `{ value: '12', unit: 'kn SE' }`. */
export function getWindParts(reading) {
  if (isMissing(reading?.windKn)) return { value: MISSING_VALUE, unit: '' };
  const unit = `kn ${getCompassPoint(reading.windDirectionDegrees)}`.trim();
  return { value: formatWholeNumber(reading.windKn), unit };
}

/** Returns 'wind 12 kn SE, gusts 17' for a screen reader. */
export function describeWind(reading) {
  const { value, unit } = getWindParts(reading);
  return `wind ${value} ${unit}, gusts ${formatWholeNumber(reading.gustKn)}`;
}

/** Formats `celsius` as '26°', in Fahrenheit for imperial `units`. */
export function formatTemperature(celsius, units) {
  if (isMissing(celsius)) return MISSING_VALUE;
  return `${Math.round(units === 'imperial' ? celsius * 1.8 + 32 : celsius)}°`;
}

/** Returns the height of a wave or a tide as `{ value: '0.6', unit: 'm' }`, or in feet. */
export function getHeightParts(metres, units) {
  if (isMissing(metres)) return { value: MISSING_VALUE, unit: '' };
  const isImperial = units === 'imperial';
  // Rounding first keeps a height just below the datum from being shown as '-0.0'.
  const height = Math.round((isImperial ? metresToFeet(metres) : metres) * 10) / 10;
  return { value: height.toFixed(1).replace('-', '−'), unit: isImperial ? 'ft' : 'm' };
}

/** Formats the height of a wave or a tide as '0.6 m' or '2.0 ft'. */
export function formatHeight(metres, units) {
  const { value, unit } = getHeightParts(metres, units);
  return `${value} ${unit}`.trim();
}

/** Formats rainfall as '3 mm' or '0.12 in', or as '' if there is none to speak of. */
export function formatRainfall(millimetres, units) {
  if (isMissing(millimetres) || millimetres < 0.5) return '';
  return units === 'imperial'
    ? `${(millimetres / 25.4).toFixed(2)} in`
    : `${Math.round(millimetres)} mm`;
}
