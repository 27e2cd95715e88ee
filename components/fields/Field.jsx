import { StyleSheet, View } from 'react-native';

import AppText from '../AppText';
import FieldError from './FieldError';

/** A label over a control, with the control's error or hint below. */
export default function Field({ label, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
