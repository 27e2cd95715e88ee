import { useIsTextLarge } from '../../context/useFontScale';
import { typePositionInput } from '../../domain/positionInput';
import TextField from './TextField';

const INPUT_PROPS = { autoCorrect: false, keyboardType: 'numbers-and-punctuation' };

/**
 * The latitude and longitude boxes of a position.
 * @param {import('../../domain/positionInput').PositionInput} input
 * @param {{ latError?: string, lonError?: string } | null} errors
 */
export default function CoordinateInputs({ input, errors, onChange }) {
  const isTextLarge = useIsTextLarge();
  return (
    <>
      <TextField
        label="Latitude"
        placeholder={isTextLarge ? '27 21.480 S' : '27 21.480 S or −27.358'}
        value={input.latText}
        error={errors?.latError}
        onChangeText={(latText) => onChange(typePositionInput(input, { latText }))}
        {...INPUT_PROPS}
      />
      <TextField
        label="Longitude"
        placeholder={isTextLarge ? '153 17.100 E' : '153 17.100 E or 153.285'}
        value={input.lonText}
        error={errors?.lonError}
        onChangeText={(lonText) => onChange(typePositionInput(input, { lonText }))}
        {...INPUT_PROPS}
      />
    </>
  );
}
