import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useFontScale } from '../../context/useFontScale';
import { getNightIntervals } from '../../domain/astronomy';
import { MOON_PHASE_LABELS } from '../../domain/moon';
import { formatEventTime, MINUTE_MS } from '../../domain/time';
import AppText from '../AppText';
import Icon from '../Icon';
import MoonDisc from './MoonDisc';
import Panel from './Panel';
import SplitLine from './SplitLine';

const PICTURE_SIZE = 34;
const MIN_PANEL_WIDTH = 132;
const HORIZON_STATE_LABELS = { alwaysUp: 'Up all day', alwaysDown: 'Down all day' };

function formatDaylight(day) {
  const nightMs = getNightIntervals(day).reduce((sum, { start, end }) => sum + (end - start), 0);
  const minutes = Math.round((day.end - day.start - nightMs) / MINUTE_MS);
  return `${Math.floor(minutes / 60)}h ${minutes % 60}m`;
}

function Summary({ picture, value, caption }) {
  return (
    <View style={styles.summary}>
      {picture}
      <View style={styles.summaryTexts}>
        <AppText variant="label">{value}</AppText>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </View>
    </View>
  );
}

function RiseAndSet({ bodyName, state, rises, sets, timeZone }) {
  if (state !== 'normal') return <AppText variant="strong">{HORIZON_STATE_LABELS[state]}</AppText>;
  return (
    <View style={styles.events}>
      {Object.entries({ Rise: rises, Set: sets }).map(([label, times]) => {
        const text = times.map((time) => formatEventTime(time, timeZone)).join(', ') || 'None';
        const eventName = bodyName + label.toLowerCase();
        return (
          <SplitLine key={label} accessible aria-label={`${eventName}, ${text}`}>
            <AppText variant="secondary" color="textMuted">
              {label}
            </AppText>
            <AppText variant="strong" style={styles.time}>
              {text}
            </AppText>
          </SplitLine>
        );
      })}
    </View>
  );
}

/** The sun and the `moon` of the almanac `day` at latitude `lat`, side by side where they fit. */
export default function SunAndMoonPanels({ day, moon = day.moon, lat, status }) {
  const fontScale = useFontScale();
  const panelStyle = [styles.panel, { flexBasis: MIN_PANEL_WIDTH * fontScale }];
  const { events, timeZone } = day;

  return (
    <View style={styles.row}>
      <Panel title="Sun" status={status} style={panelStyle}>
        <Summary
          picture={<Icon name="sunny" color="sun" size={PICTURE_SIZE} />}
          value={formatDaylight(day)}
          caption="Daylight"
        />
        <RiseAndSet
          bodyName="Sun"
          state={day.sunState}
          rises={events.sunrise}
          sets={events.sunset}
          timeZone={timeZone}
        />
      </Panel>
      <Panel title="Moon" status={status} style={panelStyle}>
        <Summary
          picture={<MoonDisc moon={moon} lat={lat} size={PICTURE_SIZE} />}
          value={`${Math.round(moon.moonIllum * 100)}% lit`}
          caption={MOON_PHASE_LABELS[moon.moonPhase]}
        />
        <RiseAndSet
          bodyName="Moon"
          state={day.moonState}
          rises={events.moonrise}
          sets={events.moonset}
          timeZone={timeZone}
        />
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  panel: { flexGrow: 1, paddingHorizontal: spacing.md + 2 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summaryTexts: { flex: 1 },
  events: { gap: spacing.xs, marginTop: 'auto' },
  time: { flexShrink: 1 },
});
