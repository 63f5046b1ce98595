import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * Refetches a query when the customer returns to its screen, since tabs stay mounted.
 * @param {{ refetch: () => unknown, isEnabled: boolean }} query
 * @returns {void}
 */
export function useRefetchOnFocus({ refetch, isEnabled }) {
  const navigation = useNavigation();

  useEffect(() => {
    if (!isEnabled) return undefined;
    return navigation.addListener('focus', () => refetch({ cancelRefetch: false }));
  }, [navigation, refetch, isEnabled]);
}
