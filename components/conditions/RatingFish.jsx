import { StyleSheet, View } from 'react-native';

import { MAX_RATING } from '../../domain/almanac';
import Icon from '../Icon';

/** A fishing rating as a row of five fish, for a `SummaryCard`. */
export default function RatingFish({ value, size = 16 }) {
  return (
    <View accessible role="img" aria-label={`Rated ${value} of ${MAX_RATING}`} style={styles.row}>
      {Array.from({ length: MAX_RATING }, (_, index) => (
        <Icon
          key={index}
          name={index < value ? 'fish' : 'fish-outline'}
          color={index < value ? 'aqua' : 'onSummaryMuted'}
          size={size}
          style={index >= value && styles.unearned}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1 },
  unearned: { opacity: 0.45 },
});
