/** Sample weather in the shape of Open-Meteo's replies. It varies smoothly with time and position. */
import { getLocalDate, getTimeZone, getUtcOffsetMinutes, HOUR_MS } from '../../domain/time';

const HOUR_SECONDS = 3600;
const DAY_SECONDS = 24 * HOUR_SECONDS;

const round = (value, digitCount = 1) => Number(value.toFixed(digitCount));
const getSine = (hours, periodHours) => Math.sin((2 * Math.PI * hours) / periodHours);

function getWeatherCode(cloudiness) {
  const codes = [0, 0, 1, 1, 2, 2, 2, 3, 80, 80, 63];
  return codes[Math.round(cloudiness * (codes.length - 1))];
}

/** Returns every variable at one time: passing weather systems, and an afternoon sea breeze. */
function sampleVariables({ lat, lon }, epochSeconds) {
  const hours = epochSeconds / HOUR_SECONDS + lat + lon;
  const solarHour = epochSeconds / HOUR_SECONDS + lon / 15;
  const afternoon = getSine(solarHour - 9, 24);
  const system = 0.65 * getSine(hours, 131) + 0.35 * getSine(hours, 53);
  const cloudiness = (system + 1) / 2;
  const windKn = 12.5 + 5 * system + 5 * afternoon;
  const directionDegrees = Math.round(125 + 45 * getSine(hours, 97) - 25 * afternoon);
  const swellM = 0.6 + 0.3 * getSine(hours, 83);
  const meanTemperatureC = 29 - lat ** 2 / 170;
  return {
    weather_code: getWeatherCode(cloudiness),
    temperature_2m: round(meanTemperatureC + 3.5 * afternoon - 2 * system),
    wind_speed_10m: round(windKn),
    wind_gusts_10m: round(windKn * 1.35),
    wind_direction_10m: directionDegrees,
    pressure_msl: round(1015 - 7 * system),
    precipitation: round(Math.max(0, cloudiness - 0.75) * 6),
    wave_height: round(Math.hypot(swellM, windKn / 22), 2),
    wave_period: round(5.5 + getSine(hours, 61)),
    wave_direction: directionDegrees - 10,
    swell_wave_height: round(swellM, 2),
    swell_wave_period: round(9 + 2 * getSine(hours, 101)),
    swell_wave_direction: Math.round(100 + 20 * getSine(hours, 149)),
    sea_surface_temperature: round(meanTemperatureC + 0.3 * afternoon),
  };
}

function summarizeDay(hours) {
  const getValues = (name) => hours.map((hour) => hour[name]);
  return {
    time: hours[0].time,
    weather_code: Math.max(...getValues('weather_code')),
    temperature_2m_min: Math.min(...getValues('temperature_2m')),
    temperature_2m_max: Math.max(...getValues('temperature_2m')),
    wind_speed_10m_max: Math.max(...getValues('wind_speed_10m')),
    wind_gusts_10m_max: Math.max(...getValues('wind_gusts_10m')),
    wind_direction_10m_dominant: hours[12].wind_direction_10m,
    precipitation_sum: round(getValues('precipitation').reduce((sum, value) => sum + value)),
  };
}

/** Returns the reply to a request for /v1/forecast or /v1/marine with the URLSearchParams `query`. */
export function createSampleReply(query, now = new Date()) {
  const coordinates = { lat: Number(query.get('latitude')), lon: Number(query.get('longitude')) };
  const timeZone = getTimeZone(coordinates);
  const offsetSeconds = getUtcOffsetMinutes(now, timeZone) * 60;
  const pastDayCount = Number(query.get('past_days') ?? 0);
  const dayCount = pastDayCount + Number(query.get('forecast_days') ?? 7);
  const midnight = Date.parse(getLocalDate(now, timeZone)) / 1000 - offsetSeconds;
  const sampleRow = (time) => ({ time, ...sampleVariables(coordinates, time) });
  const days = Array.from({ length: dayCount }, (_, dayIndex) => {
    const dayStart = midnight + (dayIndex - pastDayCount) * DAY_SECONDS;
    return Array.from({ length: 24 }, (__, hour) => sampleRow(dayStart + hour * HOUR_SECONDS));
  });
  const currentRow = sampleRow(Math.floor(now / (HOUR_MS / 4)) * (HOUR_SECONDS / 4));
  const readersBySection = {
    current: (name) => currentRow[name],
    hourly: (name) => days.flat().map((row) => row[name]),
    daily: (name) => days.map((hours) => summarizeDay(hours)[name]),
  };

  const reply = { timezone: timeZone, utc_offset_seconds: offsetSeconds };
  for (const [section, readVariable] of Object.entries(readersBySection)) {
    if (!query.has(section)) continue;
    const names = ['time', ...query.get(section).split(',')];
    const speedNames = names.filter((name) => /^wind_(speed|gusts)/.test(name));
    reply[section] = Object.fromEntries(names.map((name) => [name, readVariable(name)]));
    reply[`${section}_units`] = Object.fromEntries(speedNames.map((name) => [name, 'kn']));
  }
  return reply;
}
