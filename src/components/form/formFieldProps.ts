import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** Binds a field to a form value of type `Value`. */
export interface FormFieldProps<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
  label: string;
}
