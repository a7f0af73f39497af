import type { ComponentType, ReactNode } from 'react';
import { useLiveProfile } from '@/src/auth/useLiveProfile';
import { SessionContext } from '@/src/auth/useSession';
import { SplashView } from '@/src/components/SplashView';
import { ToastHost } from '@/src/components/ui/Toast';
import { setAdapters, type Adapters } from '@/src/services/adapters';
import { NameScreen } from './entry/NameScreen';
import { AppNavigation } from './navigation/AppNavigation';

function SignedInApp(): ReactNode {
  const profile = useLiveProfile();
  if (!profile) return <SplashView />;
  return (
    <SessionContext key={profile.id} value={profile}>
      {profile.name ? <AppNavigation /> : <NameScreen />}
      <ToastHost />
    </SessionContext>
  );
}

export function createSignedInApp(adapters: Adapters): ComponentType {
  setAdapters(adapters);
  return SignedInApp;
}
