import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../contexts/RuntimeContext';
import { useWithdraw } from '../../hooks/campaigns/useSignup';
import { useIsOrganizer } from '../../hooks/profile/useProfile';
import { type MenuAction, useActionMenu } from '../../hooks/useChoiceSheet';
import type { Campaign } from '../../services/api/campaigns';
import { IconButton } from '../ui/IconButton';

export function CampaignMenuButton({ campaign }: { campaign: Campaign }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOrganizer = useIsOrganizer();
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
  if (isOrganizer) {
    const params = { campaignId: campaign.id };
    actions.push(
      {
        label: t('manageCampaign.title'),
        icon: Wrench,
        onPress: () => navigation.navigate('ManageCampaign', params),
      },
      {
        label: t('results.title'),
        icon: ChartColumn,
        onPress: () => navigation.navigate('Results', params),
      },
    );
  }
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
