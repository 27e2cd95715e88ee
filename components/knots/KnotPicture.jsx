import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import bundledImages from '../../assets/knots';
import { spacing } from '../../config/theme';
import { useIsOnline } from '../../context/AppContext';
import { useStyles } from '../../context/ThemeContext';
import AppText from '../AppText';
import Icon from '../Icon';
import { useReferenceImageSource } from '../useReferenceImageSource';

/**
 * The drawing of one step, twice as wide as it is high. A picture that is not bundled and fails to
 * download is replaced by an icon, and is requested again when connectivity changes.
 * @param {string} [failureMessage] Shown under that icon.
 */
export default function KnotPicture({ imageUrl, failureMessage, style }) {
  const styles = useStyles(createStyles);
  const source = useReferenceImageSource(imageUrl, bundledImages);
  const requestKey = `${imageUrl} ${useIsOnline()}`;
  const [failedRequestKey, setFailedRequestKey] = useState(null);

  return (
    <View style={[styles.frame, style]}>
      {failedRequestKey === requestKey ? (
        <>
          <Icon name="image-outline" color="textMuted" />
          {failureMessage && (
            <AppText variant="secondary" color="textMuted" style={styles.message}>
              {failureMessage}
            </AppText>
          )}
        </>
      ) : (
        <Image
          alt=""
          testID="knot picture"
          source={source}
          contentFit="contain"
          onError={() => setFailedRequestKey(requestKey)}
          onLoad={() => setFailedRequestKey(null)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    frame: {
      aspectRatio: 2,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      overflow: 'hidden',
      backgroundColor: colors.primaryTint,
    },
    message: { paddingHorizontal: spacing.lg, textAlign: 'center' },
  });
