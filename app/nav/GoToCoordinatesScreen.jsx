import { useState } from 'react';
import { Keyboard } from 'react-native';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import useStartCourse from '../../components/course/useStartCourse';
import CoordinateInputs from '../../components/fields/CoordinateInputs';
import MiniMap from '../../components/map/MiniMap';
import PinOnMapChip from '../../components/map/PinOnMapChip';
import MarkRow from '../../components/marks/MarkRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { usePlatform } from '../../context/AppContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useListOrigin } from '../../context/useListOrigin';
import { formatCoordinates, parseCoordinates } from '../../domain/coordinates';
import { findMirroredTarget } from '../../domain/course';
import { getDistanceKm } from '../../domain/geo';
import { bindNumbers } from '../../domain/lineBreaks';
import { createPositionInput, resolvePositionInput } from '../../domain/positionInput';
import { formatNauticalMiles } from '../../domain/units';

const BLANK_ERRORS = { latError: 'Enter a latitude', lonError: 'Enter a longitude' };

function createTarget({ lat, lon }) {
  return { kind: 'location', name: formatCoordinates({ lat, lon }), lat, lon };
}

function createHemisphereDialog(origin, typed, mirrored) {
  const [typedName, mirroredName] = typed.lat > 0 ? ['North', 'South'] : ['South', 'North'];
  const formatDistanceTo = (point) =>
    bindNumbers(formatNauticalMiles(getDistanceKm(origin, point)));
  return {
    title: `Did you mean ${mirroredName}?`,
    message: `As ${typedName} this position is ${formatDistanceTo(typed)} away. As ${mirroredName} it is ${formatDistanceTo(mirrored)} away.`,
    confirmLabel: `Use ${mirroredName}`,
    cancelLabel: `Keep ${typedName}`,
  };
}

function TargetPreview({ coordinates, origin }) {
  const marker = { id: 'target', ...createTarget(coordinates) };
  return (
    <>
      <RowGroup>
        <MarkRow mark={marker} origin={origin} subtitle="Destination" onPress={null} />
      </RowGroup>
      <MiniMap marker={marker} height={180} onPress={null} />
    </>
  );
}

/** Starts a course to a typed, pasted or pinned position. */
export default function GoToCoordinatesScreen() {
  const { clipboard } = usePlatform();
  const { confirm } = useFeedback();
  const startCourse = useStartCourse();
  const origin = useListOrigin();
  const [input, setInput] = useState(() => createPositionInput('none'));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [pasteError, setPasteError] = useState(null);
  const { coordinates, ...typingErrors } = resolvePositionInput(input);
  const isBlank = !coordinates && !typingErrors.latError && !typingErrors.lonError;
  const errors = isBlank ? BLANK_ERRORS : typingErrors;

  function changeInput(nextInput) {
    setPasteError(null);
    setInput(nextInput);
  }

  async function pasteCoordinates() {
    const pair = parseCoordinates(await clipboard.readText());
    if (pair.error) setPasteError(pair.error);
    else changeInput(createPositionInput('pasted', pair));
  }

  async function submit() {
    setIsSubmitted(true);
    if (!coordinates) return;
    Keyboard.dismiss();
    const mirrored = origin && findMirroredTarget(origin, coordinates);
    const usesMirrored =
      mirrored && (await confirm(createHemisphereDialog(origin, coordinates, mirrored)));
    if (usesMirrored) changeInput(createPositionInput('pin', mirrored));
    startCourse(createTarget(usesMirrored ? mirrored : coordinates));
  }

  return (
    <Screen
      title="Go To Coordinates"
      footer={<Button label="Start Course" icon="navigate-outline" onPress={submit} />}
    >
      <Card>
        <ChipRow isWrapped>
          <Chip label="Paste" icon="clipboard-outline" onPress={pasteCoordinates} />
          <PinOnMapChip
            coordinates={coordinates}
            onPin={(pin) => changeInput(createPositionInput('pin', pin))}
          />
        </ChipRow>
        {pasteError && <Banner tone="danger" message={`Couldn’t paste that. ${pasteError}`} />}
        <CoordinateInputs
          input={input}
          errors={isSubmitted ? errors : null}
          onChange={changeInput}
        />
      </Card>
      {coordinates ? (
        <TargetPreview coordinates={coordinates} origin={origin} />
      ) : (
        <Banner message="Decimal degrees, degrees and minutes, or seconds all work. Paste a pair into either box to fill both." />
      )}
    </Screen>
  );
}
