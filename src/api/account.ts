import { PROFILES_PATH, type Profile, type ProfileChanges } from '@/domain/account/profile';
import { callServer } from './call-server';
import { updateDocument } from './documents';

export function updateProfile(uid: string, changes: ProfileChanges): Promise<void> {
  return updateDocument(PROFILES_PATH, uid, changes);
}

export async function saveName(profile: Profile, name: string): Promise<void> {
  await updateProfile(profile.id, { name });
  if (profile.shopId) await callServer('syncAccount', {});
}
