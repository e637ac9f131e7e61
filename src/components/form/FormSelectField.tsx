import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { SelectField, type SelectFieldProps } from '../ui/SelectField';
import type { FormFieldProps } from './formFieldProps';

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...selectProps
}: FormFieldProps<Values, Output, string | null> &
  Pick<SelectFieldProps, 'choices'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...selectProps}
    />
  );
}
