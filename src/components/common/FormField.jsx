import { useController } from 'react-hook-form';

import { TextField } from './TextField';

/** A TextField bound to the react-hook-form field `name`. */
export function FormField({ control, name, ...textFieldProps }) {
  const {
    field: { onBlur, onChange, value },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      error={error?.message}
      onBlur={onBlur}
      onChangeText={onChange}
      value={value}
      {...textFieldProps}
    />
  );
}
