import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../contexts/RuntimeContext';
import { useWithdraw } from '../../hooks/campaigns/useSignup';
import { type MenuAction, useActionMenu } from '../../hooks/useChoiceSheet';
import type { Campaign } from '../../services/api/campaigns';
import { IconButton } from '../ui/IconButton';

export function CampaignMenuButton({ campaign }: { campaign: Campaign }): ReactElement | null {
  const { t } = useTranslation();
  const overlays = useOverlays();
  const showMenu = useActionMenu();
  const withdraw = useWithdraw(campaign.id);

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await overlays.askConfirmation({
      title: t('campaigns.withdrawTitle', { name: campaign.name }),
      message: t('campaigns.withdrawMessage'),
      confirmLabel: t('campaigns.withdrawConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      withdraw.mutate();
    }
  }

  const actions: MenuAction[] = [];
  if (campaign.isSignedUp) {
    actions.push({
      label: t('campaigns.withdraw'),
      icon: LogOut,
      isDestructive: true,
      onPress: confirmWithdrawal,
    });
  }
  return actions.length === 0 ? null : (
    <IconButton
      label={t('common.moreOptions')}
      icon={Ellipsis}
      onPress={() => showMenu(campaign.name, actions)}
    />
  );
}
