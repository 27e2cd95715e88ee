import { useIsFocused } from '@react-navigation/native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import GpsBanner from '../../components/course/GpsBanner';
import useVessels from '../../components/maintenance/useVessels';
import Screen from '../../components/Screen';
import { useAppStore } from '../../context/AppContext';
import { useKeepAwake } from '../../context/useKeepAwake';
import { useLivePosition } from '../../context/usePosition';
import { useStaleFixAge } from '../../context/useStaleFixAge';
import { buildMaydayScript } from '../../domain/emergency';
import { getDeviceTimeZone } from '../../domain/time';
import NumberedSteps from './NumberedSteps';

const PLACEHOLDER = /(\[.*?\])/;
const STEPS_BEFORE = [
  'If the radio has a red DISTRESS button, hold it until it sends.',
  'Select channel 16, high power.',
  'Hold the talk button and say, slowly:',
];
const STEPS_AFTER = [
  'Let go of the button and listen.',
  'No answer? Say it again, and try other channels. If you can’t reach anyone, set off your EPIRB.',
];

function ScriptLine({ text }) {
  return (
    <AppText variant="title">
      {text.split(PLACEHOLDER).map((part, index) =>
        PLACEHOLDER.test(part) ? (
          <AppText key={index} variant="title" color="primary">
            {part}
          </AppText>
        ) : (
          part
        ),
      )}
    </AppText>
  );
}

/** The words of a distress call on VHF channel 16, with the vessel's name and live position. */
export default function MaydayScreen() {
  const gps = useLivePosition({ shouldPrompt: false });
  const staleAgeMs = useStaleFixAge(gps.position);
  const course = useAppStore('course', (state) => state.course);
  useKeepAwake(useIsFocused());
  const { vessels, vessel, selectVessel } = useVessels();
  const lines = buildMaydayScript({
    position: gps.position,
    staleAgeMs,
    vesselName: vessel?.name,
    course,
    timeZone: getDeviceTimeZone(),
  });

  return (
    <Screen title="Mayday on VHF 16">
      {vessels.length > 1 && (
        <ChipRow>
          {vessels.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              icon="boat-outline"
              isSelected={id === vessel.id}
              onPress={() => selectVessel(id)}
            />
          ))}
        </ChipRow>
      )}
      <NumberedSteps steps={STEPS_BEFORE} />
      <Card>
        {lines.map((line) => (
          <ScriptLine key={line} text={line} />
        ))}
      </Card>
      <GpsBanner gps={gps} />
      <NumberedSteps steps={STEPS_AFTER} firstNumber={STEPS_BEFORE.length + 1} />
      <AppText variant="secondary" color="textMuted">
        Mayday is for grave and imminent danger. If it’s urgent but no life is at risk, say PAN-PAN
        in its place.
      </AppText>
    </Screen>
  );
}
