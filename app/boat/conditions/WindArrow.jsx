import { View } from 'react-native';

import Icon from '../../../components/Icon';

/** Points the way that a wind from `directionDegrees` blows. It is blank if that is null. */
export default function WindArrow({ directionDegrees, size = 15 }) {
  return (
    <View
      style={{ width: size, height: size, transform: [{ rotate: `${directionDegrees ?? 0}deg` }] }}
    >
      {directionDegrees !== null && <Icon name="arrow-down" color="textMuted" size={size} />}
    </View>
  );
}
