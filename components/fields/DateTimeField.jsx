import { usePlatform } from '../../context/AppContext';
import { formatClockTime, getLocalDate, parseLocalTime } from '../../domain/time';
import ButtonRow from '../ButtonRow';
import Field from './Field';

/** Picks an instant, an ISO string, as a date and a time on the clocks of `timeZone`. */
export default function DateTimeField({ label, value, timeZone, onChange, hint, error }) {
  const { DateTimePicker } = usePlatform();
  const date = getLocalDate(value, timeZone);
  const clockTime = formatClockTime(value, timeZone);
  const changeTime = (nextDate, nextClockTime) =>
    onChange(parseLocalTime(nextDate, nextClockTime, timeZone).toISOString());
  return (
    <Field label={label} hint={hint} error={error}>
      <ButtonRow>
        <DateTimePicker
          mode="date"
          label={label ? `${label} date` : 'Date'}
          value={date}
          onChange={(nextDate) => changeTime(nextDate, clockTime)}
        />
        <DateTimePicker
          mode="time"
          label={label ? `${label} time` : 'Time'}
          value={clockTime}
          onChange={(nextClockTime) => changeTime(date, nextClockTime)}
        />
      </ButtonRow>
    </Field>
  );
}
