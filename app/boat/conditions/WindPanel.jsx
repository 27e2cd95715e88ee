import AppText from '../../../components/AppText';
import { getHoursFrom, getWindPeaks } from '../../../domain/forecast';
import ForecastPanel from './ForecastPanel';
import WindBars from './WindBars';

const HOUR_COUNT = 24;

/** The wind over the next 24 hours. */
export default function WindPanel({ view }) {
  const { weather, timeZone, now } = view;
  const peaks = getWindPeaks(getHoursFrom(weather?.hours ?? [], now, HOUR_COUNT));
  return (
    <ForecastPanel
      title="Wind forecast, kn"
      view={view}
      part={weather}
      isEmpty={peaks.length === 0}
    >
      <WindBars peaks={peaks} timeZone={timeZone} />
      <AppText variant="caption" color="textMuted">
        The strongest in each 3 hours. Faded tops are gusts.
      </AppText>
    </ForecastPanel>
  );
}
