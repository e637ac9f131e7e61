import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import type { DatePickerProps } from '../../src/device/componentProps';

export function BrowserDatePicker({
  label,
  mode,
  value,
  scheme,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <input
      aria-label={`${label} picker`}
      className="date-picker"
      type={mode === 'date' ? 'date' : 'datetime-local'}
      defaultValue={dayjs(value).format(mode === 'date' ? 'YYYY-MM-DD' : 'YYYY-MM-DDTHH:mm')}
      onChange={event => event.target.value && onChange(dayjs(event.target.value).toDate())}
      style={{ colorScheme: scheme }}
    />
  );
}
