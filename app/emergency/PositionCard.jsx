import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import GpsBanner from '../../components/course/GpsBanner';
import IconButton from '../../components/IconButton';
import { spacing } from '../../config/theme';
import { usePlatform } from '../../context/AppContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useLivePosition } from '../../context/usePosition';
import { formatLatitude, formatLongitude } from '../../domain/coordinates';
import { appendAccuracy } from '../../domain/positionInput';

/** The latest position in large degrees and minutes, to read out. */
export default function PositionCard() {
  const { clipboard } = usePlatform();
  const { showSuccess } = useFeedback();
  const gps = useLivePosition({ shouldPrompt: false });
  const { position } = gps;

  if (!position) {
    return (
      <Card>
        <GpsBanner gps={gps} />
        <AppText variant="secondary" color="textMuted">
          Read your position from your plotter, or give a distance and direction from a landmark.
        </AppText>
      </Card>
    );
  }

  const lines = [formatLatitude(position.lat), formatLongitude(position.lon)];

  async function copyPosition() {
    await clipboard.copyText(lines.join(' '));
    showSuccess('Position copied');
  }

  return (
    <Card>
      <View>
        <View style={styles.heading}>
          <AppText variant="secondary" color="textMuted" style={styles.label}>
            {appendAccuracy('Read out your position', position)}
          </AppText>
          <IconButton
            icon="copy-outline"
            label="Copy position"
            size={22}
            onPress={copyPosition}
            style={styles.copyButton}
          />
        </View>
        {lines.map((line) => (
          <AppText
            key={line}
            variant="tabTitle"
            maxFontSizeMultiplier={1.2}
            style={styles.coordinate}
          >
            {line}
          </AppText>
        ))}
      </View>
      <GpsBanner gps={gps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xs },
  label: { flex: 1 },
  copyButton: { marginVertical: -spacing.md, marginRight: -spacing.md },
  coordinate: { fontSize: 30, lineHeight: 38 },
});
