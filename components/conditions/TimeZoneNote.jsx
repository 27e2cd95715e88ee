import { StyleSheet } from 'react-native';

import { formatClockTime, getDeviceTimeZone } from '../../domain/time';
import AppText from '../AppText';

/** Says that the screen's times are those of the place, if its clock differs from the phone's. */
export default function TimeZoneNote({ timeZone, now }) {
  const localTime = formatClockTime(now, timeZone);
  if (localTime === formatClockTime(now, getDeviceTimeZone())) return null;
  return (
    <AppText variant="caption" color="textMuted" style={styles.note}>
      Times are local to this place, where it is {localTime}.
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: 'center' },
});
