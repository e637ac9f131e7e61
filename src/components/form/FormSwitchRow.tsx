import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { SwitchRow } from '../ui/SwitchRow';
import type { FormFieldProps } from './formFieldProps';

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FormFieldProps<Values, Output, boolean> & { hint: string }): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />;
}
