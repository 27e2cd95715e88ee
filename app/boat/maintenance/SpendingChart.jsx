import BarChart from '../../../components/charts/BarChart';
import useMaintenanceUnits from '../../../components/maintenance/useMaintenanceUnits';
import { formatMoney } from '../../../domain/money';
import { formatCalendarDate } from '../../../domain/time';

// A label with five digits is wider than the space over a bar.
const THOUSANDS_THRESHOLD_CENTS = 1_000_000;

function formatBarValue(cents, currency) {
  if (cents < THOUSANDS_THRESHOLD_CENTS) return formatMoney(cents, currency, 0);
  return `${formatMoney(cents / 1000, currency, 0)}k`;
}

/** A bar for each month's spending in `year`. `monthlyCents` has 12 values. */
export default function SpendingChart({ year, monthlyCents, plotHeight }) {
  const { currency } = useMaintenanceUnits();
  const maxCents = Math.max(...monthlyCents);
  const bars = monthlyCents.map((cents, monthIndex) => {
    const month = `${year}-${String(monthIndex + 1).padStart(2, '0')}`;
    const monthName = formatCalendarDate(`${month}-01`, 'MMMM yyyy');
    const isTallest = cents > 0 && monthIndex === monthlyCents.indexOf(maxCents);
    return {
      label: monthName[0],
      value: cents,
      valueText: isTallest ? formatBarValue(cents, currency) : undefined,
      accessibilityLabel: `${monthName}, ${formatMoney(cents, currency)}`,
    };
  });
  return <BarChart bars={bars} plotHeight={plotHeight} />;
}
