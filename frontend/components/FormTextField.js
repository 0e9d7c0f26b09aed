import { useController } from 'react-hook-form';

import TextField from './TextField';

/** A `TextField` bound to a react-hook-form field. */
export default function FormTextField({ control, name, rules, ...textFieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
