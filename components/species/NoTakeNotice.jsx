import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../config/theme';
import { getRegionName } from '../../domain/regions';
import { formatNoTakeLabel } from '../../domain/species';
import AppText from '../AppText';
import Touchable from '../Touchable';
import SpeciesNotice from './SpeciesNotice';

/** One entry of a species' `noTake`, with its source, its date and a link to the agency's page. */
export default function NoTakeNotice({ rule }) {
  const navigation = useNavigation();
  const regionName = getRegionName(rule.regionCode) ?? rule.regionCode;
  const openSource = () =>
    navigation.navigate('WebPage', { url: rule.sourceUrl, title: 'No-take rule' });
  return (
    <SpeciesNotice
      tone="danger"
      icon="ban-outline"
      title={`${formatNoTakeLabel(rule)} in ${regionName}`}
      text={rule.text}
    >
      <AppText variant="caption" color="textMuted" style={styles.source}>
        Source: {rule.sourceName || rule.sourceUrl} ({rule.sourceDate})
      </AppText>
      <Touchable role="link" onPress={openSource} style={styles.link}>
        <AppText variant="label" color="danger" style={styles.linkLabel}>
          Check the current rule
        </AppText>
      </Touchable>
    </SpeciesNotice>
  );
}

const styles = StyleSheet.create({
  source: { marginTop: spacing.xs },
  link: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  linkLabel: { fontWeight: '700', textDecorationLine: 'underline' },
});
