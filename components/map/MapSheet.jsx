import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  NavigationContext,
  NavigationRouteContext,
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius, shadows, spacing } from '../../config/theme';
import { useStyles } from '../../context/ThemeContext';
import { useBackButton } from '../../context/useBackButton';

const HANDLE_HEIGHT = 20;
const MAX_WINDOW_FRACTION = 0.45;

function OpenSheet({ onClose, onHeightChange, children }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const route = useRoute();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;

  useBackButton(onClose);

  const clearHeight = useEffectEvent(() => onHeightChange?.(0));
  useEffect(() => () => clearHeight(), []);

  function handleLayout({ nativeEvent }) {
    onHeightChange?.(Math.min(maxHeight, nativeEvent.layout.height + HANDLE_HEIGHT));
  }

  return (
    <Portal>
      <BottomSheet
        accessible={false}
        enablePanDownToClose
        bottomInset={tabBarHeight}
        maxDynamicContentSize={maxHeight}
        backgroundStyle={styles.background}
        handleStyle={styles.handle}
        handleIndicatorStyle={styles.indicator}
        onClose={onClose}
      >
        <BottomSheetScrollView>
          {/* The portal's host is outside the screen, so its contexts are provided again. */}
          <NavigationContext value={navigation}>
            <NavigationRouteContext value={route}>
              <View
                testID="map-sheet"
                onAccessibilityEscape={onClose}
                onLayout={handleLayout}
                style={styles.content}
              >
                {children}
              </View>
            </NavigationRouteContext>
          </NavigationContext>
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
  );
}

/**
 * A bottom sheet over a map, as tall as its content. The map stays usable behind it, and it shows
 * only while its screen is focused.
 * @param {(height: number) => void} [onHeightChange] For the map's `padding`; 0 once closed.
 */
export default function MapSheet({ isOpen, ...props }) {
  const isFocused = useIsFocused();
  return isOpen && isFocused ? <OpenSheet {...props} /> : null;
}

const createStyles = (colors) =>
  StyleSheet.create({
    background: {
      borderRadius: 0,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
      ...shadows.floating,
    },
    handle: { height: HANDLE_HEIGHT, padding: spacing.sm },
    indicator: { width: 36, backgroundColor: colors.fieldBorder },
    content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.md },
  });
