import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createQueryClient } from '../api/queryClient';
import { ServicesContext, type AppServices } from '../services/appServices';
import { AppNavigation, type AppNavigationProps } from './AppNavigation';
import { ErrorBoundary } from './ErrorBoundary';
import { SettingsProvider } from './SettingsProvider';
import { useStartup } from './useStartup';

interface AppProps extends AppNavigationProps {
  services: AppServices;
}

export function App({ services, initialState }: AppProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const isReady = useStartup(services);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <SettingsProvider>
                <ErrorBoundary onError={services.reportError}>
                  <AppNavigation initialState={initialState} />
                </ErrorBoundary>
              </SettingsProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
