import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import {
  getPetition,
  listPetitions,
  type Petition,
  signPetition,
} from '../../services/api/petitions';
import { petitionKeys } from '../../services/query/actionKeys';
import { storeChangedRecord } from '../../services/query/recordCache';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';
import { useRecordQuery } from '../useRecordQuery';

export function usePetitions(): PagedQuery<Petition> {
  const { http } = useAccount();
  return usePagedQuery({
    queryKey: petitionKeys.list(),
    fetchPage: cursor => listPetitions(http, cursor),
  });
}

export function usePetition(petitionId: string): UseQueryResult<Petition> {
  const { http } = useAccount();
  return useRecordQuery(petitionKeys, petitionId, () => getPetition(http, petitionId));
}

export function useSignPetition(petitionId: string): UseMutationResult<Petition, Error, void> {
  const { http, queryClient, persister } = useAccount();
  return useMutation({
    mutationFn: () => signPetition(http, petitionId),
    async onSuccess(petition) {
      storeChangedRecord(queryClient, petitionKeys, petition);
      await persister.flushChanges();
    },
    // The petition may have closed, or the signature may be stored although its response was lost.
    onError() {
      queryClient.invalidateQueries({ queryKey: petitionKeys.detail(petitionId) });
    },
  });
}
