import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import LogOut from 'lucide-react-native/icons/log-out';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../contexts/RuntimeContext';
import { useWithdraw } from '../../hooks/campaigns/useSignup';
import { useIsOrganizer } from '../../hooks/profile/useProfile';
import { type MenuAction, useActionMenu } from '../../hooks/useChoiceSheet';
import type { Campaign } from '../../services/api/campaigns';
import { IconButton } from '../ui/IconButton';

const ORGANIZER_LINKS = [
  { screen: 'ManageCampaign', icon: Wrench, label: 'manageCampaign.title' },
  { screen: 'Results', icon: ChartColumn, label: 'results.title' },
  { screen: 'ImportBuildings', icon: FileSpreadsheet, label: 'manageCampaign.import' },
  { screen: 'SplitTeams', icon: Users, label: 'manageCampaign.split' },
] as const;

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

  const actions: MenuAction[] = (isOrganizer ? ORGANIZER_LINKS : []).map(link => ({
    label: t(link.label),
    icon: link.icon,
    onPress: () => navigation.navigate(link.screen, { campaignId: campaign.id }),
  }));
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
