import { StyleSheet } from 'react-native';
import ImageView from 'react-native-image-viewing';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '../components/IconButton';
import { radius, spacing } from '../config/theme';
import { useTheme } from '../context/ThemeContext';

// The library's own close button has no label, and ignores Android's status bar.
function CloseButton({ onClose }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <IconButton
      icon="close"
      label="Close photo"
      color="onSummary"
      onPress={onClose}
      style={[styles.close, { marginTop: insets.top + spacing.sm, backgroundColor: colors.scrim }]}
    />
  );
}

/** Shows image `sources` full screen, with zoom, from the one at `index`. */
export default function PhotoViewer({ sources, index = 0, backgroundColor, onClose }) {
  return (
    <ImageView
      visible
      images={sources}
      imageIndex={index}
      backgroundColor={backgroundColor}
      onRequestClose={onClose}
      HeaderComponent={() => <CloseButton onClose={onClose} />}
    />
  );
}

const styles = StyleSheet.create({
  close: { alignSelf: 'flex-end', marginRight: spacing.lg, borderRadius: radius.full },
});
