import {
  type InfiniteData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import {
  getPetition,
  listPetitions,
  type Petition,
  signPetition,
} from '../../services/api/petitions';
import type { Page } from '../../services/api/types';
import { petitionKeys } from '../../services/query/actionKeys';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

type PetitionPages = InfiniteData<Page<Petition>>;

function replacePetition(list: PetitionPages, petition: Petition): PetitionPages {
  const pages = list.pages.map(page => ({
    ...page,
    items: page.items.map(item => (item.id === petition.id ? petition : item)),
  }));
  return { ...list, pages };
}

export function usePetitions(): PagedQuery<Petition> {
  const { http } = useAccount();
  return usePagedQuery({
    queryKey: petitionKeys.list,
    fetchPage: cursor => listPetitions(http, cursor),
  });
}

export function usePetition(petitionId: string): UseQueryResult<Petition> {
  const { http, queryClient } = useAccount();
  const listState = queryClient.getQueryState<PetitionPages>(petitionKeys.list);
  return useQuery({
    queryKey: petitionKeys.detail(petitionId),
    queryFn: () => getPetition(http, petitionId),
    initialData: () =>
      listState?.data?.pages.flatMap(page => page.items).find(item => item.id === petitionId),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
  });
}

export function useSignPetition(petitionId: string): UseMutationResult<Petition, Error, void> {
  const { http, queryClient, persister } = useAccount();
  const queryKey = petitionKeys.detail(petitionId);
  return useMutation({
    mutationFn: () => signPetition(http, petitionId),
    async onSuccess(petition) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, petition);
      queryClient.setQueryData<PetitionPages>(
        petitionKeys.list,
        list => list && replacePetition(list, petition),
      );
      await persister.flushChanges();
    },
    // The petition may have closed, or the signature may be stored although its response was lost.
    onError() {
      queryClient.invalidateQueries({ queryKey });
    },
  });
}
