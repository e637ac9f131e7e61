import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { DeviceServices } from '../../device/DeviceServices';
import type { MovementEvent } from '../../services/api/events';

type SaveResult = 'added' | 'updated' | 'denied';

async function saveEvent(device: DeviceServices, event: MovementEvent): Promise<SaveResult> {
  const { calendar, storage } = device;
  if (!(await calendar.requestPermission())) {
    return 'denied';
  }
  // Outside the account's keys, because the calendar entry outlives a session.
  const storageKey = `calendarEntry/${event.id}`;
  const storedId = await storage.getItem(storageKey);
  const existingId = storedId && (await calendar.hasEntry(storedId)) ? storedId : undefined;
  const { title, startsAt, endsAt, placeName: location } = event;
  const entryId = await calendar.saveEntry({ title, startsAt, endsAt, location }, existingId);
  await storage.setItem(storageKey, entryId);
  return existingId ? 'updated' : 'added';
}

export function useSaveToCalendar(): UseMutationResult<SaveResult, Error, MovementEvent> {
  const { t } = useTranslation();
  const { device, overlays } = useRuntime();

  async function offerSettings(): Promise<void> {
    const isConfirmed = await overlays.askConfirmation({
      title: t('calendar.deniedTitle'),
      message: t('calendar.deniedMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) {
      await device.links.openSettings();
    }
  }

  return useMutation({
    mutationFn: event => saveEvent(device, event),
    // Saves run one at a time, so a second one finds the entry of the first.
    scope: { id: 'calendar' },
    onSuccess(result) {
      if (result === 'denied') {
        offerSettings();
      } else {
        overlays.showToast(t(`calendar.${result}`));
      }
    },
    onError: () => overlays.showToast(t('calendar.failed'), 'danger'),
    meta: { showsOwnError: true },
  });
}
