/** The supported regions. Codes are ISO 3166 and currencies ISO 4217. */
export const REGIONS = [
  { code: 'AU-QLD', name: 'Queensland', currency: 'AUD' },
  { code: 'AU-NSW', name: 'New South Wales', currency: 'AUD' },
  { code: 'AU-VIC', name: 'Victoria', currency: 'AUD' },
  { code: 'AU-TAS', name: 'Tasmania', currency: 'AUD' },
  { code: 'AU-SA', name: 'South Australia', currency: 'AUD' },
  { code: 'AU-WA', name: 'Western Australia', currency: 'AUD' },
  { code: 'AU-NT', name: 'Northern Territory', currency: 'AUD' },
  { code: 'AU-ACT', name: 'Australian Capital Territory', currency: 'AUD' },
  { code: 'NZ', name: 'New Zealand', currency: 'NZD' },
  { code: 'GB', name: 'United Kingdom', currency: 'GBP' },
  { code: 'US', name: 'United States', currency: 'USD' },
];

// IANA time zones, with the aliases that phones still report.
const TIME_ZONE_PATTERNS = {
  'AU-QLD': /^Australia\/(Brisbane|Lindeman|Queensland)$/,
  'AU-NSW': /^Australia\/(Sydney|Broken_Hill|Lord_Howe|NSW)$/,
  'AU-VIC': /^Australia\/(Melbourne|Victoria)$/,
  'AU-TAS': /^Australia\/(Hobart|Currie|Tasmania)$/,
  'AU-SA': /^Australia\/(Adelaide|South)$/,
  'AU-WA': /^Australia\/(Perth|Eucla|West)$/,
  'AU-NT': /^Australia\/(Darwin|North)$/,
  'AU-ACT': /^Australia\/(Canberra|ACT)$/,
  NZ: /^Pacific\/(Auckland|Chatham)$/,
  GB: /^Europe\/(London|Belfast)$/,
  US: /^(US\/|Pacific\/Honolulu|America\/(New_York|Detroit|Chicago|Menominee|Denver|Boise|Phoenix|Los_Angeles|Anchorage|Juneau|Sitka|Metlakatla|Yakutat|Nome|Adak|Indiana|Kentucky|Louisville|North_Dakota))/,
};
const GEOGRAPHIC_TIME_ZONE = /^(?!Etc\/)\w+\//;

/** Returns the name of region `code`, or null if the region is not supported. */
export function getRegionName(code) {
  return REGIONS.find((region) => region.code === code)?.name ?? null;
}

/** Returns whether region `code` is `areaCode` or one of its states: 'AU-QLD' is within 'AU'. */
export function isWithinRegion(code, areaCode) {
  return code === areaCode || code.startsWith(`${areaCode}-`);
}

/**
 * Returns the region that the phone is in, or null if that is unknown or not supported.
 * The time zone follows a traveller and the locale does not, so `countryCode` decides only when
 * `timeZone` names no location (such as "UTC").
 * @param {{ timeZone?: string | null, countryCode?: string | null }} deviceSettings
 */
export function detectRegionCode({ timeZone, countryCode }) {
  const region = GEOGRAPHIC_TIME_ZONE.test(timeZone ?? '')
    ? REGIONS.find(({ code }) => TIME_ZONE_PATTERNS[code].test(timeZone))
    : REGIONS.find(({ code }) => code === countryCode);
  return region?.code ?? null;
}
