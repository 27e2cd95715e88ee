import { StyleSheet } from 'react-native';

import { formatClockTime } from '../../domain/time';
import AppText from '../AppText';

/** Says that the screen's times are those of the place, which may not be the phone's. */
export default function TimeZoneNote({ timeZone, now }) {
  return (
    <AppText variant="caption" color="textMuted" style={styles.note}>
      Times are local to this place, where it is {formatClockTime(now, timeZone)}.
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: 'center' },
});
