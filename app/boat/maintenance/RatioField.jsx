import { StyleSheet, View } from 'react-native';

import TextField from '../../../components/fields/TextField';
import SegmentedControl from '../../../components/SegmentedControl';
import { spacing } from '../../../config/theme';
import { parseDecimal } from '../../../domain/numbers';
import { COMMON_RATIOS } from '../../../domain/premix';

const RATIO_LABELS = Object.fromEntries(COMMON_RATIOS.map((ratio) => [ratio, `${ratio}:1`]));

/** A fuel-to-oil ratio as text: typed, or picked from the common ones. */
export default function RatioField({ value, onChange, error }) {
  return (
    <View style={styles.field}>
      <TextField
        label="Ratio"
        unit=": 1"
        inputMode="numeric"
        selectTextOnFocus
        value={value}
        onChangeText={onChange}
        error={error}
      />
      <SegmentedControl
        role="radio"
        label="Common ratios"
        options={RATIO_LABELS}
        value={String(parseDecimal(value))}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
