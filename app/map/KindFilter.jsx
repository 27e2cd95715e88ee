import { StyleSheet, View } from 'react-native';

import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import MarkIcon from '../../components/marks/MarkIcon';
import { MARK_KINDS } from '../../config/markKinds';
import { spacing } from '../../config/theme';

/** Chips that limit the map to some kinds of mark. With none selected it shows every kind. */
export default function KindFilter({ selectedKinds, onChange }) {
  function toggleKind(kind) {
    const otherKinds = selectedKinds.filter((selectedKind) => selectedKind !== kind);
    onChange(selectedKinds.includes(kind) ? otherKinds : [...otherKinds, kind]);
  }

  return (
    <View style={styles.filter}>
      <ChipRow>
        <Chip
          label="All"
          isFloating
          isSelected={selectedKinds.length === 0}
          onPress={() => onChange([])}
        />
        {Object.entries(MARK_KINDS).map(([kind, { pluralLabel }]) => (
          <Chip
            key={kind}
            label={pluralLabel}
            leading={<MarkIcon kind={kind} size={22} />}
            isFloating
            isSelected={selectedKinds.includes(kind)}
            onPress={() => toggleKind(kind)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
