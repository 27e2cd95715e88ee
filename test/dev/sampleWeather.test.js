import { createSampleReply } from '../../dev/weather/sampleWeather';

const NOW = new Date('2027-01-10T06:40:00+10:00');
const createReply = (query) =>
  createSampleReply(new URLSearchParams(`latitude=-27.35&longitude=153.3&${query}`), NOW);

test('lists the requested days by the hour, from local midnight', () => {
  const { hourly } = createReply('hourly=pressure_msl&past_days=1&forecast_days=7');

  expect(hourly.time[0] * 1000).toBe(Date.parse('2027-01-09T00:00:00+10:00'));
  expect(hourly.pressure_msl).toHaveLength(8 * 24);
});

test('answers with only the requested variables and names the unit of wind', () => {
  const reply = createReply('current=wind_speed_10m');

  expect(Object.keys(reply.current)).toEqual(['time', 'wind_speed_10m']);
  expect(reply.current_units).toEqual({ wind_speed_10m: 'kn' });
  expect(reply.hourly).toBeUndefined();
});

test("a day's maximum agrees with its hours", () => {
  const { hourly, daily } = createReply('hourly=wind_speed_10m&daily=wind_speed_10m_max');

  expect(daily.wind_speed_10m_max[0]).toBe(Math.max(...hourly.wind_speed_10m.slice(0, 24)));
});
