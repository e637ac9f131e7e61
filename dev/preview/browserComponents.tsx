import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import type { DatePickerProps, PdfViewProps } from '../../src/device/componentProps';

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

/** The browser's viewer reports no page count, so the page objects in the file are counted. */
export function BrowserPdfView({ uri, onPageChange }: PdfViewProps): ReactElement {
  async function reportPageCount(): Promise<void> {
    const content = await (await fetch(uri)).text();
    onPageChange(1, content.match(/\/Type\s*\/Page\b/g)?.length ?? 1);
  }
  return (
    <iframe
      title="PDF"
      className="fill"
      src={`${uri}#toolbar=0&view=FitH`}
      onLoad={reportPageCount}
    />
  );
}
