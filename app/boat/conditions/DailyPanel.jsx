import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Divider from '../../../components/Divider';
import { spacing } from '../../../config/theme';
import { getLocalDate } from '../../../domain/time';
import DailyRow from './DailyRow';
import ForecastPanel from './ForecastPanel';

/** The coming days. Tapping a day shows its wind through the day. */
export default function DailyPanel({ view }) {
  const [expandedDate, setExpandedDate] = useState(null);
  const today = getLocalDate(view.now, view.timeZone);
  const days = view.weather?.days.filter((day) => day.date >= today) ?? [];

  return (
    <ForecastPanel
      title="7-day forecast"
      view={view}
      part={view.weather}
      isEmpty={days.length === 0}
    >
      <View style={styles.rows}>
        {days.map((day) => (
          <Fragment key={day.date}>
            <Divider />
            <DailyRow
              day={day}
              view={view}
              isToday={day.date === today}
              isExpanded={day.date === expandedDate}
              onPress={() => setExpandedDate(day.date === expandedDate ? null : day.date)}
            />
          </Fragment>
        ))}
      </View>
      <AppText variant="caption" color="textMuted">
        Each day’s strongest wind. Tap a day for its hours.
      </AppText>
    </ForecastPanel>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.md, marginBottom: -spacing.sm },
});
