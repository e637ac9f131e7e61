import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../ui/TextField';
import type { FormFieldProps } from './formFieldProps';

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FormFieldProps<Values, Output, string> & TextFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
