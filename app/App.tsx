import { StatusBar } from 'expo-status-bar';
import { lazy, Suspense, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/src/components/ErrorBoundary';
import { SplashView } from '@/src/components/SplashView';
import { useStartup } from '@/src/hooks/useStartup';
import { DirectionView } from '@/src/i18n/DirectionView';
import { getAppEntry } from '@/src/services/app-entry';
import { usePreferences } from '@/src/services/preferences';
import { WelcomeScreen } from './entry/WelcomeScreen';

// Everything past Welcome is one lazy chunk. A module shared by two chunks would load up front.
const MainApp = lazy(async () => ({ default: (await getAppEntry().loadMainApp()).MainApp }));

function AppContent(): ReactNode {
  const isReady = useStartup();
  const mode = usePreferences((preferences) => preferences.mode);

  if (!isReady) return <SplashView />;
  return (
    <DirectionView>
      <Suspense fallback={<SplashView />}>{mode ? <MainApp /> : <WelcomeScreen />}</Suspense>
    </DirectionView>
  );
}

export function App(): ReactNode {
  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      <ErrorBoundary>
        <AppContent />
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}
