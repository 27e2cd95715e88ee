import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import bundledImages from '../../assets/knots';
import { radius, spacing, typography } from '../../config/theme';
import { usePlatform } from '../../context/AppContext';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { useFontScale } from '../../context/useFontScale';
import AppText from '../AppText';
import Card from '../Card';
import Touchable from '../Touchable';
import { useReferenceImageSource } from '../useReferenceImageSource';
import KnotPicture from './KnotPicture';

/** One numbered step of a knot: its drawing, which opens full screen, over its instruction. */
export default function KnotStepCard({ step, stepNumber, stepCount }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { PhotoViewer } = usePlatform();
  const source = useReferenceImageSource(step.imageUrl, bundledImages);
  const discSize = typography.strong.lineHeight * useFontScale() + spacing.sm;
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  return (
    <Card isFlush>
      <Touchable
        aria-label={`Enlarge the drawing of step ${stepNumber}`}
        onPress={() => setIsViewerOpen(true)}
      >
        <KnotPicture
          imageUrl={step.imageUrl}
          failureMessage="This drawing needs signal the first time you open it."
        />
      </Touchable>
      <View
        accessible
        aria-label={`Step ${stepNumber} of ${stepCount}. ${step.text}`}
        style={styles.instruction}
      >
        <View style={[styles.disc, { width: discSize, height: discSize }]}>
          <AppText variant="strong" color="onPrimary">
            {stepNumber}
          </AppText>
        </View>
        <AppText style={styles.text}>{step.text}</AppText>
      </View>
      {isViewerOpen && (
        <PhotoViewer
          sources={[source]}
          backgroundColor={colors.primaryTint}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </Card>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    instruction: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: spacing.md,
      padding: spacing.lg,
    },
    disc: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
      backgroundColor: colors.primary,
    },
    text: { flex: 1, alignSelf: 'center' },
  });
