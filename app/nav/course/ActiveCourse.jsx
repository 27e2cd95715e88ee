import { useIsFocused } from '@react-navigation/native';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../../config/theme';
import { useFocusedStore } from '../../../context/useFocusedStore';
import { useFontScale } from '../../../context/useFontScale';
import { useKeepAwake } from '../../../context/useKeepAwake';
import { useLivePosition } from '../../../context/usePosition';
import CourseMap from './CourseMap';
import CourseNotices from './CourseNotices';
import CoursePanel from './CoursePanel';
import useLineWarnings from './useLineWarnings';

const MAX_OVERLAY_FONT_SCALE = 1.4;
const MIN_OVERLAY_WINDOW_HEIGHT = 660;
const STACKED_MAP_HEIGHT = 360;

/**
 * The notices over the map, and the figures below it. With large text or on a very small phone
 * they would cover the map, so the three then follow one another in a scroll view.
 */
export default function ActiveCourse({ actions }) {
  const course = useFocusedStore('course', (state) => state.course);
  const gps = useLivePosition({ shouldPrompt: !course.manOverboard });
  const warnings = useLineWarnings(gps.position, course.target);
  const isTextLarge = useFontScale() > MAX_OVERLAY_FONT_SCALE;
  const isWindowShort = useWindowDimensions().height < MIN_OVERLAY_WINDOW_HEIGHT;
  const isStacked = isTextLarge || isWindowShort;
  useKeepAwake(useIsFocused());

  const notices = <CourseNotices course={course} gps={gps} warnings={warnings} />;
  const map = (
    <CourseMap course={course} position={gps.position} hazards={warnings.nearbyHazards}>
      {!isStacked && notices}
    </CourseMap>
  );
  const panel = (
    <CoursePanel
      course={course}
      position={gps.position}
      isStacked={isStacked}
      isTextLarge={isTextLarge}
      actions={actions}
    />
  );

  return isStacked ? (
    <ScrollView>
      <View style={styles.stackedNotices}>{notices}</View>
      {panel}
      <View style={styles.stackedMap}>{map}</View>
    </ScrollView>
  ) : (
    <>
      {map}
      {panel}
    </>
  );
}

const styles = StyleSheet.create({
  stackedNotices: { gap: spacing.xs, padding: spacing.sm },
  stackedMap: { height: STACKED_MAP_HEIGHT, overflow: 'hidden' },
});
