import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import type { HttpClient } from '../../services/api/client';
import { invalidateCampaign } from '../../services/query/campaignKeys';

/** A mutation that stays pending until the campaign's queries are refetched, even after a refusal. */
export function useCampaignMutation<Result, Variables = void>(
  campaignId: string,
  sendRequest: (http: HttpClient, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const { http, queryClient } = useAccount();
  return useMutation({
    mutationFn: variables => sendRequest(http, variables),
    onSettled: () => invalidateCampaign(queryClient, campaignId),
  });
}
