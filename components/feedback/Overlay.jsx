import { Portal } from '@gorhom/portal';
import { createContext, useContext, useEffect } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { useStyles } from '../../context/ThemeContext';
import { useBackButton } from '../../context/useBackButton';

/** Holds a function that adds to the number of open overlays. */
export const OverlayCountContext = createContext(() => {});

/**
 * Covers the app with a scrim and its children, which render in a portal: they see the app's
 * contexts, but not the screen's or a form's. It is no native modal, because iOS drops one that
 * is presented while another closes.
 */
export default function Overlay({ onClose, style, children }) {
  const styles = useStyles(createStyles);
  const addToOverlayCount = useContext(OverlayCountContext);

  useEffect(() => {
    Keyboard.dismiss();
    addToOverlayCount(1);
    return () => addToOverlayCount(-1);
  }, [addToOverlayCount]);

  useBackButton(onClose);

  return (
    <Portal hostName="overlays">
      <View role="dialog" onAccessibilityEscape={onClose} style={[StyleSheet.absoluteFill, style]}>
        <Pressable aria-hidden focusable={false} onPress={() => onClose()} style={styles.scrim} />
        {children}
      </View>
    </Portal>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  });
