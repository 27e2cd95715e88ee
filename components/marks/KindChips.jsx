import { MARK_KINDS } from '../../config/markKinds';
import Chip from '../Chip';
import ChipRow from '../ChipRow';

/** Chips that narrow a list to one of `kinds`. A null `value` is all of them. */
export default function KindChips({ kinds, value, onChange }) {
  return (
    <ChipRow>
      <Chip label="All" isSelected={value === null} onPress={() => onChange(null)} />
      {Object.entries(MARK_KINDS)
        .filter(([kind]) => kinds.includes(kind))
        .map(([kind, { pluralLabel }]) => (
          <Chip
            key={kind}
            label={pluralLabel}
            isSelected={kind === value}
            onPress={() => onChange(kind === value ? null : kind)}
          />
        ))}
    </ChipRow>
  );
}
