import { createContext, use } from 'react';
import type { Profile } from '@/domain/account/profile';

export const SessionContext = createContext<Profile | null>(null);

/** Returns the signed-in user's live profile. */
export function useProfile(): Profile {
  const profile = use(SessionContext);
  if (!profile) throw new Error('useProfile was called outside SessionContext.');
  return profile;
}

/** Returns the user's shop ID. Only screens registered for members or admins may call it. */
export function useShopId(): string {
  const { shopId } = useProfile();
  if (!shopId) throw new Error('useShopId was called for a profile whose shopId is null.');
  return shopId;
}
