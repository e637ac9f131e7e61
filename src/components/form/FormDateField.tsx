import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { DatePickerProps } from '../../device/componentProps';
import { DateField } from '../ui/DateField';
import type { FormFieldProps } from './formFieldProps';

interface Props {
  mode?: DatePickerProps['mode'];
  /** Receives how far the user moved the date. */
  onShift?: (shiftMs: number) => void;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  mode = 'datetime',
  onShift,
}: FormFieldProps<Values, Output, Date> & Props): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      label={label}
      mode={mode}
      value={field.value}
      onChange={date => {
        onShift?.(date.getTime() - field.value.getTime());
        field.onChange(date);
      }}
      error={fieldState.error?.message}
    />
  );
}
