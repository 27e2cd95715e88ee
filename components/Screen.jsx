import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../config/theme';
import { useStyles } from '../context/ThemeContext';
import { useToastClearance } from './feedback/useToastClearance';
import Header from './Header';
import SosButton from './SosButton';

// Measured from the caret, so it covers the lower edge of the field and its error line.
const FIELD_CLEARANCE = 48;

/**
 * The frame of every screen: header, padded scrolling content, and a footer that stays above the
 * keyboard. A page in a tab gets back and SOS buttons, and a screen over the tabs a close button.
 * @param {boolean} [isHome] Set on the first screen of a tab.
 * @param {boolean} [isScrollable] False hands the unpadded area to a list or a map.
 * @param {import('react').ReactNode} [actions] Icon buttons for the header.
 * @param {import('react').ReactNode} [footer] The main action.
 */
export default function Screen({
  title,
  isHome = false,
  isScrollable = true,
  actions,
  footer,
  refreshControl,
  scrollRef,
  children,
}) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const isInTab = tabBarHeight !== undefined;
  const bottomInset = isInTab ? 0 : insets.bottom;
  const leaveButton = isInTab ? 'back' : 'close';
  const [footerHeight, setFooterHeight] = useState(0);
  useToastClearance(footer ? footerHeight + (tabBarHeight ?? 0) : 0);

  return (
    <View style={styles.screen}>
      <Header title={title} leaveButton={isHome ? null : leaveButton} onLeave={navigation.goBack}>
        {actions}
        {isInTab && <SosButton />}
      </Header>
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={FIELD_CLEARANCE + (footer ? footerHeight - bottomInset : 0)}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    content: { padding: spacing.lg, gap: spacing.md },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
