import { StyleSheet } from 'react-native';

import { spacing } from '../../config/theme';
import Icon from '../Icon';
import IconButton from '../IconButton';
import TextField from './TextField';

/** A search box with a clear button. `label` is what a screen reader says. */
export default function SearchField({ label = 'Search', value, onChangeText, ...props }) {
  return (
    <TextField
      accessibilityLabel={label}
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search-outline" color="textMuted" size={20} />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="textMuted"
            size={20}
            onPress={() => onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});
