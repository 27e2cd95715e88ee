import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { radius } from '../../config/theme';
import { useIsTextLarge } from '../../context/useFontScale';
import ListRow from '../ListRow';
import KnotPicture from './KnotPicture';

/** A row that shows the finished knot and what it is for, and opens its steps. */
export default function KnotRow({ knot }) {
  const navigation = useNavigation();
  const widthFraction = useIsTextLarge() ? 0.18 : 0.27;
  const width = useWindowDimensions().width * widthFraction;
  return (
    <ListRow
      leading={
        <KnotPicture imageUrl={knot.steps.at(-1).imageUrl} style={[styles.thumbnail, { width }]} />
      }
      title={knot.name}
      subtitle={knot.tags.join(' · ')}
      onPress={() => navigation.navigate('KnotDetail', { knotId: knot.id })}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { maxWidth: 160, borderRadius: radius.field },
});
