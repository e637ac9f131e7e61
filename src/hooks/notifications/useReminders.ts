import { useEffect, useRef } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import type { Reminder, ReminderKind } from '../../services/notifications/LocalNotifier';
import { useNotificationPermission } from './useNotificationPermission';

interface ReminderOptions {
  kind: ReminderKind;
  /** Undefined while the plans are unknown, which leaves the scheduled reminders as they are. */
  reminders: Reminder[] | undefined;
  isEnabled: boolean;
  /** False while `reminders` derive from the stored cache. */
  isFetched: boolean;
}

/** Keeps the scheduled reminders equal to `reminders`, and asks for permission when one is added. */
export function useReminders({ kind, reminders, isEnabled, isFetched }: ReminderOptions): void {
  const { notifier } = useAccount();
  const { isGranted, requestPermission } = useNotificationPermission();

  useEffect(() => {
    if (!isEnabled || isGranted === false) {
      notifier.replaceReminders(kind, []);
    } else if (isGranted && reminders) {
      notifier.replaceReminders(kind, reminders);
    }
  }, [notifier, kind, reminders, isEnabled, isGranted]);

  // The first fetch sets the baseline, so the prompt follows an RSVP or a join and never a launch.
  const reminderCount = isFetched ? reminders?.length : undefined;
  const previousCount = useRef(Infinity);
  useEffect(() => {
    if (reminderCount === undefined) {
      return;
    }
    if (reminderCount > previousCount.current && isEnabled && !isGranted) {
      requestPermission();
    }
    previousCount.current = reminderCount;
  }, [reminderCount, isEnabled, isGranted, requestPermission]);
}
