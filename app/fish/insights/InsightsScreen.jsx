import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import NoCatchesState from '../../../components/catches/NoCatchesState';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import EmptyState from '../../../components/EmptyState';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import SegmentedControl from '../../../components/SegmentedControl';
import StatisticRow from '../../../components/StatisticRow';
import { useUnits } from '../../../context/AppContext';
import { useLogQuery } from '../../../context/queries';
import { useNow } from '../../../context/useNow';
import { formatNumber } from '../../../domain/text';
import { getDeviceTimeZone, getLocalDate } from '../../../domain/time';
import { formatWeight } from '../../../domain/units';
import InsightCharts from './InsightCharts';
import InsightRankings from './InsightRankings';
import PatternCard from './PatternCard';
import { getPeriodDates, PERIOD_LABELS } from './periods';

const MAX_SPECIES_CHIP_COUNT = 150;

async function loadSpecies({ catches }) {
  const summaries = await catches.getSpeciesSummaries();
  return summaries.sort((a, b) => b.catchCount - a.catchCount).slice(0, MAX_SPECIES_CHIP_COUNT);
}

function Totals({ summary }) {
  const units = useUnits();
  const statistics = [
    ['Fish', summary.keptCount + summary.releasedCount],
    ['Kept', summary.keptCount],
    ['Released', summary.releasedCount],
    ['Days', summary.dayCount],
  ].map(([label, count]) => ({ label, parts: [{ value: formatNumber(count) }] }));
  return (
    <Card>
      <StatisticRow statistics={statistics} />
      {summary.averageWeightKg !== null && (
        <AppText variant="secondary" color="textMuted">
          Average weight {formatWeight(summary.averageWeightKg, units)}, of those you weighed
        </AppText>
      )}
    </Card>
  );
}

/** What the catch log shows about when, where and how the user catches fish. */
export default function InsightsScreen({ navigation }) {
  const [speciesKey, setSpeciesKey] = useState(null);
  const [period, setPeriod] = useState('all');
  const today = getLocalDate(useNow(), getDeviceTimeZone());
  const speciesQuery = useLogQuery(['insightSpecies'], loadSpecies);
  const species = speciesQuery.data?.find((summary) => summary.speciesKey === speciesKey);
  const filter = { speciesName: species?.speciesName, ...getPeriodDates(period, today) };
  // The previous figures stay while the next load, so they carry the species that they describe.
  const query = useLogQuery(
    ['insights', filter],
    async ({ insights }) => ({ ...(await insights.getSummary(filter)), species }),
    { placeholderData: keepPreviousData },
  );

  function openCatches(title, conditions) {
    const scope = `${species?.speciesName ?? 'All species'} · ${PERIOD_LABELS[period]}`;
    navigation.push('InsightCatches', { title, scope, filter: { ...filter, ...conditions } });
  }

  function renderSummary(summary) {
    if (summary.catchCount === 0) {
      return (
        <EmptyState icon="calendar-outline" title="No catches in this period">
          <Button label="Show All Time" variant="secondary" onPress={() => setPeriod('all')} />
        </EmptyState>
      );
    }
    return (
      <>
        <PatternCard summary={summary} onOpenCatches={openCatches} />
        <Totals summary={summary} />
        <InsightCharts summary={summary} onOpenCatches={openCatches} />
        <InsightRankings summary={summary} onOpenCatches={openCatches} />
      </>
    );
  }

  function renderContent(speciesList) {
    if (speciesList.length === 0) {
      return (
        <NoCatchesState
          icon="stats-chart-outline"
          title="Learn what works for you"
          message="Log your catches to see your best times, tides, moons, lures and spots."
        />
      );
    }
    return (
      <>
        <ChipRow>
          <Chip label="All species" isSelected={!species} onPress={() => setSpeciesKey(null)} />
          {speciesList.map((summary) => (
            <Chip
              key={summary.speciesKey}
              label={summary.speciesName}
              isSelected={summary === species}
              onPress={() => setSpeciesKey(summary.speciesKey)}
            />
          ))}
        </ChipRow>
        <SegmentedControl
          label="Period"
          options={PERIOD_LABELS}
          value={period}
          onChange={setPeriod}
        />
        <QueryState query={query}>{renderSummary}</QueryState>
      </>
    );
  }

  return (
    <Screen title="Insights">
      <QueryState query={speciesQuery}>{renderContent}</QueryState>
    </Screen>
  );
}
