import { StyleSheet, View } from 'react-native';

import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import TextField from '../../../components/fields/TextField';
import { spacing } from '../../../config/theme';
import { parseDecimal } from '../../../domain/numbers';
import { COMMON_RATIOS } from '../../../domain/premix';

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
      <ChipRow>
        {COMMON_RATIOS.map((ratio) => (
          <Chip
            key={ratio}
            label={`${ratio}:1`}
            isSelected={ratio === parseDecimal(value)}
            onPress={() => onChange(String(ratio))}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
});
