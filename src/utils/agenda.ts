import dayjs from 'dayjs';
import type { MovementEvent } from '../services/api/events';

export type EventPhase = 'upcoming' | 'running' | 'ended' | 'cancelled';

export interface AgendaItem {
  event: MovementEvent;
  /** The phone's date, YYYY-MM-DD, under which the event is listed. */
  day: string;
  isFirstOfDay: boolean;
}

export function getEventPhase(event: MovementEvent, now: number): EventPhase {
  if (event.cancelled) {
    return 'cancelled';
  }
  if (Date.parse(event.endsAt) <= now) {
    return 'ended';
  }
  return Date.parse(event.startsAt) <= now ? 'running' : 'upcoming';
}

export function isClosedPhase(phase: EventPhase): phase is 'ended' | 'cancelled' {
  return phase === 'ended' || phase === 'cancelled';
}

/** Groups events, sorted by start, by day from today. One that started earlier is under today. */
export function buildAgenda(events: MovementEvent[], now: number): AgendaItem[] {
  const startOfToday = dayjs(now).startOf('day').valueOf();
  return events
    .filter(event => Date.parse(event.endsAt) > startOfToday)
    .map(event => ({
      event,
      day: dayjs(Math.max(Date.parse(event.startsAt), startOfToday)).format('YYYY-MM-DD'),
    }))
    .map((item, index, items) => ({ ...item, isFirstOfDay: item.day !== items[index - 1]?.day }));
}
