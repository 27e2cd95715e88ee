import Chip from '../../../../components/Chip';
import ChipRow from '../../../../components/ChipRow';
import Field from '../../../../components/fields/Field';

/**
 * Picks one option from labelled chips.
 * @param {Record<string, { label: string, icon?: string }>} options By value.
 */
export default function ChipField({ label, options, value, onChange }) {
  return (
    <Field label={label}>
      <ChipRow isWrapped>
        {Object.entries(options).map(([optionValue, option]) => (
          <Chip
            key={optionValue}
            {...option}
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
