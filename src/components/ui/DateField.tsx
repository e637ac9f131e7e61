import dayjs from 'dayjs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { useDevice } from '../../contexts/RuntimeContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { DatePickerProps } from '../../device/componentProps';
import { useDateFormat } from '../../hooks/useDateFormat';
import { FieldButton } from './FieldButton';
import { Column } from './Layout';

interface Props extends Pick<DatePickerProps, 'label' | 'mode' | 'value' | 'onChange'> {
  error?: string;
}

export function DateField({ error, ...pickerProps }: Props): ReactElement {
  const { label, mode, value } = pickerProps;
  const { DatePicker } = useDevice();
  const { scheme } = useTheme();
  const dateFormat = useDateFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Column gap="sm">
      <FieldButton
        label={label}
        valueText={
          mode === 'date'
            ? dayjs(value).format('ddd, MMM D, YYYY')
            : dateFormat.formatDateTime(value)
        }
        icon={CalendarDays}
        isExpanded={isOpen}
        error={error}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <DatePicker {...pickerProps} scheme={scheme} onClose={() => setIsOpen(false)} />}
    </Column>
  );
}
