import { buildMaydayScript, getTelephoneUrl, groupEmergencyContacts } from '../../domain/emergency';
import { REGIONS } from '../../domain/regions';
import seedContacts from '../../server/tidemark/reference/seed/emergency_contacts.json';

function groupSeedContacts(regionCode) {
  return groupEmergencyContacts(
    seedContacts.filter((contact) => regionCode.startsWith(contact.regionCode)),
  );
}

describe('groupEmergencyContacts', () => {
  test.each([
    ['AU-QLD', '000'],
    ['AU-ACT', '000'],
    ['NZ', '111'],
    ['GB', '999'],
    ['US', '911'],
  ])('the emergency number of %s is %s', (regionCode, phone) => {
    expect(groupSeedContacts(regionCode).emergencyContact.phone).toBe(phone);
  });

  test.each(REGIONS)('$name lists a coast guard entry first', ({ code }) => {
    expect(groupSeedContacts(code).mainContacts[0].label).toMatch(/^Coast guard/);
  });

  test('lists fisheries and then environment after the coast guard', () => {
    const categories = groupSeedContacts('AU-QLD').mainContacts.map(({ category }) => category);
    expect(categories).toEqual(['coast-guard', 'fisheries', 'environment']);
  });

  test('keeps a second emergency number among the other numbers', () => {
    expect(groupSeedContacts('AU-QLD').otherContacts[0].phone).toBe('112');
  });

  test('falls back to 112 when there are no contacts', () => {
    expect(groupEmergencyContacts([]).emergencyContact.phone).toBe('112');
  });
});

test('every seed contact names its source page', () => {
  expect(seedContacts.filter(({ sourceUrl }) => !/^https?:\/\//.test(sourceUrl))).toEqual([]);
});

test('a telephone URL holds only the digits', () => {
  expect(getTelephoneUrl('1-800 424-8802')).toBe('tel:18004248802');
});

describe('buildMaydayScript', () => {
  test('spells out the position', () => {
    expect(buildMaydayScript({ position: { lat: -27.358, lon: 153.285 } })).toContain(
      'My position is 27 degrees 21.480 minutes South, 153 degrees 17.100 minutes East',
    );
  });

  test('says how to give a position when there is no fix', () => {
    expect(buildMaydayScript({ position: null }).join('\n')).toContain('from a landmark');
  });

  test("repeats the vessel's name three times", () => {
    expect(buildMaydayScript({ vesselName: 'Osprey' })[1]).toMatch(
      /^This is Osprey, Osprey, Osprey/,
    );
  });

  test('states a man overboard as the nature of the distress', () => {
    const course = { target: null, manOverboard: {} };
    expect(buildMaydayScript({ course })).toContain('We have a person overboard');
  });

  test('gives the time and position of the man overboard mark', () => {
    const manOverboard = { reportedAt: Date.parse('2027-01-10T09:42:00Z') };
    const course = { target: { lat: -27.5, lon: 153.25 }, manOverboard };
    expect(buildMaydayScript({ course, timeZone: 'Australia/Brisbane' })).toContain(
      'We have a person overboard, marked at 19:42 near 27 degrees 30.000 minutes South, 153 degrees 15.000 minutes East',
    );
  });

  test('says how old a stale position is', () => {
    const lines = buildMaydayScript({ position: { lat: -27.5, lon: 153.25 }, staleAgeMs: 300_000 });
    expect(lines[3]).toMatch(/^My position 5 min ago was 27 degrees/);
  });
});
