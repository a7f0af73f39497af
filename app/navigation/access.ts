import { useProfile } from '@/src/auth/useSession';
import { usePreferences } from '@/src/services/preferences';

// Conditions for a route's `if`. They only hide screens: the rules and the server enforce access.

export function useIsMember(): boolean {
  return useProfile().shopId !== null;
}

export function useIsAdmin(): boolean {
  return useProfile().role === 'admin';
}

export function useIsCustomerHome(): boolean {
  return usePreferences(({ mode }) => mode !== 'fitter');
}

export function useIsFitterHome(): boolean {
  const isMember = useIsMember();
  return !useIsCustomerHome() && isMember;
}

export function useIsConnectShopHome(): boolean {
  const isMember = useIsMember();
  return !useIsCustomerHome() && !isMember;
}
