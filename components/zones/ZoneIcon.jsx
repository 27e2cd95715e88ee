import { StyleSheet, View } from 'react-native';

import { radius } from '../../config/theme';
import { ZONE_STYLES } from '../../config/zoneStyles';
import Icon from '../Icon';

const TINT_ALPHA = '2E';

/** The glyph of a kind of zone on a disc of its colour. */
export default function ZoneIcon({ kind }) {
  const { color, icon, iconColor = color } = ZONE_STYLES[kind];
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: `${color}${TINT_ALPHA}` }]}>
      <Icon name={icon} size={22} color={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
