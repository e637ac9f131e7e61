import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Info from 'lucide-react-native/icons/info';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeamBuildings } from '../../hooks/buildings/useBuildings';
import { useCampaign } from '../../hooks/campaigns/useCampaigns';
import { useIsWalkFinished, useNextBuilding } from '../../hooks/teams/useNextBuilding';
import { useTeamAccess } from '../../hooks/teams/useTeamAccess';
import type { Team } from '../../services/api/teams';
import { CampaignActionBar } from '../campaigns/CampaignActionBar';
import { Button } from '../ui/Button';
import { NoticeRow } from '../ui/NoticeRow';
import { StickyBar } from '../ui/Screen';

export function NextBuildingBar({ team }: { team: Team }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: teamId, campaignId } = team;
  const campaign = useCampaign(campaignId).data;
  const buildingCount = useTeamBuildings(teamId).data?.length;
  const nextBuilding = useNextBuilding(teamId);
  const isWalkFinished = useIsWalkFinished(teamId);

  const { canCanvass } = useTeamAccess(campaign, teamId);
  // An organizer can move or remove a volunteer who has this team open.
  if (campaign && !canCanvass) {
    return <CampaignActionBar campaign={campaign} />;
  }
  if (!campaign || !buildingCount) {
    return null;
  }
  if (campaign.status !== 'open') {
    return (
      <StickyBar>
        <NoticeRow tone="neutral" icon={Info} message={t('buildings.campaignNotOpen')} />
      </StickyBar>
    );
  }
  return (
    <StickyBar>
      {nextBuilding ? (
        <Button
          label={t('teams.next', { address: nextBuilding.address })}
          trailingIcon={ArrowRight}
          onPress={() =>
            navigation.navigate('BuildingLog', { campaignId, teamId, buildingId: nextBuilding.id })
          }
        />
      ) : (
        <NoticeRow
          tone="success"
          icon={PartyPopper}
          message={isWalkFinished ? t('teams.allDone') : t('walk.covered')}
        />
      )}
    </StickyBar>
  );
}
