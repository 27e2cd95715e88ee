import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { Platform, StyleSheet } from 'react-native';

import AppText from '../components/AppText';
import FieldBox from '../components/fields/FieldBox';
import Icon from '../components/Icon';
import { useTheme } from '../context/ThemeContext';
import { formatCalendarDate } from '../domain/time';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const ICONS = { date: 'calendar-outline', time: 'time-outline' };
// Times are shown on this day, on which no time zone changed its clocks.
const REFERENCE_DATE = new Date(2001, 0, 20);

/**
 * The phone's date or time picker. Values are wall-clock text, 'YYYY-MM-DD' or 'HH:mm', so the
 * phone's own time zone does not affect them.
 * @param {'date' | 'time'} mode
 */
export default function DateTimePicker({ mode, label, value, maximumDate, onChange }) {
  const { colors, isDark } = useTheme();
  const parseValue = (text) => parse(text, PATTERNS[mode], REFERENCE_DATE);
  const pickerProps = {
    mode,
    value: parseValue(value),
    maximumDate: maximumDate && parseValue(maximumDate),
    onValueChange: (event, date) => onChange(format(date, PATTERNS[mode])),
  };

  if (Platform.OS === 'ios') {
    return (
      <NativePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="compact"
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.compactPicker}
      />
    );
  }
  const text = mode === 'date' ? formatCalendarDate(value) : value;
  return (
    <FieldBox
      aria-label={`${label}, ${text}`}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
    >
      <Icon name={ICONS[mode]} size={20} />
      <AppText>{text}</AppText>
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  compactPicker: { alignSelf: 'flex-start' },
});
