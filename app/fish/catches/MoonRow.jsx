import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import ExpandableRow from '../../../components/fields/ExpandableRow';
import { formatMoon } from '../../../domain/catchText';
import { MOON_PHASE_LABELS } from '../../../domain/moon';

/** The catch form's moon: worked out from the time, until the user picks a phase. */
export default function MoonRow({ moon, isManual, editValue }) {
  function selectPhase(phase) {
    editValue('moonPhase', phase);
    editValue('moonIsManual', true);
  }

  return (
    <ExpandableRow icon="moon-outline" label="Moon" value={formatMoon(moon)}>
      <ChipRow isWrapped>
        <Chip
          label="Automatic"
          isSelected={!isManual}
          onPress={() => editValue('moonIsManual', false)}
        />
        {Object.entries(MOON_PHASE_LABELS).map(([phase, label]) => (
          <Chip
            key={phase}
            label={label}
            isSelected={isManual && phase === moon.moonPhase}
            onPress={() => selectPhase(phase)}
          />
        ))}
      </ChipRow>
    </ExpandableRow>
  );
}
