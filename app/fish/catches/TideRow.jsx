import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import ExpandableRow from '../../../components/fields/ExpandableRow';
import Field from '../../../components/fields/Field';
import { usePlatform } from '../../../context/AppContext';
import { useReferenceQuery } from '../../../context/queries';
import { formatTide, TIDE_EXTREMES, TIDE_STATE_LABELS } from '../../../domain/catchText';
import { getNearestTimeOnClock } from '../../../domain/catchTime';
import { UNKNOWN_TIDE } from '../../../domain/tides';
import { formatClockTime } from '../../../domain/time';
import TideSource from './TideSource';

const STATE_LABELS = { ...TIDE_STATE_LABELS, unknown: 'Not sure' };

/** The catch form's tide: predicted while `isPredicted`, until the user sets it. */
export default function TideRow({ values, coordinates, timeZone, isPredicted, editValue }) {
  const { DateTimePicker } = usePlatform();
  const { caughtAt, tideIsManual } = values;
  const { data: prediction = UNKNOWN_TIDE } = useReferenceQuery(
    ['tides', 'catchTide', coordinates, caughtAt],
    ({ tides }) => tides.getCatchTide(coordinates, caughtAt),
    { enabled: isPredicted },
  );
  const { tideState, tideTime } = isPredicted ? prediction : values;
  const summary = formatTide({ tideState, tideTime, timeZone });
  const timeLabel = `Time of ${TIDE_EXTREMES[tideState]} tide`;

  function setTide(nextState, nextTime) {
    editValue('tideIsManual', true);
    editValue('tideState', nextState);
    editValue('tideTime', nextTime);
  }

  const selectState = (state) =>
    setTide(state, TIDE_EXTREMES[state] === TIDE_EXTREMES[tideState] ? tideTime : null);

  return (
    <ExpandableRow
      icon="water-outline"
      label="Tide"
      value={summary ?? 'Not set'}
      valueColor={summary ? 'text' : 'textMuted'}
    >
      <ChipRow isWrapped>
        <Chip
          label="Automatic"
          isSelected={!tideIsManual}
          onPress={() => editValue('tideIsManual', false)}
        />
        {Object.entries(STATE_LABELS).map(([state, label]) => (
          <Chip
            key={state}
            label={label}
            isSelected={tideIsManual && state === tideState}
            onPress={() => selectState(state)}
          />
        ))}
      </ChipRow>
      {tideState !== 'unknown' && (
        <Field label={timeLabel}>
          {tideTime ? (
            <DateTimePicker
              mode="time"
              label={timeLabel}
              value={formatClockTime(tideTime, timeZone)}
              onChange={(clockTime) =>
                setTide(tideState, getNearestTimeOnClock(clockTime, caughtAt, timeZone))
              }
            />
          ) : (
            <ChipRow isWrapped>
              <Chip label="Add time" icon="add" onPress={() => setTide(tideState, caughtAt)} />
            </ChipRow>
          )}
        </Field>
      )}
      {isPredicted && coordinates && <TideSource coordinates={coordinates} />}
    </ExpandableRow>
  );
}
