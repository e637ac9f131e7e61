import { useMemo } from 'react';
import { useDevice } from '../contexts/RuntimeContext';
import { DateFormat } from '../utils/DateFormat';

export function useDateFormat(): DateFormat {
  const { locale } = useDevice();
  return useMemo(() => new DateFormat(locale.uses24HourClock()), [locale]);
}
