import { MutationCache, QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** By default every change is stored. `onFetch` skips live updates, for large lists. */
      persist?: 'never' | 'onFetch';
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
  return new QueryClient({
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
}
