import { addCalendarDays } from '../../../domain/time';

export const PERIOD_LABELS = {
  all: 'All time',
  thisYear: 'This year',
  lastYear: 'Last year',
  recent: '90 days',
};

/** Returns the `firstDate` and `lastDate` filters of `period`. `today` is 'YYYY-MM-DD'. */
export function getPeriodDates(period, today) {
  const year = Number(today.slice(0, 4));
  const getYearDates = (value) => ({ firstDate: `${value}-01-01`, lastDate: `${value}-12-31` });
  return {
    all: {},
    thisYear: getYearDates(year),
    lastYear: getYearDates(year - 1),
    recent: { firstDate: addCalendarDays(today, -89) },
  }[period];
}
