import { addCalendarDays, getLocalDate, HOUR_MS } from '../../domain/time';

/** Returns a reply of GET /conditions: 12 knots now, and 18 knots in every forecast hour. */
export function createConditionsReply(overrides, now = new Date()) {
  const fetchedAt = now.toISOString();
  const firstHourMs = (Math.floor(now / HOUR_MS) - 24) * HOUR_MS;
  const createHours = (values) =>
    Array.from({ length: 8 * 24 }, (_, index) => ({
      ...values,
      time: new Date(firstHourMs + index * HOUR_MS).toISOString(),
    }));
  const wind = { windKn: 18, gustKn: 24, windDirectionDegrees: 135 };
  const reading = { ...wind, weatherCode: 2, temperatureC: 26, pressureHpa: 1016 };
  const today = getLocalDate(now, 'Australia/Brisbane');
  return {
    serverTime: fetchedAt,
    weather: {
      fetchedAt,
      current: { ...reading, time: fetchedAt, windKn: 12, gustKn: 17 },
      hours: createHours({ ...reading, precipitationMm: 0 }),
      days: Array.from({ length: 8 }, (_, index) => ({
        ...wind,
        date: addCalendarDays(today, index - 1),
        weatherCode: 80,
        minTemperatureC: 21,
        maxTemperatureC: 29,
        precipitationMm: 3,
      })),
    },
    marine: {
      fetchedAt,
      hours: createHours({
        waveHeightM: 0.6,
        wavePeriodS: 5,
        waveDirectionDegrees: 120,
        swellHeightM: 0.4,
        swellPeriodS: 9,
        swellDirectionDegrees: 90,
        waterTemperatureC: 24,
      }),
    },
    tideStation: null,
    ...overrides,
  };
}

/**
 * Returns `sendRequest`, an axios adapter that answers only GET /conditions, and the Jest mock
 * `createReply(params)` that supplies each body.
 */
export function createFakeConditionsServer() {
  const createReply = jest.fn(() => createConditionsReply());
  async function sendRequest(config) {
    if (config.url !== '/conditions') throw new Error(`No route for ${config.url}`);
    return { status: 200, headers: {}, config, data: await createReply(config.params) };
  }
  return { createReply, sendRequest };
}
