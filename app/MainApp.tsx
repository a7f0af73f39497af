import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { queryClient } from '@/src/api/query-client';
import { SessionContext } from '@/src/auth/useSession';
import { useSessionStore, watchSession } from '@/src/auth/session-store';
import { SplashView } from '@/src/components/SplashView';
import { ToastHost } from '@/src/components/ui/Toast';
import { setAdapters, type Adapters } from '@/src/services/adapters';
import { listMissingSettings } from '@/src/services/app-config';
import { getAppEntry } from '@/src/services/app-entry';
import { NameScreen } from './entry/NameScreen';
import { NotConfiguredScreen } from './entry/NotConfiguredScreen';
import { SignInScreen } from './entry/SignInScreen';
import { AppNavigation } from './navigation/AppNavigation';

function SessionGate(): ReactNode {
  const { isRestored, profile } = useSessionStore();
  useEffect(() => watchSession(), []);

  if (!isRestored) return <SplashView />;
  if (!profile) return <SignInScreen />;
  return (
    <SessionContext key={profile.id} value={profile}>
      {profile.name ? <AppNavigation /> : <NameScreen />}
    </SessionContext>
  );
}

function MainApp(): ReactNode {
  const missingSettings = listMissingSettings(getAppEntry().config);
  if (missingSettings.length > 0) return <NotConfiguredScreen missingSettings={missingSettings} />;
  return (
    <QueryClientProvider client={queryClient}>
      <SessionGate />
      <ToastHost />
    </QueryClientProvider>
  );
}

export function createMainApp(adapters: Adapters): ComponentType {
  setAdapters(adapters);
  return MainApp;
}
