import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import type { MovementEvent } from '../../services/api/events';
import type { Account } from '../../services/runtime/Account';
import { getAccountKey, getCalendarEntryKey } from '../../services/runtime/storageKeys';

type SaveResult = 'added' | 'updated' | 'denied';

/**
 * The calendar belongs to the phone, so all accounts share one entry per event. Only an account
 * that saved the event before is told that it was updated.
 */
async function saveEvent({ runtime, userId }: Account, event: MovementEvent): Promise<SaveResult> {
  const { calendar, storage } = runtime.device;
  if (!(await calendar.requestPermission())) {
    return 'denied';
  }
  const phoneKey = getCalendarEntryKey(event.id);
  const accountKey = getAccountKey(userId, phoneKey);
  const { [phoneKey]: storedId, [accountKey]: ownId } = await storage.getMany([
    phoneKey,
    accountKey,
  ]);
  const existingId = storedId && (await calendar.hasEntry(storedId)) ? storedId : undefined;
  const { title, startsAt, endsAt, placeName: location } = event;
  const entryId = await calendar.saveEntry({ title, startsAt, endsAt, location }, existingId);
  await storage.setMany({ [phoneKey]: entryId, [accountKey]: entryId });
  return existingId && ownId ? 'updated' : 'added';
}

export function useSaveToCalendar(): UseMutationResult<SaveResult, Error, MovementEvent> {
  const { t } = useTranslation();
  const account = useAccount();
  const { device, overlays } = account.runtime;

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
    mutationFn: event => saveEvent(account, event),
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
