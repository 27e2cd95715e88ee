import { useWatch } from 'react-hook-form';

import Field from '../../../components/fields/Field';
import SegmentedControl from '../../../components/SegmentedControl';
import { METHOD_LABELS } from '../../../domain/catchText';

const OUTCOME_LABELS = { kept: 'Kept', released: 'Released' };

/** Whether the fish was kept, and the catch form's method. */
export default function MethodFields({ form: { initialValues, getValues, editValue } }) {
  const [methodType, released] = useWatch({ name: ['methodType', 'released'] });

  function selectMethod(nextType) {
    editValue('methodType', nextType);
    if (!initialValues.isNew) return;
    // The colour and type carried over from the last catch belong to that catch's method.
    for (const name of ['methodColour', 'methodDetail']) {
      const isUntouched = [initialValues[name], ''].includes(getValues(name));
      if (isUntouched)
        editValue(name, nextType === initialValues.methodType ? initialValues[name] : '');
    }
  }

  return (
    <>
      <SegmentedControl
        role="radio"
        label="Kept or released"
        options={OUTCOME_LABELS}
        value={released ? 'released' : 'kept'}
        onChange={(outcome) => editValue('released', outcome === 'released')}
      />
      <Field label="Method">
        <SegmentedControl
          role="radio"
          label="Method"
          options={METHOD_LABELS}
          value={methodType}
          onChange={selectMethod}
        />
      </Field>
    </>
  );
}
