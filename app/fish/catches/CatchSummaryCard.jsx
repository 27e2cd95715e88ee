import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Gradient from '../../../components/Gradient';
import PhotoGallery from '../../../components/PhotoGallery';
import SpeciesPicture from '../../../components/species/SpeciesPicture';
import StatisticRow from '../../../components/StatisticRow';
import { spacing } from '../../../config/theme';
import { useUnits } from '../../../context/AppContext';
import { useTheme } from '../../../context/ThemeContext';
import { formatCatchTime } from '../../../domain/catchText';
import { getLengthParts, getWeightParts } from '../../../domain/units';

/** The top of Catch Detail: the photos or the species drawing, the time and the measurements. */
export default function CatchSummaryCard({ record }) {
  const { colors } = useTheme();
  const units = useUnits();
  const { weightKg, lengthCm, count, photos } = record;
  const statistics = [
    { label: 'Weight', parts: weightKg === null ? null : getWeightParts(weightKg, units) },
    { label: 'Length', parts: lengthCm === null ? null : getLengthParts(lengthCm, units) },
    { label: 'Count', parts: [{ value: String(count) }] },
  ];
  return (
    <Card isFlush>
      {photos.length > 0 ? (
        <PhotoGallery photos={photos} />
      ) : (
        <View style={styles.drawing}>
          <Gradient startColor={colors.waterTop} endColor={colors.waterBottom} />
          <SpeciesPicture speciesId={record.speciesId} width="86%" iconSize={88} />
        </View>
      )}
      <View style={styles.summary}>
        <View style={styles.timeLine}>
          <AppText variant="secondary" color="textMuted" style={styles.time}>
            {formatCatchTime(record)}
          </AppText>
          <View style={styles.badges}>
            <Badge
              label={record.released ? 'Released' : 'Kept'}
              tone={record.released ? 'success' : 'primary'}
            />
            {record.isPersonalBest ? <Badge label="Personal best" tone="warning" /> : null}
          </View>
        </View>
        <StatisticRow statistics={statistics} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  drawing: { alignItems: 'center', paddingVertical: spacing.sm },
  summary: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  timeLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6 },
  time: { flexGrow: 1 },
});
