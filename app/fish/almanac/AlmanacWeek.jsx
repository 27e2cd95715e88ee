import { useMemo } from 'react';

import SunAndMoonPanels from '../../../components/conditions/SunAndMoonPanels';
import TidePanel from '../../../components/conditions/TidePanel';
import TimeZoneNote from '../../../components/conditions/TimeZoneNote';
import { getAlmanacWeek, getWeekStartDate } from '../../../domain/almanac';
import DayCatches from './DayCatches';
import RatingCard from './RatingCard';
import RatingExplanation from './RatingExplanation';
import SolunarPeriodRows from './SolunarPeriodRows';
import WeekStrip from './WeekStrip';

/** The week that holds `date` at `coordinates`, and that day in full. Dates are 'YYYY-MM-DD'. */
export default function AlmanacWeek({ coordinates, date, today, now, onSelectDate }) {
  const { lat, lon } = coordinates;
  const firstDate = getWeekStartDate(date, today);
  const days = useMemo(() => getAlmanacWeek({ lat, lon }, firstDate), [lat, lon, firstDate]);
  const day = days.find((candidate) => candidate.date === date);

  return (
    <>
      <WeekStrip days={days} selectedDate={date} today={today} onSelectDate={onSelectDate} />
      <RatingCard day={day} lat={lat} />
      <TidePanel coordinates={coordinates} day={day} now={now} />
      <SolunarPeriodRows day={day} />
      <SunAndMoonPanels day={day} lat={lat} />
      <DayCatches date={date} />
      <RatingExplanation rating={day.rating} />
      <TimeZoneNote timeZone={day.timeZone} now={now} />
    </>
  );
}
