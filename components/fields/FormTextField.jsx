import { useController } from 'react-hook-form';

import TextField from './TextField';

/**
 * A `TextField` bound to the value `name` of the surrounding `FormScreen`.
 * @param {() => void} [onEdit] Called after the user changes the text.
 */
export default function FormTextField({ name, onEdit, ...props }) {
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        onEdit?.();
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
