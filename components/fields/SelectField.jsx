import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { sizes, spacing, typography } from '../../config/theme';
import { useStyles, useTheme } from '../../context/ThemeContext';
import AppText from '../AppText';
import Icon from '../Icon';
import Field from './Field';
import FieldBox from './FieldBox';

/**
 * The phone's own picker: a menu on Android, and on iOS a wheel that opens below the field.
 * @param {{ value: any, label: string }[]} options A value may be null.
 */
export default function SelectField({ label, options, value, onChange, error, style }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const selectedIndex = options.findIndex((option) => option.value === value);
  const selectedLabel = options[selectedIndex]?.label;
  const usesWheel = Platform.OS === 'ios';

  // Picker values are indexes, because the native pickers do not round-trip null.
  const picker = (
    <Picker
      testID={`${label} picker`}
      accessibilityLabel={label}
      prompt={label}
      selectedValue={String(selectedIndex)}
      onValueChange={(index) => onChange(options[Number(index)].value)}
      dropdownIconColor={colors.textMuted}
      itemStyle={styles.wheelItem}
      style={!usesWheel && styles.menu}
    >
      {options.map((option, index) => (
        <Picker.Item key={index} value={String(index)} label={option.label} />
      ))}
    </Picker>
  );

  return (
    <Field label={label} error={error} style={style}>
      {usesWheel ? (
        <FieldBox
          aria-label={`${label}, ${selectedLabel}`}
          aria-expanded={isWheelOpen}
          isInvalid={Boolean(error)}
          onPress={() => setIsWheelOpen(!isWheelOpen)}
        >
          <AppText style={styles.value}>{selectedLabel}</AppText>
          <Icon name={isWheelOpen ? 'chevron-up' : 'chevron-down'} color="textMuted" size={18} />
        </FieldBox>
      ) : (
        <FieldBox isInvalid={Boolean(error)} style={styles.menuBox}>
          {picker}
        </FieldBox>
      )}
      {isWheelOpen && picker}
    </Field>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    value: { flex: 1 },
    wheelItem: { color: colors.text },
    menuBox: { paddingHorizontal: spacing.sm },
    menu: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      borderWidth: 0,
      fontSize: typography.body.fontSize,
      color: colors.text,
      backgroundColor: colors.surface,
    },
  });
