import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../contexts/RuntimeContext';
import { useDeleteAccount } from '../../hooks/profile/useDeleteAccount';
import { useSignOut } from '../../hooks/profile/useSignOut';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { CommandRow } from './CommandRow';

export function AccountActions(): ReactElement {
  const { t } = useTranslation();
  const overlays = useOverlays();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await overlays.askConfirmation({
      title: t('profile.deleteTitle'),
      message: t('profile.deleteMessage'),
      confirmLabel: t('profile.confirmDelete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteAccount.mutate();
    }
  }

  return (
    <RowGroup>
      <ListRow icon={LogOut} title={t('profile.signOut')} hasChevron={false} onPress={signOut} />
      <CommandRow
        icon={Trash}
        title={t('profile.deleteAccount')}
        isDestructive
        isPending={deleteAccount.isPending}
        onPress={confirmDeletion}
      />
    </RowGroup>
  );
}
