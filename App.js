import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { queryClient } from './src/api/queryClient';
import ErrorBoundary from './src/components/ErrorBoundary';
import ToastHost from './src/components/ToastHost';
import { ServicesContext } from './src/hooks/useServices';
import { useStartup } from './src/hooks/useStartup';
import RootNavigator from './src/navigation/RootNavigator';
import { useTheme } from './src/theme';

SplashScreen.preventAutoHideAsync();

/**
 * The whole app. The entry point supplies the platform's `services` and the safe-area provider.
 * @param {{ services: import('./src/hooks/useServices').Services }} props
 */
export default function App({ services }) {
  const { colors } = useTheme();
  const isReady = useStartup(services);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="auto" />
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
            <ToastHost />
          </QueryClientProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
