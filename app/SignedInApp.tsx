import type { ComponentType, ReactNode } from 'react';
import { useLiveProfile } from '@/src/auth/useLiveProfile';
import { SessionContext } from '@/src/auth/useSession';
import { ToastHost } from '@/src/components/ui/Toast';
import { setAdapters, type Adapters } from '@/src/services/adapters';
import { NameScreen } from './entry/NameScreen';
import { ProfileLoadingScreen } from './entry/ProfileLoadingScreen';
import { AppNavigation } from './navigation/AppNavigation';

function SignedInApp(): ReactNode {
  const profile = useLiveProfile();
  if (!profile) return <ProfileLoadingScreen />;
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
