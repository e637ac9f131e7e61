import type { ReactNode } from 'react';
import { useTeamBuildings } from '../../hooks/buildings/useBuildings';
import { useCampaign, useCampaigns } from '../../hooks/campaigns/useCampaigns';
import { useLiveCampaign } from '../../hooks/campaigns/useLiveCampaign';
import { useStreets } from '../../hooks/campaigns/useStreets';
import { useMaterialDownloads } from '../../hooks/materials/useMaterials';
import { useTeam, useTeamMembers } from '../../hooks/teams/useTeams';

function TeamQueries({ campaignId, teamId }: { campaignId: string; teamId: string }): null {
  useLiveCampaign(campaignId);
  useCampaign(campaignId);
  useStreets(campaignId);
  useMaterialDownloads(campaignId);
  useTeam(teamId);
  useTeamMembers(teamId);
  useTeamBuildings(teamId);
  return null;
}

/** Keeps what a shift needs cached, for each team of the user, whichever screen is open. */
export function OfflineTeamData(): ReactNode {
  return useCampaigns('open').data?.map(
    ({ id, myTeam }) => myTeam && <TeamQueries key={id} campaignId={id} teamId={myTeam.id} />,
  );
}
