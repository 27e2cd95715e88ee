import { useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, typography } from '../../config/theme';
import { useFontScale } from '../../context/useFontScale';
import AppText from '../AppText';
import Icon from '../Icon';
import { ErrorViewsContext } from './useScrollToError';

/** A validation message; nothing when `message` is empty. */
export default function FieldError({ message }) {
  const errorViews = useContext(ErrorViewsContext);
  const viewRef = useRef(null);
  const lineHeight = typography.secondary.lineHeight * useFontScale();

  useEffect(() => {
    if (!message) return undefined;
    const view = viewRef.current;
    errorViews?.add(view);
    return () => errorViews?.delete(view);
  }, [errorViews, message]);

  if (!message) return null;
  return (
    <View ref={viewRef} role="alert" style={styles.row}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name="alert-circle" color="danger" size={16} />
      </View>
      <AppText variant="secondary" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  icon: { justifyContent: 'center' },
  message: { flex: 1 },
});
