import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import SunAndMoonPanels from '../../../components/conditions/SunAndMoonPanels';
import TidePanel from '../../../components/conditions/TidePanel';
import TimeZoneNote from '../../../components/conditions/TimeZoneNote';
import useAlmanacToday from '../../../components/conditions/useAlmanacToday';
import { useServices } from '../../../context/AppContext';
import { useConditions } from '../../../context/useConditions';
import { getMoonCycle } from '../../../domain/moon';
import { formatClockTime } from '../../../domain/time';
import DailyPanel from './DailyPanel';
import HourlyPanel from './HourlyPanel';
import MarineWarningRow from './MarineWarningRow';
import SeaPanel from './SeaPanel';
import SnapshotBanner from './SnapshotBanner';
import WeatherCard from './WeatherCard';
import WindPanel from './WindPanel';

/**
 * @typedef {object} ForecastView What every weather panel is drawn from.
 * @property {object | null} weather
 * @property {object | null} marine
 * @property {'loading' | 'offline' | 'failed' | 'ready'} status
 * @property {{ lat: number, lon: number }} coordinates
 * @property {string} timeZone
 * @property {number} now
 */

/** Every panel of the Conditions screen for `coordinates`. */
export default function ConditionsPanels({ coordinates, now }) {
  const { lat, lon } = coordinates;
  const { conditions } = useServices();
  const { snapshot, status, retry } = useConditions(coordinates);
  const day = useAlmanacToday(coordinates, now);
  const { timeZone } = day;
  const { weather = null, marine = null } = snapshot ?? {};
  const view = { weather, marine, status, coordinates, timeZone, now };
  const calculatedStatus = `Updated ${formatClockTime(now, timeZone)}`;

  useEffect(() => {
    // The list of recent views only steers prefetching, so a failed write needs no message.
    conditions.recordView({ lat, lon }).catch(() => {});
  }, [conditions, lat, lon]);

  return (
    <>
      <SnapshotBanner snapshot={snapshot} view={view} onRetry={retry} />
      <WeatherCard view={view} />
      <WindPanel view={view} />
      <TidePanel coordinates={coordinates} day={day} now={now} status={calculatedStatus} />
      <MarineWarningRow timeZone={timeZone} />
      <SeaPanel view={view} />
      <SunAndMoonPanels day={day} moon={getMoonCycle(now)} lat={lat} status={calculatedStatus} />
      <HourlyPanel view={view} />
      <DailyPanel view={view} />
      <TimeZoneNote timeZone={timeZone} now={now} />
      {snapshot && (
        <AppText variant="caption" color="textMuted" style={styles.credit}>
          Weather data by Open-Meteo.com, CC BY 4.0
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  credit: { textAlign: 'center' },
});
