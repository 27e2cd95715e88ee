import FormTextField from '../../../../components/fields/FormTextField';
import FieldPair from './FieldPair';

/** A trip's engine hours and distance. `onEdit` is called after either changes. */
export default function DivisorFields({ onEdit }) {
  const sharedProps = { inputMode: 'decimal', onEdit };
  return (
    <FieldPair>
      <FormTextField name="hoursText" label="Engine hours" unit="h" {...sharedProps} />
      <FormTextField name="distanceText" label="Distance" unit="nm" {...sharedProps} />
    </FieldPair>
  );
}
