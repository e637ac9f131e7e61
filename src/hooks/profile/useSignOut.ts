import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { getPendingLogs } from '../../services/outbox/entries';

/** Returns a function that signs out, after asking if any door log is unsent. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const account = useAccount();
  return async () => {
    const unsentCount = getPendingLogs(account.outbox.store.getState().entries).length;
    const isConfirmed =
      unsentCount === 0 ||
      (await account.runtime.overlays.askConfirmation({
        title: t('profile.unsentTitle', { count: unsentCount }),
        message: t('profile.unsentMessage'),
        confirmLabel: t('profile.signOutAnyway'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await account.runtime.signOut(account);
    }
  };
}
