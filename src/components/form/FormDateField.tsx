import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { DatePickerProps } from '../../device/componentProps';
import { DateField } from '../ui/DateField';
import type { FormFieldProps } from './formFieldProps';

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  mode = 'datetime',
}: FormFieldProps<Values, Output, Date> & { mode?: DatePickerProps['mode'] }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      label={label}
      mode={mode}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
