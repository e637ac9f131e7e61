import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { BuildingMenuButton } from '../components/buildings/BuildingMenuButton';
import { BuildingSummary } from '../components/buildings/BuildingSummary';
import { CampaignActionBar } from '../components/campaigns/CampaignActionBar';
import { BuildingHistory } from '../components/doorLogs/BuildingHistory';
import { DoorLogForm } from '../components/doorLogs/DoorLogForm';
import { Header } from '../components/ui/Header';
import { NoticeRow } from '../components/ui/NoticeRow';
import { GoneState, QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { ScrollBody } from '../components/ui/ScrollBody';
import { Skeleton } from '../components/ui/Skeleton';
import { useCampaignBuildings, useTeamBuildings } from '../hooks/buildings/useBuildings';
import { useCampaign } from '../hooks/campaigns/useCampaigns';
import { useTeamAccess } from '../hooks/teams/useTeamAccess';
import type { ScreenProps } from '../navigation/stack';
import type { Building } from '../services/api/buildings';
import type { Campaign } from '../services/api/campaigns';

export function BuildingLogScreen({ navigation, route }: ScreenProps<'BuildingLog'>): ReactElement {
  const { campaignId, teamId, buildingId } = route.params;
  const { t } = useTranslation();
  const campaignQuery = useCampaign(campaignId);
  // The team's list is always cached. The campaign's is for a building that is not, or no longer, on it.
  const teamBuildingsQuery = useTeamBuildings(teamId ?? undefined);
  const isOnTeamList = Boolean(teamBuildingsQuery.data?.some(({ id }) => id === buildingId));
  const campaignBuildingsQuery = useCampaignBuildings(campaignId, !isOnTeamList);
  const query = isOnTeamList ? teamBuildingsQuery : campaignBuildingsQuery;
  const building = query.data?.find(({ id }) => id === buildingId);
  const access = useTeamAccess(campaignQuery.data, building?.teamId ?? null);
  const skeleton = <Skeleton blockHeights={[44, 100, 170]} />;

  function showBuilding({ id, address }: Building): void {
    navigation.setParams({ buildingId: id });
    // The screen stays the same, so a screen reader would not speak its new title.
    AccessibilityInfo.announceForAccessibility(address);
  }

  function renderBuilding(campaign: Campaign): ReactElement {
    const isOpen = campaign.status === 'open';
    if (!building) {
      return <GoneState />;
    }
    if (isOpen && access.canCanvass) {
      return <DoorLogForm key={buildingId} building={building} onNext={showBuilding} />;
    }
    return (
      <>
        <ScrollBody>
          <BuildingSummary building={building} pendingCount={0} />
          <NoticeRow
            tone="neutral"
            icon={Info}
            message={isOpen ? t('buildings.otherTeam') : t('buildings.campaignNotOpen')}
          />
          <BuildingHistory buildingId={buildingId} />
        </ScrollBody>
        {isOpen && <CampaignActionBar campaign={campaign} />}
      </>
    );
  }

  return (
    <Screen
      header={
        <Header title={building?.address ?? t('buildings.title')}>
          {building && access.canCanvass && (
            <BuildingMenuButton building={building} canLead={access.canLead} />
          )}
        </Header>
      }
      offlineDetail={t('doorLogs.offlineDetail')}
    >
      <QueryView query={query} skeleton={skeleton}>
        {() => (
          <QueryView query={campaignQuery} skeleton={skeleton}>
            {renderBuilding}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
