import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { sizes, spacing, typography } from '../../config/theme';
import { useStyles, useTheme } from '../../context/ThemeContext';
import AppText from '../AppText';
import Field from './Field';
import FieldBox from './FieldBox';

/**
 * A labelled text input. Other props go to `TextInput`; pass `inputMode="decimal"` for a number.
 * @param {string} [unit] Shown at the right of the text.
 * @param {boolean} [isInvalid] Marks the box when its error is shown elsewhere.
 */
export default function TextField({
  label,
  accessibilityLabel = label,
  unit,
  hint,
  error,
  isInvalid = Boolean(error),
  leading,
  trailing,
  style,
  boxStyle,
  inputStyle,
  onBlur,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <FieldBox isFocused={isFocused} isInvalid={isInvalid} style={boxStyle}>
        {leading}
        <TextInput
          accessibilityLabel={accessibilityLabel}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {unit ? (
          <AppText variant="secondary" color="textMuted">
            {unit}
          </AppText>
        ) : null}
        {trailing}
      </FieldBox>
    </Field>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      padding: 0,
      fontSize: typography.body.fontSize,
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
  });
