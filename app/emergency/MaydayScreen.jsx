import { useIsFocused } from '@react-navigation/native';

import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import GpsBanner from '../../components/course/GpsBanner';
import useVessels from '../../components/maintenance/useVessels';
import Screen from '../../components/Screen';
import { useAppStore } from '../../context/AppContext';
import { useKeepAwake } from '../../context/useKeepAwake';
import { useLivePosition } from '../../context/usePosition';
import { buildMaydayScript } from '../../domain/emergency';

const PLACEHOLDER = /(\[.*?\])/;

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
  const isManOverboard = useAppStore('course', ({ course }) => Boolean(course?.manOverboard));
  useKeepAwake(useIsFocused());
  const { vessels, vessel, selectVessel } = useVessels();
  const lines = buildMaydayScript({
    coordinates: gps.position,
    vesselName: vessel?.name,
    isManOverboard,
  });

  return (
    <Screen title="Mayday on VHF 16">
      <Banner
        tone="danger"
        icon="radio"
        message="Set the radio to channel 16, high power. If it has a red DISTRESS button, hold that first. Then hold the talk button and read this slowly."
      />
      <GpsBanner gps={gps} />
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
      <Card>
        {lines.map((line) => (
          <ScriptLine key={line} text={line} />
        ))}
      </Card>
      <AppText color="textMuted">
        Let go of the button and listen. If no one answers, say it again and set off your EPIRB.
        Mayday is only for grave and imminent danger.
      </AppText>
    </Screen>
  );
}
