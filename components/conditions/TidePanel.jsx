import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUnits } from '../../context/AppContext';
import { useFontScale } from '../../context/useFontScale';
import { getLabelledExtremes } from '../../domain/describeTide';
import { capitalizeText } from '../../domain/text';
import {
  interpolateTideHeight,
  MAX_STATION_DISTANCE_KM,
  predictNextExtreme,
} from '../../domain/tides';
import { formatEventTime } from '../../domain/time';
import { formatHeight } from '../../domain/weather';
import AppText from '../AppText';
import LoadingState from '../LoadingState';
import Panel from './Panel';
import SplitLine from './SplitLine';
import TideChart from './TideChart';
import TideStationNote from './TideStationNote';
import useTideDay from './useTideDay';

// Above this text size the chart's own labels, which do not scale, are repeated as text.
const LARGE_FONT_SCALE = 1.2;
const NO_STATION_MESSAGE = `This phone has no tide station within ${MAX_STATION_DISTANCE_KM} km of here. Open Conditions here with signal to check for one.`;

function PresentTide({ station, heightM, timeZone, now }) {
  const units = useUnits();
  const next = useMemo(() => predictNextExtreme(station, now), [station, now]);
  if (!next) return null;
  return (
    <SplitLine>
      <AppText variant="label">
        {next.type === 'high' ? 'Rising' : 'Falling'}, {formatHeight(heightM, units)}
      </AppText>
      <AppText variant="secondary" color="textMuted" style={styles.text}>
        {`Next ${next.type} ${formatHeight(next.heightM, units)} at ${formatEventTime(next.time, timeZone)}`}
      </AppText>
    </SplitLine>
  );
}

function ExtremeList({ extremes, timeZone }) {
  const units = useUnits();
  return (
    <View>
      {extremes.map(({ type, time, heightM }) => (
        <SplitLine key={time.getTime()} accessible>
          <AppText variant="label">{`${capitalizeText(type)} ${formatEventTime(time, timeZone)}`}</AppText>
          <AppText variant="secondary">{formatHeight(heightM, units)}</AppText>
        </SplitLine>
      ))}
    </View>
  );
}

/** The tide at `coordinates` on the almanac `day`, or the reason why there is none. */
export default function TidePanel({ coordinates, day, now, status }) {
  const fontScale = useFontScale();
  const { station, tide, isPending, isError } = useTideDay(coordinates, day);

  if (isPending) {
    return (
      <Panel title="Tides">
        <LoadingState />
      </Panel>
    );
  }
  if (!station) {
    return (
      <Panel title="Tides" status="Not available">
        <AppText variant="secondary" color="textMuted">
          {isError ? 'The tide stations on this phone could not be read.' : NO_STATION_MESSAGE}
        </AppText>
      </Panel>
    );
  }

  const heightM = interpolateTideHeight(tide.curve, now);
  const hasHiddenLabels = getLabelledExtremes(tide.extremes).length < tide.extremes.length;
  return (
    <Panel title="Tides" status={status}>
      {heightM !== null && (
        <PresentTide station={station} heightM={heightM} timeZone={day.timeZone} now={now} />
      )}
      <TideChart day={day} tide={tide} now={now} />
      {(hasHiddenLabels || fontScale > LARGE_FONT_SCALE) && (
        <ExtremeList extremes={tide.extremes} timeZone={day.timeZone} />
      )}
      <TideStationNote coordinates={coordinates} station={station} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
