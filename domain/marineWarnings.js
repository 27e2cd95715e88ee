import { detectRegionCode } from './regions';

const WARNING_PAGES_BY_COUNTRY = {
  AU: {
    agency: 'Bureau of Meteorology',
    url: 'https://www.bom.gov.au/weather-and-climate/warnings-and-alerts',
  },
  NZ: { agency: 'MetService', url: 'https://www.metservice.com/marine' },
  GB: {
    agency: 'Met Office',
    url: 'https://weather.metoffice.gov.uk/specialist-forecasts/coast-and-sea/shipping-forecast',
  },
  US: { agency: 'National Weather Service', url: 'https://www.weather.gov/marine/' },
};

/** Returns `{ agency, url }` of the official marine warnings for `timeZone`, or null if unknown. */
export function getMarineWarningPage(timeZone) {
  const countryCode = detectRegionCode({ timeZone })?.split('-')[0];
  return WARNING_PAGES_BY_COUNTRY[countryCode] ?? null;
}
