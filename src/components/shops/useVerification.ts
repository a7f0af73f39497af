import {
  getVerificationPath,
  VERIFICATION_DOCUMENT_ID,
  type Verification,
} from '@/domain/verification/verification';
import { useShopId } from '@/src/auth/useSession';
import type { Loadable } from '@/src/hooks/loadable';
import { useLiveDocument } from '@/src/hooks/useLive';

export function useVerification(): Loadable<Verification | null> {
  return useLiveDocument(getVerificationPath(useShopId()), VERIFICATION_DOCUMENT_ID);
}
