import { StyleSheet } from 'react-native';

import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import useMaintenanceUnits from '../../../components/maintenance/useMaintenanceUnits';
import MarkIcon from '../../../components/marks/MarkIcon';
import { MARK_KINDS } from '../../../config/markKinds';
import { spacing } from '../../../config/theme';
import { useUnits } from '../../../context/AppContext';
import { useFontScale } from '../../../context/useFontScale';
import { formatSizes } from '../../../domain/catchText';
import { preventLineBreaks } from '../../../domain/lineBreaks';
import { formatVolume } from '../../../domain/fuelUnits';
import { getReminderTitle } from '../../../domain/maintenance/reminders';
import { formatCount } from '../../../domain/text';
import { formatCalendarDate, formatDate } from '../../../domain/time';

const MAX_TEXT_BUTTON_FONT_SCALE = 1.2;

const DESCRIBERS = {
  catch: (record, { units }) => ({
    markKind: 'catch',
    title: [
      record.speciesName,
      ...formatSizes(record, units).slice(0, 1).map(preventLineBreaks),
    ].join(', '),
    detail: formatDate(record.caughtAt, record.timeZone),
  }),
  location: ({ kind, name }) => ({ markKind: kind, title: name, detail: MARK_KINDS[kind].label }),
  vessel: ({ name }) => ({ icon: 'boat-outline', title: name, detail: 'Vessel, with its logs' }),
  trip: ({ name, start, timeZone }) => ({
    icon: 'compass-outline',
    title: name || 'Trip',
    detail: formatDate(start, timeZone),
  }),
  fuelEntry: ({ litres, date }, { fuelUnit }) => ({
    icon: 'water-outline',
    title: `${formatVolume(litres, fuelUnit)} fill-up`,
    detail: formatCalendarDate(date),
  }),
  serviceEntry: ({ description, date }) => ({
    icon: 'construct-outline',
    title: description,
    detail: formatCalendarDate(date),
  }),
  reminder: (record) => ({
    icon: 'alarm-outline',
    title: getReminderTitle(record),
    detail: `Due ${formatCalendarDate(record.dueDate)}`,
  }),
};

/** A deleted record of any type, with the days that remain and its Restore button. */
export default function DeletedRecordRow({ item: { type, record, remainingDays }, onRestore }) {
  const units = useUnits();
  const { fuelUnit } = useMaintenanceUnits();
  const { markKind, icon, title, detail } = DESCRIBERS[type](record, { units, fuelUnit });
  const label = `Restore ${title}`;
  const restoreButton =
    useFontScale() > MAX_TEXT_BUTTON_FONT_SCALE ? (
      <IconButton icon="arrow-undo-outline" label={label} onPress={onRestore} />
    ) : (
      <Button
        label="Restore"
        accessibilityLabel={label}
        variant="text"
        onPress={onRestore}
        style={styles.button}
      />
    );
  return (
    <ListRow
      icon={icon}
      leading={markKind && <MarkIcon kind={markKind} />}
      title={title}
      subtitle={`${detail}\n${formatCount(remainingDays, 'day')} left`}
      trailing={restoreButton}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: -spacing.sm },
});
