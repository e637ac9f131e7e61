import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { type Campaign, getCampaign, listCampaigns } from '../../services/api/campaigns';
import { campaignKeys } from '../../services/query/campaignKeys';

export function useCampaigns(status?: Campaign['status']): UseQueryResult<Campaign[]> {
  const { http, progress } = useAccount();
  return useQuery({
    queryKey: campaignKeys.list(status),
    async queryFn() {
      const applyNewerTotal = progress.trackCampaignTotals();
      return (await listCampaigns(http, status)).map(applyNewerTotal);
    },
  });
}

export function useCampaign(campaignId: string): UseQueryResult<Campaign> {
  const { http, progress, queryClient } = useAccount();
  const listState = queryClient.getQueryState<Campaign[]>(campaignKeys.list('open'));
  return useQuery({
    queryKey: campaignKeys.detail(campaignId),
    async queryFn() {
      const applyNewerTotal = progress.trackCampaignTotals();
      return applyNewerTotal(await getCampaign(http, campaignId));
    },
    initialData: () => listState?.data?.find(campaign => campaign.id === campaignId),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
  });
}
