import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useTheme } from '../../context/ThemeContext';
import { useForegroundEffect } from '../../context/useForegroundEffect';
import { useCurrentPosition } from '../../context/usePosition';
import AppText from '../AppText';
import Icon from '../Icon';
import SummaryCard from '../SummaryCard';
import useLatestCoordinates from './useLatestCoordinates';

/**
 * Renders `children(coordinates)` for the phone's latest position, or else a summary card that
 * says why there is none. It never asks for the permission by itself.
 * @param {string} subject What the position is needed for, such as 'wind, waves and tide'.
 * @param {() => void} onPress Opens the screen that can get a position or choose a place.
 */
export default function PositionGate({ title, icon, subject, onPress, children }) {
  const { colors } = useTheme();
  const { status, refresh } = useCurrentPosition({ shouldPrompt: false });
  useForegroundEffect(refresh);
  const coordinates = useLatestCoordinates();
  if (coordinates) return children(coordinates);

  const messages = {
    locating: 'Finding you…',
    unavailable: `No GPS fix yet. Choose a place to see ${subject}.`,
  };
  const message = messages[status] ?? `Allow location or choose a place to see ${subject}.`;
  return (
    <SummaryCard onPress={onPress} accessibilityLabel={`${title}. ${message}`} style={styles.card}>
      {status === 'locating' ? (
        <ActivityIndicator size="large" color={colors.aqua} />
      ) : (
        <Icon name={icon} color="aqua" size={36} />
      )}
      <View style={styles.texts}>
        <AppText variant="section" color="onSummary">
          {title}
        </AppText>
        <AppText variant="secondary" color="onSummaryMuted">
          {message}
        </AppText>
      </View>
      <Icon name="chevron-forward" color="onSummaryMuted" size={18} />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', minHeight: 108, gap: spacing.lg },
  texts: { flex: 1, gap: 2 },
});
