import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import bundledImages from '../../../assets/species';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Gradient from '../../../components/Gradient';
import Icon from '../../../components/Icon';
import SpeciesPicture from '../../../components/species/SpeciesPicture';
import Touchable from '../../../components/Touchable';
import { useReferenceImageSource } from '../../../components/useReferenceImageSource';
import { spacing } from '../../../config/theme';
import { usePlatform } from '../../../context/AppContext';
import { useTheme } from '../../../context/ThemeContext';
import { HABITAT_LABELS } from '../../../domain/species';

/** A species' drawing, which opens full screen, over its names, habitats and ID notes. */
export default function IdentificationCard({ species }) {
  const { PhotoViewer } = usePlatform();
  const { colors } = useTheme();
  const source = useReferenceImageSource(species.imageUrl, bundledImages);
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <Card isFlush>
      {source && (
        <Touchable
          aria-label={`Enlarge the picture of ${species.commonName}`}
          onPress={() => setIsZoomed(true)}
        >
          <Gradient startColor={colors.waterTop} endColor={colors.waterBottom} />
          <View style={styles.picture}>
            <SpeciesPicture speciesId={species.id} width="100%" />
          </View>
          <View style={styles.zoomIcon}>
            <Icon name="expand-outline" size={18} />
          </View>
        </Touchable>
      )}
      <View style={styles.content}>
        <View>
          <AppText variant="section">{species.commonName}</AppText>
          <AppText variant="secondary" color="textMuted" style={styles.scientificName}>
            {species.scientificName}
          </AppText>
        </View>
        <View style={styles.badges}>
          {species.habitats.map((habitat) => (
            <Badge key={habitat} label={HABITAT_LABELS[habitat]} />
          ))}
        </View>
        {species.idNotes ? <AppText>{species.idNotes}</AppText> : null}
        {species.otherNames.length > 0 && (
          <AppText variant="secondary" color="textMuted">
            Also called {species.otherNames.join(', ')}
          </AppText>
        )}
      </View>
      {isZoomed && (
        <PhotoViewer
          sources={[source]}
          backgroundColor={colors.primaryTint}
          onClose={() => setIsZoomed(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { paddingHorizontal: spacing.md, paddingVertical: spacing.xl },
  zoomIcon: { position: 'absolute', right: spacing.md, bottom: spacing.sm },
  content: { padding: spacing.lg, gap: spacing.sm },
  scientificName: { fontStyle: 'italic' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
