import { detectRegionCode, getRegionName } from '../../domain/regions';

test.each([
  ['Australia/Brisbane', 'AU', 'AU-QLD'],
  ['Australia/Perth', 'US', 'AU-WA'],
  ['Pacific/Auckland', 'AU', 'NZ'],
  ['Europe/London', null, 'GB'],
  ['America/Indiana/Knox', 'US', 'US'],
])(
  'the time zone %s decides the region, whatever the locale (%s)',
  (timeZone, countryCode, expected) => {
    expect(detectRegionCode({ timeZone, countryCode })).toBe(expected);
  },
);

test('a US locale in an unsupported country gives no region', () => {
  expect(detectRegionCode({ timeZone: 'Europe/Paris', countryCode: 'US' })).toBeNull();
});

test('the locale decides when the time zone names no location', () => {
  expect(detectRegionCode({ timeZone: 'UTC', countryCode: 'NZ' })).toBe('NZ');
});

test('an Australian locale alone does not guess a state', () => {
  expect(detectRegionCode({ timeZone: null, countryCode: 'AU' })).toBeNull();
});

test('an unknown region has no name', () => {
  expect(getRegionName(null)).toBeNull();
});
