import { StyleSheet, View } from 'react-native';

import useStartCourse from '../course/useStartCourse';
import IconButton from '../IconButton';
import { toCourseTarget } from './markRoutes';
import MarkRow from './MarkRow';
import { spacing } from '../../config/theme';

/** A `MarkRow` with a button beside it that starts a course to `mark`. */
export default function NavigableMarkRow({ mark, ...rowProps }) {
  const startCourse = useStartCourse();
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <MarkRow mark={mark} trailing={null} {...rowProps} />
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
