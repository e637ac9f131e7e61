import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { type BlockedUser, deleteBlock, listBlockedUsers } from '../../services/api/blocks';
import { commentKeys } from '../../services/query/feedKeys';

const BLOCKS_KEY = ['blocks'];

export function useBlockedUsers(): UseQueryResult<BlockedUser[]> {
  const { http } = useAccount();
  return useQuery({ queryKey: BLOCKS_KEY, queryFn: () => listBlockedUsers(http) });
}

/** Takes the blocked user's id. */
export function useUnblockUser(): UseMutationResult<void, Error, string> {
  const { http, queryClient } = useAccount();
  return useMutation({
    mutationFn: userId => deleteBlock(http, userId),
    async onSuccess() {
      queryClient.invalidateQueries({ queryKey: commentKeys.all });
      await queryClient.invalidateQueries({ queryKey: BLOCKS_KEY });
    },
  });
}
