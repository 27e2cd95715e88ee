import StatisticRow from '../../../components/StatisticRow';
import { useUnits } from '../../../context/AppContext';
import { getReadingAt, isCurrent } from '../../../domain/forecast';
import { formatClockTime } from '../../../domain/time';
import { formatTemperature, getCompassPoint, getHeightParts } from '../../../domain/weather';
import ForecastPanel from './ForecastPanel';

function createWaveStatistic(name, [heightM, periodS, directionDegrees], units) {
  const { value, unit } = getHeightParts(heightM, units);
  return {
    label: periodS === null ? name : `${name}, ${Math.round(periodS)} s`,
    parts: [{ value, unit: `${unit} ${getCompassPoint(directionDegrees)}`.trim() }],
  };
}

function createStatistics(sea, units) {
  const waves = [sea.waveHeightM, sea.wavePeriodS, sea.waveDirectionDegrees];
  const swell = [sea.swellHeightM, sea.swellPeriodS, sea.swellDirectionDegrees];
  return [
    createWaveStatistic('Waves', waves, units),
    createWaveStatistic('Swell', swell, units),
    { label: 'Water', parts: [{ value: formatTemperature(sea.waterTemperatureC, units) }] },
  ];
}

/** Waves, swell and water temperature for this hour. */
export default function SeaPanel({ view }) {
  const { marine, timeZone, now } = view;
  const units = useUnits();
  const sea = getReadingAt(marine, now);
  const isOld = sea && !isCurrent(marine, now);
  const title = isOld ? `Sea forecast for ${formatClockTime(sea.time, timeZone)}` : 'Sea';
  return (
    <ForecastPanel title={title} view={view} part={marine} isEmpty={!sea}>
      {sea && <StatisticRow statistics={createStatistics(sea, units)} />}
    </ForecastPanel>
  );
}
