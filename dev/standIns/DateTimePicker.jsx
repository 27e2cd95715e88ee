import FieldBox from '../../components/fields/FieldBox';
import { useTheme } from '../../context/ThemeContext';

/** Stands in for the phone's date and time picker with the browser's. */
export default function DateTimePicker({ mode, label, value, maximumDate, onChange }) {
  const { colors, isDark } = useTheme();
  return (
    <FieldBox>
      <input
        type={mode}
        aria-label={label}
        value={value}
        max={maximumDate}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{
          flex: 1,
          minWidth: 0,
          border: 0,
          outline: 0,
          background: 'none',
          font: '16px system-ui, Roboto, sans-serif',
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
    </FieldBox>
  );
}
