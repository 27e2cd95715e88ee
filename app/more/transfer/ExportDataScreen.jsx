import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import QueryState from '../../../components/QueryState';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import SectionHeader from '../../../components/SectionHeader';
import useShareFile from '../../../components/transfer/useShareFile';
import { useRegionCode, useServices, useUnits } from '../../../context/AppContext';
import { useLogQuery } from '../../../context/queries';
import { formatCount } from '../../../domain/text';
import FileTaskScreen from './FileTaskScreen';
import { useFileTask } from './useFileTask';

const TITLE = 'Export Data';
const EXPORT_ROWS = {
  marks: { icon: 'flag-outline', title: 'Marks', format: 'GPX', nouns: ['mark', 'marks'] },
  catches: { icon: 'fish-outline', title: 'Catches', format: 'CSV', nouns: ['catch', 'catches'] },
  fuel: { icon: 'water-outline', title: 'Fuel log', format: 'CSV', nouns: ['fill-up', 'fill-ups'] },
  service: {
    icon: 'construct-outline',
    title: 'Service log',
    format: 'CSV',
    nouns: ['entry', 'entries'],
  },
};

/** Exports marks as GPX, and catches, fuel and service as CSV, through the share sheet. */
export default function ExportDataScreen({ navigation }) {
  const { exporter } = useServices();
  const units = useUnits();
  const regionCode = useRegionCode();
  const shareFile = useShareFile();
  const task = useFileTask();
  const query = useLogQuery(['exportCounts'], (services) => services.exporter.getCounts());

  const exportRecords = (name) =>
    task.runTask(
      { label: 'Writing your file', failureTitle: 'Couldn’t export' },
      (reportProgress) => exporter.exportAll(name, { units, regionCode }, reportProgress),
      shareFile,
    );

  function renderRow(name, count) {
    const { icon, title, format, nouns } = EXPORT_ROWS[name];
    return (
      <ListRow
        icon={icon}
        title={title}
        subtitle={count > 0 ? `${formatCount(count, ...nouns)} · ${format}` : `No ${nouns[1]} yet`}
        trailing={<Icon name="share-outline" />}
        disabled={count === 0}
        onPress={() => exportRecords(name)}
      />
    );
  }

  function renderExports(counts) {
    if (Object.values(counts).every((count) => count === 0)) {
      return (
        <EmptyState
          icon="share-outline"
          title="Nothing to export yet"
          message="Your marks, catches, fuel and service records can all leave with you, free, whenever you like."
        >
          <Button label="Log Catch" onPress={() => navigation.navigate('CatchForm')} />
        </EmptyState>
      );
    }
    return (
      <>
        <SectionHeader title="For a chartplotter" />
        <RowGroup>{renderRow('marks', counts.marks)}</RowGroup>
        <SectionHeader title="For a spreadsheet" />
        <RowGroup>
          {renderRow('catches', counts.catches)}
          {renderRow('fuel', counts.fuel)}
          {renderRow('service', counts.service)}
        </RowGroup>
        <SectionHeader title="For a new phone" />
        <RowGroup>
          <ListRow
            icon="archive-outline"
            title="Full backup"
            subtitle="Everything, with photos"
            onPress={() => navigation.push('Backup')}
          />
        </RowGroup>
        <Banner
          icon="lock-closed"
          message="Marks and catches include their exact positions. Share them only with people you trust."
        />
      </>
    );
  }

  return (
    <FileTaskScreen title={TITLE} task={task}>
      <Screen title={TITLE}>
        <QueryState query={query}>{renderExports}</QueryState>
      </Screen>
    </FileTaskScreen>
  );
}
