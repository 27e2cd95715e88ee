import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../config/theme';
import { useStyles } from '../context/ThemeContext';
import AppText from './AppText';
import Overlay from './feedback/Overlay';
import Header from './Header';
import IconButton from './IconButton';

/**
 * A modal panel for a picker; render it only while it is open. It draws in a portal, so a text
 * field in it keeps its state in a component inside the sheet.
 * @param {boolean} [isFullScreen] Hands the whole unpadded screen to a list or a map.
 */
export default function Sheet({ title, isFullScreen = false, onClose, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        {isFullScreen ? (
          <View style={[styles.fullScreen, { paddingBottom: insets.bottom }]}>
            <Header title={title} leaveButton="close" onLeave={onClose} />
            {children}
          </View>
        ) : (
          <View style={styles.panel}>
            <View style={styles.titleBar}>
              <AppText
                variant="title"
                role="heading"
                maxFontSizeMultiplier={1.3}
                style={styles.title}
              >
                {title}
              </AppText>
              <IconButton icon="close" label="Close" color="textMuted" onPress={onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: spacing.lg + insets.bottom },
              ]}
            >
              {children}
            </ScrollView>
          </View>
        )}
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    fullScreen: { flex: 1, backgroundColor: colors.background },
    panel: {
      maxHeight: '88%',
      // In the dark theme the panel and the scrim are nearly the same colour.
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.border,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.background,
    },
    titleBar: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingTop: spacing.sm,
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
    },
    title: { flex: 1 },
    content: { padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.md },
  });
