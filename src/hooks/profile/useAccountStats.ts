import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { type AccountStats, getAccountStats } from '../../services/api/users';

export function useAccountStats(): UseQueryResult<AccountStats> {
  const { http } = useAccount();
  return useQuery({ queryKey: ['accountStats'], queryFn: () => getAccountStats(http) });
}
