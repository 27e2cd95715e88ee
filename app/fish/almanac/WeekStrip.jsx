import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import Touchable from '../../../components/Touchable';
import { radius, shadows, sizes, spacing } from '../../../config/theme';
import { useStyles } from '../../../context/ThemeContext';
import { MAX_RATING, WEEK_DAY_COUNT } from '../../../domain/almanac';
import { preventLineBreaks } from '../../../domain/lineBreaks';
import { addCalendarDays, formatCalendarDate } from '../../../domain/time';

// Seven days must fit the narrowest phone, so their text grows less than other text.
const MAX_FONT_SCALE = 1.2;

function DayButton({ day: { date, rating }, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const textProps = { 'aria-hidden': true, maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <Touchable
      aria-label={`${formatCalendarDate(date, 'EEEE d MMMM')}, rated ${rating.value} of ${MAX_RATING}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <AppText {...textProps} variant="caption" color={isSelected ? 'onPrimary' : 'textMuted'}>
        {formatCalendarDate(date, 'EEE')}
      </AppText>
      <AppText {...textProps} variant="section" color={isSelected ? 'onPrimary' : 'text'}>
        {formatCalendarDate(date, 'd')}
      </AppText>
      <View style={styles.dots}>
        {Array.from({ length: rating.value }, (_, index) => (
          <View key={index} style={[styles.dot, isSelected && styles.selectedDot]} />
        ))}
      </View>
    </Touchable>
  );
}

/** Seven almanac `days` with a dot for each point of their rating, and buttons for other weeks. */
export default function WeekStrip({ days, selectedDate, today, onSelectDate }) {
  const styles = useStyles(createStyles);
  const moveByDays = (dayCount) => onSelectDate(addCalendarDays(selectedDate, dayCount));
  const isToday = selectedDate === today;

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="strong" role="heading" style={styles.title}>
          {isToday
            ? `Today, ${preventLineBreaks(formatCalendarDate(today, 'd MMMM'))}`
            : formatCalendarDate(selectedDate, 'EEE d MMM yyyy')}
        </AppText>
        {!isToday && (
          <Touchable onPress={() => onSelectDate(null)} style={styles.todayButton}>
            <AppText variant="label" color="primary">
              Today
            </AppText>
          </Touchable>
        )}
        <IconButton
          icon="chevron-back"
          label="Previous week"
          size={20}
          onPress={() => moveByDays(-WEEK_DAY_COUNT)}
        />
        <IconButton
          icon="chevron-forward"
          label="Next week"
          size={20}
          onPress={() => moveByDays(WEEK_DAY_COUNT)}
        />
      </View>
      <View style={styles.days}>
        {days.map((day) => (
          <DayButton
            key={day.date}
            day={day}
            isSelected={day.date === selectedDate}
            onPress={() => onSelectDate(day.date)}
          />
        ))}
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      marginTop: -spacing.sm,
      marginRight: -spacing.sm,
    },
    title: { flex: 1, paddingVertical: spacing.sm },
    todayButton: {
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      paddingHorizontal: spacing.sm,
    },
    days: { flexDirection: 'row', gap: spacing.xs },
    day: {
      flex: 1,
      alignItems: 'center',
      paddingVertical: spacing.sm - 1,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
      ...shadows.card,
    },
    selectedDay: { backgroundColor: colors.primary },
    dots: { flexDirection: 'row', gap: 1.5, marginVertical: 2 },
    dot: { width: 5, height: 5, borderRadius: radius.full, backgroundColor: colors.primary },
    selectedDot: { backgroundColor: colors.onPrimary },
  });
