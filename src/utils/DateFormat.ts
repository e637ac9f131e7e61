import dayjs, { type ConfigType } from 'dayjs';
import { t } from '../i18n';

/** Counts calendar days from today, in the phone's zone. dayjs parses a date-only value as local. */
export function countDaysFromToday(date: ConfigType): number {
  return Math.round(dayjs(date).startOf('day').diff(dayjs().startOf('day'), 'day', true));
}

/** Formats instants and dates in the phone's zone. */
export class DateFormat {
  constructor(readonly uses24HourClock: boolean) {}

  /** "6:30 PM", with a no-break space. */
  formatTime(date: ConfigType): string {
    return dayjs(date).format(this.uses24HourClock ? 'HH:mm' : 'h:mm\u00A0A');
  }

  /** "Jan 16", with the year when it is more than half a year away. */
  formatDay(date: ConfigType): string {
    return dayjs(date).format(Math.abs(countDaysFromToday(date)) > 183 ? 'MMM D, YYYY' : 'MMM D');
  }

  /** "Today", "Tomorrow", "Yesterday" or "Saturday" */
  formatWeekday(date: ConfigType): string {
    const names = [t('time.yesterday'), t('time.today'), t('time.tomorrow')];
    return names[countDaysFromToday(date) + 1] ?? dayjs(date).format('dddd');
  }

  /** "Sat, Jan 16" */
  formatShortDate(date: ConfigType): string {
    return `${dayjs(date).format('ddd')}, ${this.formatDay(date)}`;
  }

  /** "Saturday, January 16", with the year when it is not the current one. */
  formatLongDate(date: ConfigType): string {
    return dayjs(date).format(dayjs().isSame(date, 'year') ? 'dddd, MMMM D' : 'dddd, MMMM D, YYYY');
  }

  /** "1:00 PM" when `end` is on the day of `start`, otherwise "Sun, Jan 17, 1:00 AM". */
  formatEnd(start: ConfigType, end: ConfigType): string {
    const endDay = dayjs(start).isSame(end, 'day') ? '' : `${this.formatShortDate(end)}, `;
    return endDay + this.formatTime(end);
  }

  /** "Sat, Jan 16 · 10:00 AM" */
  formatDateTime(date: ConfigType): string {
    return `${this.formatShortDate(date)} · ${this.formatTime(date)}`;
  }

  /** "Saturday, 10:00 AM" from yesterday to six days ahead, otherwise "Jan 30, 10:00 AM". */
  formatNearDateTime(date: ConfigType): string {
    const dayCount = countDaysFromToday(date);
    const day = dayCount >= -1 && dayCount <= 6 ? this.formatWeekday(date) : this.formatDay(date);
    return `${day}, ${this.formatTime(date)}`;
  }

  /** "Just now", "12 min", "2 h", "3 d", then the day. */
  formatAge(date: ConfigType): string {
    const minutes = dayjs().diff(date, 'minute');
    const hours = Math.floor(minutes / 60);
    const days = Math.floor(hours / 24);
    if (days >= 7) {
      return this.formatDay(date);
    }
    if (days >= 1) {
      return t('time.daysShort', { count: days });
    }
    if (hours >= 1) {
      return t('time.hoursShort', { count: hours });
    }
    return minutes >= 1 ? t('time.minutesShort', { count: minutes }) : t('time.justNow');
  }
}
