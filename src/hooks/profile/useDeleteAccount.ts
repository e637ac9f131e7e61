import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const account = useAccount();
  return useMutation({ mutationFn: () => account.runtime.deleteAccount(account) });
}
