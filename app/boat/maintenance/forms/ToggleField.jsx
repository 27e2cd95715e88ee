import SegmentedControl from '../../../../components/SegmentedControl';

/** Picks a boolean from two named segments. */
export default function ToggleField({ label, falseLabel, trueLabel, value, onChange }) {
  return (
    <SegmentedControl
      role="radio"
      label={label}
      options={{ false: falseLabel, true: trueLabel }}
      value={String(value)}
      onChange={(segment) => onChange(segment === 'true')}
    />
  );
}
