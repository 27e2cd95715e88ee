import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../config/theme';
import useStartCourse from '../course/useStartCourse';
import IconButton from '../IconButton';
import { toCourseTarget } from './markRoutes';
import MarkRow from './MarkRow';

// In a narrower window, the button leaves no room for a name beside a distance.
const MIN_WIDTH_FOR_COLUMNS = 360;

/** A `MarkRow` with a button beside it that starts a course to `mark`. */
export default function NavigableMarkRow({ mark, ...rowProps }) {
  const startCourse = useStartCourse();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_COLUMNS;
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <MarkRow mark={mark} trailing={null} isValueBelow={isNarrow} {...rowProps} />
      </View>
      <IconButton
        icon="navigate-circle"
        label={`Navigate to ${mark.name}`}
        size={32}
        onPress={() => startCourse(toCourseTarget(mark))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  row: { flex: 1, marginRight: -spacing.sm },
});
