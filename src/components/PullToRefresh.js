import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { useTheme } from '../theme';
import { showErrorToast } from './ToastHost';

/**
 * The `refreshControl` of a list that shows `queries`. The list supplies the other props.
 * @param {{ queries: import('@tanstack/react-query').UseQueryResult[] }} props
 */
export default function PullToRefresh({ queries, ...props }) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refetchQueries() {
    setIsRefreshing(true);
    const refetches = queries.map((query) => query.refetch({ throwOnError: true }));
    await Promise.all(refetches).catch(showErrorToast);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      // Offline, a refetch stays pending until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={refetchQueries}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
