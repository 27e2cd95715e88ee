import { usePlatform } from '../../context/AppContext';
import Field from './Field';

/** Picks a calendar date. `value` and `maximumDate` are 'YYYY-MM-DD'. */
export default function DateField({ label, value, maximumDate, onChange, error, style }) {
  const { DateTimePicker } = usePlatform();
  return (
    <Field label={label} error={error} style={style}>
      <DateTimePicker
        mode="date"
        label={label}
        value={value}
        maximumDate={maximumDate}
        onChange={onChange}
      />
    </Field>
  );
}
