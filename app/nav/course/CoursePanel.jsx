import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import FuelEstimate from '../../../components/maintenance/FuelEstimate';
import StatisticRow from '../../../components/StatisticRow';
import { radius, shadows, spacing } from '../../../config/theme';
import { useAppStore } from '../../../context/AppContext';
import { useStyles } from '../../../context/ThemeContext';
import { formatSteering } from '../../../domain/course';
import { formatBearing, formatKilometres, getNauticalMileParts } from '../../../domain/units';
import { getBearingStatistic, getEtaStatistic, getSpeedStatistic } from './statistics';
import SteeringDial from './SteeringDial';
import useCourseFigures from './useCourseFigures';

const COMPACT_WINDOW_HEIGHT = 700;

function describeDirection({ distanceKm, bearingDegrees, steeringDegrees, isStale }) {
  if (distanceKm === null) return 'Waiting for GPS';
  if (bearingDegrees === null) return isStale ? 'Waiting for GPS' : 'At the mark';
  if (steeringDegrees === null) return `Head ${formatBearing(bearingDegrees)} true`;
  return formatSteering(steeringDegrees);
}

/** The figures to steer by, and the course's buttons. */
export default function CoursePanel({ course, position, isStacked, isTextLarge, actions }) {
  const styles = useStyles(createStyles);
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const figures = useCourseFigures(position, course.target);
  const { distanceKm, bearingDegrees, headingDegrees, isStale } = figures;
  const isLive = distanceKm !== null && !isStale;
  const distanceText = distanceKm === null ? '–' : getNauticalMileParts(distanceKm)[0].value;
  // From the start of the course, since the way back does not shorten as the target nears.
  const origin = course.track[0] ?? position;
  const hasFuelEstimate = Boolean(origin) && !course.manOverboard && course.arrivedAt === null;
  const hasSeenNotice = useAppStore('session', (state) => state.hasSeenHazardNotice);
  const accentColor = isLive ? 'primary' : 'textMuted';

  // Beside the dial, or below it at large text.
  const guidance = (
    <View>
      <View style={styles.metricLine}>
        {distanceKm !== null && (
          <AppText color="textMuted">{`${formatKilometres(distanceKm)} to go`}</AppText>
        )}
        {isStale && <Badge label="Old fix" tone="danger" />}
      </View>
      <AppText variant="section" color={accentColor}>
        {describeDirection(figures)}
      </AppText>
    </View>
  );

  return (
    <View style={[styles.panel, !isStacked && styles.panelUnderMap]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.figures}>
        <View style={styles.summary}>
          <SteeringDial
            bearingDegrees={bearingDegrees}
            headingDegrees={headingDegrees}
            color={accentColor}
            size={isCompact || isTextLarge ? 84 : 120}
          />
          <View style={styles.distance}>
            <View
              accessible
              aria-label={`Distance, ${distanceText} nm`}
              style={styles.distanceLine}
            >
              <AppText
                variant="display"
                color={isLive ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={1.2}
                style={isCompact && styles.compactDistance}
              >
                {distanceText}
              </AppText>
              <AppText variant="section" color="textMuted" style={styles.unit}>
                nm
              </AppText>
            </View>
            {!isTextLarge && guidance}
          </View>
        </View>
        {isTextLarge && guidance}
        <View style={styles.statistics}>
          <StatisticRow
            statistics={[
              getBearingStatistic(figures),
              getSpeedStatistic(figures),
              getEtaStatistic(figures),
            ]}
          />
        </View>
        {hasFuelEstimate && <FuelEstimate origin={origin} target={course.target} />}
        {!course.manOverboard && !hasSeenNotice && (
          <AppText variant="caption" color="textMuted">
            Alerts stop if you lock the phone or switch apps.
          </AppText>
        )}
      </ScrollView>
      {actions}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    panel: {
      gap: spacing.sm,
      padding: spacing.lg,
      paddingBottom: spacing.md,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
      ...shadows.floating,
    },
    panelUnderMap: { maxHeight: '62%' },
    figures: { gap: spacing.sm },
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    distance: { flex: 1 },
    compactDistance: { fontSize: 40, lineHeight: 44 },
    unit: { fontWeight: '400' },
    distanceLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: spacing.sm,
    },
    metricLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
    statistics: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
  });
