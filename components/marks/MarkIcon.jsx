import { StyleSheet, View } from 'react-native';

import { MARKER_FOREGROUND_COLOR, MARKER_KINDS } from '../../config/markKinds';
import Icon from '../Icon';

/**
 * The coloured disc and glyph of a kind of mark, the same in lists and on the grid map.
 * @param {object} props
 * @param {keyof MARKER_KINDS} props.kind
 * @param {number} [props.size] Diameter in points.
 * @param {object} [props.style]
 */
export default function MarkIcon({ kind, size = 40, style }) {
  const { icon, color } = MARKER_KINDS[kind];
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: color },
        style,
      ]}
    >
      <Icon name={icon} size={size / 2} color={MARKER_FOREGROUND_COLOR} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
