import {
  keepPreviousData,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import {
  openCampaign,
  splitCampaign,
  type SplitRequest,
  type SplitResult,
} from '../../services/api/planning';
import { planningKeys } from '../../services/query/planningKeys';
import { useCampaignMutation } from '../campaigns/useCampaignMutation';
import type { JobProgress } from './useJobProgress';

const PREVIEW_DELAY_MS = 400;

/** The territories depend on `teamCount` alone. The previous ones stay until the next arrive. */
export function useSplitPreview(
  campaignId: string,
  body: SplitRequest,
  progress: JobProgress,
): UseQueryResult<SplitResult> {
  const { http } = useAccount();
  return useQuery({
    queryKey: planningKeys.splitPreview(campaignId, body.teamCount),
    async queryFn({ signal }) {
      const jobId = progress.startJob();
      // Another tap on the stepper aborts this query before it costs the server a computation.
      await new Promise<void>(resolve => setTimeout(resolve, PREVIEW_DELAY_MS));
      return splitCampaign(http, campaignId, { ...body, dryRun: true }, jobId, signal);
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: 'never' },
  });
}

export function useSplit(
  campaignId: string,
  progress: JobProgress,
): UseMutationResult<SplitResult, Error, SplitRequest> {
  return useCampaignMutation(campaignId, (http, body: SplitRequest) =>
    splitCampaign(http, campaignId, body, progress.startJob()),
  );
}

export function useOpenCampaign(campaignId: string): UseMutationResult<void, Error, void> {
  return useCampaignMutation(campaignId, http => openCampaign(http, campaignId));
}
