import { useState } from 'react';

import AreaPrompt from '../../../components/area/AreaPrompt';
import MoonOnlyCard from '../../../components/conditions/MoonOnlyCard';
import PlaceChips from '../../../components/conditions/PlaceChips';
import usePlace from '../../../components/conditions/usePlace';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import { useNow } from '../../../context/useNow';
import { getLocalDate, getTimeZone } from '../../../domain/time';
import AlmanacWeek from './AlmanacWeek';
import DateSheet from './DateSheet';

/** Moon, sun, bite times, tides and the fishing rating of any day, all worked out on the phone. */
export default function AlmanacScreen({ route }) {
  const areaState = usePlace(route.params?.area);
  const now = useNow();
  const [selectedDate, setSelectedDate] = useState(null);
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const { center } = areaState;
  const today = center && getLocalDate(now, getTimeZone(center));
  const date = selectedDate ?? today;

  return (
    <Screen
      title="Almanac"
      actions={
        <IconButton
          icon="calendar-outline"
          label="Pick a date"
          isDisabled={!center}
          onPress={() => setIsDateSheetOpen(true)}
        />
      }
    >
      <PlaceChips areaState={areaState} />
      {center ? (
        <AlmanacWeek
          coordinates={center}
          date={date}
          today={today}
          now={now}
          onSelectDate={setSelectedDate}
        />
      ) : (
        <>
          <AreaPrompt areaState={areaState} />
          <MoonOnlyCard now={now} />
        </>
      )}
      {isDateSheetOpen && (
        <DateSheet
          initialDate={date}
          onSelect={setSelectedDate}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
