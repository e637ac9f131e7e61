import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getLegalTexts, type LegalTexts } from '../../services/api/legal';

/** Needs no session. */
export function useLegalTexts(): UseQueryResult<LegalTexts> {
  const { publicHttp } = useRuntime();
  return useQuery({ queryKey: ['legalTexts'], queryFn: () => getLegalTexts(publicHttp) });
}
