import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import SpeciesPicture from '../../../components/species/SpeciesPicture';
import StoredPhoto from '../../../components/StoredPhoto';
import { lightColors, spacing } from '../../../config/theme';
import { useUnits } from '../../../context/AppContext';
import { useStyles } from '../../../context/ThemeContext';
import { createShareCaption } from '../../../domain/catchText';

/**
 * The picture that is shared: the photo or drawing with its caption drawn on, since the share sheet
 * takes a file but no text. `onDisplay` is called when the photo or drawing is on screen.
 */
export default function ShareCard({ ref, record, photo, onDisplay }) {
  const styles = useStyles(createStyles);
  const { title, details } = createShareCaption(record, useUnits());
  return (
    <View ref={ref} testID="share-card" collapsable={false} style={styles.card}>
      {photo ? (
        <StoredPhoto
          localUri={photo.localUri}
          onDisplay={onDisplay}
          style={{ aspectRatio: Math.max(photo.width / photo.height, 3 / 4) }}
        />
      ) : (
        <View style={styles.drawing}>
          <SpeciesPicture
            speciesId={record.speciesId}
            width="88%"
            iconSize={96}
            onDisplay={onDisplay}
          />
        </View>
      )}
      <View style={styles.caption}>
        <View style={styles.texts}>
          <AppText variant="title" color="onSummary" allowFontScaling={false}>
            {title}
          </AppText>
          <AppText variant="secondary" color="onSummaryMuted" allowFontScaling={false}>
            {details}
          </AppText>
        </View>
        <View style={styles.brand}>
          <Icon name="fish" color="aqua" />
          <AppText variant="caption" color="aqua" allowFontScaling={false}>
            Tidemark
          </AppText>
        </View>
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { backgroundColor: colors.summaryStart },
    // The shared picture does not follow the sender's theme.
    drawing: {
      alignItems: 'center',
      paddingVertical: spacing.xl * 2,
      backgroundColor: lightColors.waterBottom,
    },
    caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
    texts: { flex: 1 },
    brand: { alignItems: 'center' },
  });
