import { useController } from 'react-hook-form';

/** Binds `Control`, a field with `value`, `onChange` and `error` props, to the form value `name`. */
export default function BoundField({ name, Control, ...props }) {
  const { field, fieldState } = useController({ name });
  const { value, onChange } = field;
  return <Control value={value} onChange={onChange} error={fieldState.error?.message} {...props} />;
}
