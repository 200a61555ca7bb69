import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * Fetches a query again when its screen regains focus, since tabs stay mounted. A list that was
 * scrolled past its first page is left alone.
 * @param {object} query The result of an RTK Query hook.
 */
export function useRefetchOnReturn({ currentData, isFetching, refetch }) {
  const navigation = useNavigation();
  const canRefetch = !isFetching && (currentData?.pages?.length ?? 1) === 1;

  useEffect(() => {
    return canRefetch ? navigation.addListener('focus', () => refetch()) : undefined;
  }, [canRefetch, navigation, refetch]);
}
