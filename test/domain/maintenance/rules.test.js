import { KM_PER_NM } from '../../../domain/geo';
import {
  calculateTripRates,
  estimateRoundTripLitres,
} from '../../../domain/maintenance/consumption';
import { getDueStatus } from '../../../domain/maintenance/reminders';

describe('consumption', () => {
  test('a trip divides its litres by its hours and by its distance', () => {
    expect(calculateTripRates({ litres: 32, engineHours: 4, distanceNm: 20 })).toEqual({
      litresPerHour: 8,
      litresPerNm: 1.6,
    });
  });

  test.each([
    { litres: 32, engineHours: null, distanceNm: null },
    { litres: 32, engineHours: 0, distanceNm: 0 },
    { litres: 0, engineHours: 4, distanceNm: 20 },
  ])('%j has no rates', (trip) => {
    expect(calculateTripRates(trip)).toEqual({ litresPerHour: null, litresPerNm: null });
  });

  test('the estimate is a third out, a third back and a third in reserve', () => {
    expect(estimateRoundTripLitres(10 * KM_PER_NM, 2)).toBeCloseTo(60);
  });
});

describe('getDueStatus on 14 March 2026', () => {
  test.each([
    ['2026-03-13', { isOverdue: true, text: '1 day overdue' }],
    ['2026-03-14', { isOverdue: false, text: 'Due today' }],
    ['2026-04-13', { isOverdue: false, text: 'Due in 30 days' }],
    ['2026-04-14', null],
  ])('%s is %j', (dueDate, expectedStatus) => {
    expect(getDueStatus(dueDate, '2026-03-14')).toEqual(expectedStatus);
  });
});
