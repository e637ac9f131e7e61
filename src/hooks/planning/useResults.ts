import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { getResults, type Results } from '../../services/api/planning';
import { planningKeys } from '../../services/query/planningKeys';
import { useLiveCampaign } from '../campaigns/useLiveCampaign';

const MIN_REFETCH_INTERVAL_MS = 1500;

/** Refetches after live totals, which on a busy day arrive many times a second. */
export function useResults(campaignId: string, teamId?: string): UseQueryResult<Results> {
  const { http, live } = useAccount();
  const query = useQuery({
    queryKey: planningKeys.results(campaignId, teamId),
    queryFn: () => getResults(http, campaignId, teamId),
  });
  const { refetch } = query;
  useLiveCampaign(campaignId);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = live.addFrameListener(frame => {
      if (frame.type === 'total' && frame.campaignId === campaignId) {
        timer ??= setTimeout(() => {
          timer = undefined;
          refetch({ cancelRefetch: false });
        }, MIN_REFETCH_INTERVAL_MS);
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [live, campaignId, refetch]);

  return query;
}
