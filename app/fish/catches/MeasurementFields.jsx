import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import FieldError from '../../../components/fields/FieldError';
import FormTextField from '../../../components/fields/FormTextField';
import IconButton from '../../../components/IconButton';
import { spacing } from '../../../config/theme';
import { useFontScale } from '../../../context/useFontScale';
import { parseDecimal } from '../../../domain/numbers';
import { RECORD_FIELDS } from '../../../domain/recordTypes';

const { min: MIN_COUNT, max: MAX_COUNT } = RECORD_FIELDS.catch.count;
// A field is its padding plus its text, and only the text grows with the font scale.
const FIELD_PADDING = 20;
const FIELD_TEXT_WIDTH = 60;
const STEP_BUTTONS_EXTRA_WIDTH = 40;
const MEASUREMENTS = {
  metric: [
    { name: 'weightText', label: 'Weight', unit: 'kg' },
    { name: 'lengthText', label: 'Length', unit: 'cm' },
  ],
  imperial: [
    { name: 'weightText', label: 'Weight', unit: 'lb' },
    { name: 'ouncesText', label: 'Ounces', unit: 'oz' },
    { name: 'lengthText', label: 'Length', unit: 'in' },
  ],
};

function CountField({ style, isInvalid }) {
  const { value, onChange } = useController({ name: 'countText' }).field;
  const count = Math.round(parseDecimal(value) ?? 0);
  const createStepButton = (icon, label, nextCount) => (
    <IconButton
      icon={icon}
      label={label}
      size={20}
      isDisabled={nextCount < MIN_COUNT || nextCount > MAX_COUNT}
      onPress={() => onChange(String(nextCount))}
      style={styles.stepButton}
    />
  );
  return (
    <FormTextField
      name="countText"
      label="Count"
      inputMode="numeric"
      selectTextOnFocus
      error={null}
      isInvalid={isInvalid}
      leading={createStepButton('remove', 'One fewer', count - 1)}
      trailing={createStepButton('add', 'One more', count + 1)}
      style={style}
      boxStyle={styles.countBox}
      inputStyle={styles.countInput}
    />
  );
}

/** Weight, length and count on one line. Their errors follow at full width. */
export default function MeasurementFields({ units, errors }) {
  const fieldWidth = FIELD_PADDING + FIELD_TEXT_WIDTH * useFontScale();
  const names = [...MEASUREMENTS[units].map(({ name }) => name), 'countText'];
  return (
    <>
      <View style={styles.row}>
        {MEASUREMENTS[units].map((props) => (
          <FormTextField
            key={props.name}
            inputMode="decimal"
            error={null}
            isInvalid={Boolean(errors[props.name])}
            style={[styles.field, { flexBasis: fieldWidth }]}
            boxStyle={styles.measurementBox}
            {...props}
          />
        ))}
        <CountField
          isInvalid={Boolean(errors.countText)}
          style={[styles.field, { flexBasis: fieldWidth + STEP_BUTTONS_EXTRA_WIDTH }]}
        />
      </View>
      {names.map((name) => (
        <FieldError key={name} message={errors[name]?.message} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: { flexGrow: 1, minWidth: 0 },
  measurementBox: { gap: spacing.xs, paddingHorizontal: spacing.sm + 2 },
  countBox: { gap: 0, paddingHorizontal: 0 },
  countInput: { textAlign: 'center' },
  stepButton: { width: 44 },
});
