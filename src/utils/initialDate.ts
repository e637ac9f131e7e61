import dayjs from 'dayjs';

/** A form's first value for an instant: the record's, or `defaultHour` tomorrow in a new one. */
export function getInitialDate(instant: string | null | undefined, defaultHour: number): Date {
  return dayjs(instant ?? dayjs().add(1, 'day').hour(defaultHour).startOf('hour')).toDate();
}
