import { MutationCache, QueryClient } from '@tanstack/react-query';
import { buildingKeys } from './campaignKeys';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /**
       * By default every change is stored, and restored at launch. `chunks` is for a list of any
       * length: only fetched data is stored, and the query function restores it.
       */
      persist?: 'never' | 'chunks';
    };
    mutationMeta: {
      /** The caller shows the error itself, so no toast is shown. */
      showsOwnError?: boolean;
    };
  }
}

/**
 * TanStack's online and focus managers are global, so Account does their work per app. With
 * networkMode `always`, an offline mutation fails visibly instead of firing later.
 */
export function createQueryClient(onMutationError: (error: Error) => void): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        gcTime: Infinity,
        retry: false,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        if (!mutation.meta?.showsOwnError) {
          onMutationError(error);
        }
      },
    }),
  });
  // A default, because these queries can get data before a hook gives them options.
  queryClient.setQueryDefaults(buildingKeys.ofCampaigns(), { meta: { persist: 'chunks' } });
  return queryClient;
}
