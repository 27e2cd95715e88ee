import AppText from '../../../components/AppText';
import BarChart from '../../../components/charts/BarChart';
import BarList from '../../../components/charts/BarList';
import MoonDisc from '../../../components/conditions/MoonDisc';
import Panel from '../../../components/conditions/Panel';
import { TIDE_STATE_LABELS } from '../../../domain/catchText';
import { countCatches } from '../../../domain/insights';
import { getTypicalIllumination, MOON_PHASE_LABELS, MOON_PHASES } from '../../../domain/moon';
import { formatCatchCount } from '../../../domain/text';
import { formatCalendarDate } from '../../../domain/time';

const formatHour = (hour) => `${String(hour).padStart(2, '0')}:00`;
// A column has room for three characters.
const formatBarValue = (count) => (count < 1000 ? String(count) : `${Math.round(count / 1000)}k`);

// Each bar has the conditions that it counts, its axis label and the title of its list of catches.
const TIME_BARS = Array.from({ length: 12 }, (_, index) => index * 2).map((hour) => ({
  conditions: { hours: [hour, hour + 1] },
  label: hour % 4 === 0 ? formatHour(hour) : '',
  title: `${formatHour(hour)} to ${formatHour(hour + 2)}`,
}));
const TIDE_BARS = Object.entries(TIDE_STATE_LABELS).map(([tideState, label]) => ({
  conditions: { tideState },
  label,
  title: `${label} tide`,
}));
const MOON_BARS = MOON_PHASES.map((moonPhase) => ({
  conditions: { moonPhase },
  title: MOON_PHASE_LABELS[moonPhase],
}));
const MONTH_BARS = Array.from({ length: 12 }, (_, index) => index + 1).map((month) => {
  const title = formatCalendarDate(`2000-${String(month).padStart(2, '0')}-01`, 'MMMM');
  return { conditions: { month }, label: title[0], title };
});

function ChartCard({ title, hint, Chart, bars, catchCount, missingText }) {
  const chartedCount = bars.reduce((total, { value }) => total + value, 0);
  return (
    <Panel title={title} status={chartedCount > 0 && hint}>
      {chartedCount > 0 && <Chart bars={bars} />}
      {chartedCount < catchCount && (
        <AppText variant="caption" color="textMuted">
          {formatCatchCount(catchCount - chartedCount)} {missingText}
        </AppText>
      )}
    </Panel>
  );
}

/** Catches by time of day, tide, moon and month. A bar opens its catches. */
export default function InsightCharts({ summary, onOpenCatches }) {
  const { catchCount, conditionCounts, monthCounts, bestSpots } = summary;
  const countInConditions = (conditions) => countCatches(conditionCounts, conditions);
  const countInMonth = ({ month }) =>
    monthCounts.find((row) => row.month === month)?.catchCount ?? 0;

  const createBars = (definitions, getCount) =>
    definitions.map(({ conditions, label, title }) => {
      const value = getCount(conditions);
      return {
        label,
        value,
        valueText: value > 0 ? formatBarValue(value) : undefined,
        accessibilityLabel: `${title}, ${formatCatchCount(value)}`,
        onPress: value > 0 ? () => onOpenCatches(title, conditions) : undefined,
      };
    });

  // The moon is drawn as it looks from the user's best spot, or else from Australia.
  const moonBars = createBars(MOON_BARS, countInConditions).map((bar, index) => ({
    ...bar,
    picture: (
      <MoonDisc
        moon={{
          cycleFraction: index / MOON_PHASES.length,
          moonIllum: getTypicalIllumination(MOON_PHASES[index]),
        }}
        lat={bestSpots[0]?.lat ?? -1}
        size={22}
      />
    ),
  }));

  return (
    <>
      <ChartCard
        title="Time of day"
        hint="Tap a bar for its catches"
        Chart={BarChart}
        bars={createBars(TIME_BARS, countInConditions)}
        catchCount={catchCount}
        missingText="with no time"
      />
      <ChartCard
        title="Tide"
        Chart={BarList}
        bars={createBars(TIDE_BARS, countInConditions)}
        catchCount={catchCount}
        missingText="with no tide. It fills itself in for a catch with a position near the coast."
      />
      <ChartCard title="Moon" Chart={BarChart} bars={moonBars} catchCount={catchCount} />
      <ChartCard
        title="Month"
        Chart={BarChart}
        bars={createBars(MONTH_BARS, countInMonth)}
        catchCount={catchCount}
      />
    </>
  );
}
