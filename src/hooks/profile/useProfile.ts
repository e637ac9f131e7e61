import {
  type DefinedUseQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { getProfile, type ProfileUpdate, updateProfile, type User } from '../../services/api/users';

const PROFILE_KEY = ['profile'];

/** Always has a value, because the session stores the profile that it was opened with. */
export function useProfileQuery(): DefinedUseQueryResult<User> {
  const { http, initialProfile } = useAccount();
  return useQuery({
    queryKey: PROFILE_KEY,
    queryFn: () => getProfile(http),
    initialData: initialProfile,
    initialDataUpdatedAt: 0,
    staleTime: 60_000,
  });
}

export function useProfile(): User {
  return useProfileQuery().data;
}

export function useIsOrganizer(): boolean {
  return useProfile().role === 'organizer';
}

export function useUpdateProfile(): UseMutationResult<User, Error, ProfileUpdate> {
  const account = useAccount();
  const { http, queryClient, persister, runtime } = account;
  return useMutation({
    // Each response replaces the whole profile, so updates run one at a time.
    scope: { id: 'profile' },
    mutationFn: body => updateProfile(http, body),
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: PROFILE_KEY });
      queryClient.setQueryData(PROFILE_KEY, user);
      // The response can arrive after a sign-out.
      if (account.isSignedIn()) {
        await Promise.allSettled([runtime.storeProfile(user), persister.flushChanges()]);
      }
    },
  });
}
