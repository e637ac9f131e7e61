import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoingEvents } from '../events/useEvents';
import { useProfile } from '../profile/useProfile';
import { useDateFormat } from '../useDateFormat';
import { useReminders } from './useReminders';

export function useEventReminders(): void {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const { pushEnabled, notifyEvents } = useProfile();
  const { data: events, isFetchedAfterMount } = useGoingEvents();
  const reminders = useMemo(
    () =>
      events
        ?.filter(event => event.isGoing && !event.cancelled)
        .map(({ id, title, startsAt, placeName: place }) => ({
          subjectId: id,
          title,
          body: t('notifications.eventReminder', { time: dateFormat.formatTime(startsAt), place }),
          startsAt,
        })),
    [events, t, dateFormat],
  );
  useReminders({
    kind: 'event',
    reminders,
    isEnabled: pushEnabled && notifyEvents,
    isFetched: isFetchedAfterMount,
  });
}
