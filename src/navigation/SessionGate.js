import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { citiesQuery, configQuery } from '../api/referenceData';
import Logo from '../components/artwork/Logo';
import QueryFallback from '../components/QueryFallback';
import Skeleton from '../components/Skeleton';
import ProfileSetupScreen from '../screens/ProfileSetup/ProfileSetupScreen';
import { refreshCustomer, useSessionStore } from '../stores/sessionStore';
import { spacing } from '../theme';

/**
 * Renders `children` once the configuration, the cities and the customer's profile are known,
 * from the phone's storage or from the server. A session without a profile gets Profile setup.
 * @param {{ children: import('react').ReactNode }} props
 */
export default function SessionGate({ children }) {
  const hasCustomer = useSessionStore((session) => session.customer !== null);
  const config = useQuery(configQuery);
  const cities = useQuery(citiesQuery);
  const profile = useQuery({ queryKey: ['customer'], queryFn: refreshCustomer });

  const requiredQueries = hasCustomer ? [config, cities] : [config, cities, profile];
  const pendingQuery = requiredQueries.find((query) => query.data === undefined);
  if (pendingQuery) return <QueryFallback query={pendingQuery} skeleton={<LaunchSkeleton />} />;

  return hasCustomer ? children : <ProfileSetupScreen />;
}

function LaunchSkeleton() {
  return (
    <View style={styles.launch}>
      <Logo size={96} />
      <Skeleton width={96} height={6} />
    </View>
  );
}

const styles = StyleSheet.create({
  launch: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
});
