import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';

import SignInScreen from '../screens/SignIn/SignInScreen';
import { useSessionStore } from '../stores/sessionStore';
import { useTheme } from '../theme';
import CustomerNavigator from './CustomerNavigator';
import SessionGate from './SessionGate';

// `kuzovok://invite/CODE` matters only before sign-up, so Profile setup reads it itself.
const LINKING = {
  prefixes: ['kuzovok://'],
  // The default waits only 150 ms for the launch URL, and misses a link opened before sign-in.
  getInitialURL: () => getLinkingURL(),
  config: { initialRouteName: 'Tabs', screens: { Tabs: '', ActiveOrder: 'orders/:orderId' } },
};

/** Shows Sign-in until there is a session, then the customer's screens. */
export default function RootNavigator() {
  const hasToken = useSessionStore((session) => session.token !== null);
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  if (!hasToken) return <SignInScreen />;
  return (
    <SessionGate>
      <NavigationContainer theme={theme} linking={LINKING} documentTitle={{ enabled: false }}>
        <CustomerNavigator />
      </NavigationContainer>
    </SessionGate>
  );
}
