import { useController } from 'react-hook-form';

import TextField from './TextField';

/** A `TextField` bound to the value `name` of the surrounding `FormScreen`. */
export default function FormTextField({ name, ...props }) {
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
