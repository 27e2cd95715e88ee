import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { getZoneTitle } from '../../domain/zones';
import AppText from '../AppText';
import Button from '../Button';
import ZoneIcon from './ZoneIcon';

/**
 * A zone's name, restrictions, source and date, as the content of a `MapSheet`.
 * @param {import('../../domain/zones').Zone} zone
 */
export default function ZoneSummary({ zone }) {
  const navigation = useNavigation();
  const openRules = () => navigation.push('WebPage', { url: zone.rulesUrl, title: 'Zone Rules' });
  return (
    <>
      <View style={styles.heading}>
        <ZoneIcon kind={zone.kind} />
        <View style={styles.titles}>
          <AppText variant="section" role="heading">
            {getZoneTitle(zone)}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {zone.zoneType}
          </AppText>
        </View>
      </View>
      <AppText>{zone.rules}</AppText>
      <AppText variant="caption" color="textMuted">
        {zone.source}. {zone.sourceDate}. A guide only: the official maps and rules apply.
      </AppText>
      {zone.rulesUrl ? (
        <Button
          label="Official Rules"
          icon="open-outline"
          variant="secondary"
          onPress={openRules}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
