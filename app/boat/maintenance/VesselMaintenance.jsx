import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import RowList from '../../../components/RowList';
import Screen from '../../../components/Screen';
import SegmentedControl from '../../../components/SegmentedControl';
import { useLogQuery, usePagedLogQuery } from '../../../context/queries';
import DueDatesRow from './DueDatesRow';
import { LOGS } from './logs';
import PremixCalculator from './PremixCalculator';
import SpendingCard from './SpendingCard';
import VesselAverageRow from './VesselAverageRow';
import VesselPicker from './VesselPicker';

const TAB_LABELS = { fuel: 'Fuel Log', trips: 'Trips', service: 'Service', premix: 'Premix' };

/** The Maintenance screen of one vessel: its summary over one of its logs, or the calculator. */
export default function VesselMaintenance({ vessel, tab, onTabChange }) {
  const navigation = useNavigation();
  const vesselId = vessel.id;
  const log = LOGS[tab];
  const [pickedYear, setPickedYear] = useState(null);
  const { data: summary } = useLogQuery(['vesselSummary', vesselId], ({ maintenance }) =>
    maintenance.getSummary(vesselId),
  );
  const logQuery = usePagedLogQuery(
    ['vesselLog', vesselId, tab],
    ({ maintenance }, offset) => log.loadPage(maintenance, vesselId, offset),
    // The previous tab's records do not fit this tab's rows, so they are no placeholder.
    { enabled: Boolean(log), placeholderData: undefined },
  );

  const header = (
    <>
      <VesselPicker vessel={vessel} />
      {log && summary && (
        <SpendingCard
          summary={summary}
          pickedYear={pickedYear}
          onPickYear={setPickedYear}
          onShowTotals={() => navigation.push('YearlyTotals', { vesselId })}
        />
      )}
      <SegmentedControl label="Logs" options={TAB_LABELS} value={tab} onChange={onTabChange} />
      {tab === 'trips' && summary && <VesselAverageRow averages={summary.averages} />}
      {tab === 'service' && <DueDatesRow vesselId={vesselId} />}
    </>
  );

  if (!log) {
    return (
      <Screen title="Maintenance">
        {header}
        <PremixCalculator vessel={vessel} />
      </Screen>
    );
  }
  const addRecord = () => navigation.navigate(log.formRoute, { vesselId });
  return (
    <Screen
      title="Maintenance"
      isScrollable={false}
      footer={<Button label={log.addLabel} icon="add" onPress={addRecord} />}
    >
      <RowList
        query={logQuery}
        header={header}
        renderRow={log.renderRow}
        emptyState={<EmptyState {...log.emptyState} />}
      />
    </Screen>
  );
}
