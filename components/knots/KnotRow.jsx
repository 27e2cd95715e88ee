import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { radius } from '../../config/theme';
import ListRow from '../ListRow';
import KnotPicture from './KnotPicture';

/** A row that shows the finished knot and what it is for, and opens its steps. */
export default function KnotRow({ knot }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<KnotPicture imageUrl={knot.steps.at(-1).imageUrl} style={styles.thumbnail} />}
      title={knot.name}
      subtitle={knot.tags.join(' · ')}
      onPress={() => navigation.navigate('KnotDetail', { knotId: knot.id })}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: '32%', maxWidth: 160, borderRadius: radius.field },
});
