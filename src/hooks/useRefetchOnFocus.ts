import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Refetches when the user returns to a screen that stayed mounted. */
export function useRefetchOnFocus(query: {
  isStale: boolean;
  refetch: (options: { cancelRefetch: boolean }) => unknown;
}): void {
  const navigation = useNavigation();
  const { isStale, refetch } = query;
  useEffect(() => {
    if (isStale) {
      return navigation.addListener('focus', () => refetch({ cancelRefetch: false }));
    }
  }, [navigation, isStale, refetch]);
}
