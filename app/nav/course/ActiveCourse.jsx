import { useIsFocused } from '@react-navigation/native';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../../config/theme';
import { useStyles } from '../../../context/ThemeContext';
import { useFocusedStore } from '../../../context/useFocusedStore';
import { useIsTextLarge } from '../../../context/useFontScale';
import { useKeepAwake } from '../../../context/useKeepAwake';
import { useLivePosition } from '../../../context/usePosition';
import CourseMap from './CourseMap';
import CourseNotices from './CourseNotices';
import CoursePanel from './CoursePanel';
import useLineWarnings from './useLineWarnings';

const MIN_OVERLAY_WINDOW_HEIGHT = 660;
// The map takes every drag on it, so it must leave a part of the scroll view in sight.
const STACKED_MAP_WINDOW_FRACTION = 0.4;

/**
 * The notices over the map, and the figures below it. With large text or on a very small phone
 * they would cover the map, so the three then follow one another in a scroll view, above
 * the `actions`.
 */
export default function ActiveCourse({ actions }) {
  const styles = useStyles(createStyles);
  const course = useFocusedStore('course', (state) => state.course);
  const gps = useLivePosition({ shouldPrompt: !course.manOverboard });
  const warnings = useLineWarnings(gps.position, course.target);
  const isTextLarge = useIsTextLarge();
  const windowHeight = useWindowDimensions().height;
  const isStacked = isTextLarge || windowHeight < MIN_OVERLAY_WINDOW_HEIGHT;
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
      actions={!isStacked && actions}
    />
  );

  return isStacked ? (
    <>
      <ScrollView>
        <View style={styles.stackedNotices}>{notices}</View>
        {panel}
        <View style={[styles.stackedMap, { height: windowHeight * STACKED_MAP_WINDOW_FRACTION }]}>
          {map}
        </View>
      </ScrollView>
      <View style={styles.footer}>{actions}</View>
    </>
  ) : (
    <>
      {map}
      {panel}
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    stackedNotices: { gap: spacing.xs, padding: spacing.sm },
    stackedMap: { overflow: 'hidden' },
    footer: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
