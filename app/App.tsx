import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@/src/api/query-client';
import { useHasSession, watchSession } from '@/src/auth/session-store';
import { ErrorBoundary } from '@/src/components/ErrorBoundary';
import { SplashView } from '@/src/components/SplashView';
import { DirectionView } from '@/src/i18n/DirectionView';
import { listMissingSettings } from '@/src/services/app-config';
import { getAppEntry } from '@/src/services/app-entry';
import { usePreferences } from '@/src/services/preferences';
import { NotConfiguredScreen } from './entry/NotConfiguredScreen';
import { SignInScreen } from './entry/SignInScreen';
import { WelcomeScreen } from './entry/WelcomeScreen';
import { useStartup } from './startup';
import { useSignedInApp } from './useSignedInApp';

function SessionGate({ children }: PropsWithChildren): ReactNode {
  useEffect(() => watchSession(), []);
  return useHasSession() ? children : <SignInScreen />;
}

function CurrentScreen(): ReactNode {
  const mode = usePreferences((preferences) => preferences.mode);
  const missingSettings = listMissingSettings(getAppEntry().config);
  const { SignedInApp = SplashView } = useSignedInApp();

  if (!mode) return <WelcomeScreen />;
  if (missingSettings.length > 0) return <NotConfiguredScreen missingSettings={missingSettings} />;
  return (
    <SessionGate>
      <SignedInApp />
    </SessionGate>
  );
}

export function App(): ReactNode {
  const { isReady } = useStartup();
  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      <ErrorBoundary>
        <QueryClientProvider client={queryClient}>
          {isReady ? (
            <DirectionView>
              <CurrentScreen />
            </DirectionView>
          ) : (
            <SplashView />
          )}
        </QueryClientProvider>
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}
