import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../components/AppText';
import GpsBanner from '../../components/course/GpsBanner';
import Icon from '../../components/Icon';
import StatisticRow from '../../components/StatisticRow';
import SummaryCard from '../../components/SummaryCard';
import { spacing } from '../../config/theme';
import { useFocusedStore } from '../../context/useFocusedStore';
import { useFontScale } from '../../context/useFontScale';
import { useLivePosition } from '../../context/usePosition';
import { formatLatitude, formatLongitude } from '../../domain/coordinates';
import { appendAccuracy } from '../../domain/positionInput';
import useCourseFigures from './course/useCourseFigures';
import { getBearingStatistic, getDistanceStatistic, getEtaStatistic } from './course/statistics';

const MIN_WIDTH_FOR_COMPASS = 340;

function describeCourse({ target, arrivedAt, manOverboard }) {
  if (manOverboard) return 'Man overboard';
  return `${arrivedAt === null ? 'Course to' : 'Reached'} ${target.name}`;
}

function CourseCard({ course, position, onPress }) {
  const figures = useCourseFigures(position, course.target);
  const statistics = [
    getDistanceStatistic(figures),
    // Without the magnetic bearing, so that the three fit one line of a small phone.
    { ...getBearingStatistic(figures), label: 'Bearing' },
    getEtaStatistic(figures),
  ];
  return (
    <SummaryCard onPress={onPress}>
      <View style={styles.heading}>
        <Icon name="navigate" color="aqua" size={18} />
        <AppText variant="strong" color="onSummary" numberOfLines={2} style={styles.title}>
          {describeCourse(course)}
        </AppText>
        <Icon name="chevron-forward" color="onSummary" size={18} />
      </View>
      <StatisticRow statistics={statistics} isOnSummary />
    </SummaryCard>
  );
}

function PositionCard({ position }) {
  const hasCompass = useWindowDimensions().width / useFontScale() >= MIN_WIDTH_FOR_COMPASS;
  return (
    <SummaryCard style={styles.positionCard}>
      <View style={styles.title}>
        <AppText variant="secondary" color="onSummaryMuted">
          {appendAccuracy('Your position', position)}
        </AppText>
        <AppText variant="statistic" color="onSummary" maxFontSizeMultiplier={1.2}>
          {`${formatLatitude(position.lat)}\n${formatLongitude(position.lon)}`}
        </AppText>
      </View>
      {hasCompass && <Icon name="compass-outline" color="aqua" size={64} />}
    </SummaryCard>
  );
}

/** The top of Nav home: the active course, or else the live position, and the state of the GPS. */
export default function NavSummary({ onOpenCourse }) {
  const course = useFocusedStore('course', (state) => state.course);
  const gps = useLivePosition({ shouldPrompt: false });
  return (
    <>
      {course && <CourseCard course={course} position={gps.position} onPress={onOpenCourse} />}
      {!course && gps.position && <PositionCard position={gps.position} />}
      <GpsBanner gps={gps} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, gap: spacing.xs },
  positionCard: { flexDirection: 'row', alignItems: 'center' },
});
