import {
  formatHeight,
  formatRainfall,
  formatTemperature,
  getCompassPoint,
  getWeatherType,
  getWindBand,
} from '../../domain/weather';

test.each([
  [135, 'SE'],
  [355, 'N'],
  [360, 'N'],
  [null, ''],
])('the compass point of %s degrees is "%s"', (degrees, expected) => {
  expect(getCompassPoint(degrees)).toBe(expected);
});

test.each([
  [14.4, 'light'],
  [14.6, 'moderate'],
  [20, 'fresh'],
  [26, 'strong'],
])('a wind of %d knots is %s', (windKn, expected) => {
  expect(getWindBand(windKn)).toBe(expected);
});

test.each([
  [2, 'metric', '2.0 m'],
  [0.6, 'imperial', '2.0 ft'],
  [-0.02, 'metric', '0.0 m'],
  [-0.2, 'metric', '−0.2 m'],
  [null, 'metric', '–'],
])('formats a height of %s m in %s units as %s', (metres, units, expected) => {
  expect(formatHeight(metres, units)).toBe(expected);
});

test.each([
  [0, 'metric', '0°'],
  [-0.2, 'metric', '0°'],
  [25, 'imperial', '77°'],
  [null, 'imperial', '–'],
])('formats %s °C in %s units as %s', (celsius, units, expected) => {
  expect(formatTemperature(celsius, units)).toBe(expected);
});

test.each([
  [0.2, 'metric', ''],
  [3.4, 'metric', '3 mm'],
  [12.7, 'imperial', '0.50 in'],
])('formats %d mm of rain in %s units as "%s"', (millimetres, units, expected) => {
  expect(formatRainfall(millimetres, units)).toBe(expected);
});

test('names a known weather code and no other', () => {
  expect(getWeatherType(2).label).toBe('Partly cloudy');
  expect(getWeatherType(4)).toBeNull();
});
