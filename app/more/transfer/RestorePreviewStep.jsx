import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import DetailRow from '../../../components/DetailRow';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import { formatNumber } from '../../../domain/text';
import { formatClockTime, formatDate, getDeviceTimeZone } from '../../../domain/time';

const COUNT_ROWS = [
  { type: 'catch', icon: 'fish-outline', label: 'Catches' },
  { type: 'location', icon: 'flag-outline', label: 'Marks' },
  { type: 'photo', icon: 'image-outline', label: 'Photos' },
  { type: 'vessel', icon: 'boat-outline', label: 'Boats' },
  { type: 'trip', icon: 'compass-outline', label: 'Trips' },
  { type: 'fuelEntry', icon: 'water-outline', label: 'Fill-ups' },
  { type: 'serviceEntry', icon: 'construct-outline', label: 'Service entries' },
  { type: 'reminder', icon: 'alarm-outline', label: 'Reminders' },
];

/** What a backup holds, before it is restored. */
export default function RestorePreviewStep({
  preview: { createdAt, counts },
  onRestore,
  onCancel,
}) {
  const timeZone = getDeviceTimeZone();
  return (
    <Screen title="Restore" footer={<Button label="Restore Backup" onPress={onRestore} />}>
      <RowGroup>
        <ListRow
          icon="archive-outline"
          title={`Backup of ${formatDate(createdAt, timeZone)}`}
          subtitle={`Made at ${formatClockTime(createdAt, timeZone)}`}
        />
        {COUNT_ROWS.filter(({ type }) => counts[type] > 0).map((row) => (
          <DetailRow
            key={row.type}
            icon={row.icon}
            label={row.label}
            value={formatNumber(counts[row.type])}
          />
        ))}
      </RowGroup>
      <Banner message="Anything that is only on this phone stays. Where both have the same record, the later edit or deletion wins." />
      <Button label="Cancel" variant="text" onPress={onCancel} />
    </Screen>
  );
}
