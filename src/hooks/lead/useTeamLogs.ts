import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import {
  listCampaignRejectedLogs,
  listTeamRejectedLogs,
  listTeamSyncedLogs,
} from '../../services/api/corrections';
import type { DoorLog } from '../../services/api/doorLogs';
import { doorLogKeys } from '../../services/query/campaignKeys';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

export function useTeamSyncedLogs(teamId: string): PagedQuery<DoorLog> {
  const { http } = useAccount();
  return usePagedQuery({
    queryKey: doorLogKeys.ofTeam(teamId, 'synced'),
    fetchPage: cursor => listTeamSyncedLogs(http, teamId, cursor),
  });
}

export function useTeamRejectedLogs(teamId: string): UseQueryResult<DoorLog[]> {
  const { http } = useAccount();
  return useQuery({
    queryKey: doorLogKeys.ofTeam(teamId, 'rejected'),
    queryFn: () => listTeamRejectedLogs(http, teamId),
  });
}

export function useCampaignRejectedLogs(campaignId: string): UseQueryResult<DoorLog[]> {
  const { http } = useAccount();
  return useQuery({
    queryKey: doorLogKeys.rejectedInCampaign(campaignId),
    queryFn: () => listCampaignRejectedLogs(http, campaignId),
  });
}
