import Button from '../../../components/Button';
import ListRow from '../../../components/ListRow';
import MarkIcon from '../../../components/marks/MarkIcon';
import { MARK_KINDS } from '../../../config/markKinds';
import { useUnits } from '../../../context/AppContext';
import { formatSizes } from '../../../domain/catchText';
import { formatDecimal } from '../../../domain/numbers';
import { formatCount } from '../../../domain/text';
import { formatCalendarDate, formatDate } from '../../../domain/time';

const DESCRIBERS = {
  catch: (record, units) => ({
    markKind: 'catch',
    title: [record.speciesName, ...formatSizes(record, units).slice(0, 1)].join(', '),
    detail: formatDate(record.caughtAt, record.timeZone),
  }),
  location: ({ kind, name }) => ({ markKind: kind, title: name, detail: MARK_KINDS[kind].label }),
  vessel: ({ name }) => ({ icon: 'boat-outline', title: name, detail: 'Boat, with its logs' }),
  trip: ({ name, start, timeZone }) => ({
    icon: 'compass-outline',
    title: name || 'Trip',
    detail: formatDate(start, timeZone),
  }),
  fuelEntry: ({ litres, date }) => ({
    icon: 'water-outline',
    title: `${formatDecimal(litres)} L fill-up`,
    detail: formatCalendarDate(date),
  }),
  serviceEntry: ({ description, date }) => ({
    icon: 'construct-outline',
    title: description,
    detail: formatCalendarDate(date),
  }),
  reminder: ({ label, dueDate }) => ({
    icon: 'alarm-outline',
    title: label || 'Reminder',
    detail: `Due ${formatCalendarDate(dueDate)}`,
  }),
};

/** A deleted record of any type, with the days that remain and its Restore button. */
export default function DeletedRecordRow({ item: { type, record, remainingDays }, onRestore }) {
  const { markKind, icon, title, detail } = DESCRIBERS[type](record, useUnits());
  return (
    <ListRow
      icon={icon}
      leading={markKind && <MarkIcon kind={markKind} />}
      title={title}
      subtitle={`${detail} · ${formatCount(remainingDays, 'day')} left`}
      trailing={
        <Button
          label="Restore"
          accessibilityLabel={`Restore ${title}`}
          variant="text"
          onPress={onRestore}
        />
      }
    />
  );
}
