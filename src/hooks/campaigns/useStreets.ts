import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { listStreets, type Street } from '../../services/api/streets';
import { campaignKeys } from '../../services/query/campaignKeys';

export function useStreets(campaignId: string): UseQueryResult<Street[]> {
  const { http, progress } = useAccount();
  return useQuery({
    queryKey: campaignKeys.streets(campaignId),
    queryFn: async () => (await listStreets(http, campaignId)).map(progress.applyLatest),
  });
}
