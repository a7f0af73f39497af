import { PROFILES_PATH } from '@/domain/account/profile';
import type { ServerContext } from '../core/context';
import { getReference, requireDocument } from '../core/database';

/** Copies the profile's role and shop into the user's claims. Call it after either changes. */
export async function syncClaims({ db, auth }: ServerContext, uid: string): Promise<void> {
  const { role, shopId } = await requireDocument(getReference(db, PROFILES_PATH, uid));
  await auth.setCustomUserClaims(uid, { role, shopId });
}
