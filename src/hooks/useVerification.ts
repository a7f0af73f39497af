import {
  getVerificationPath,
  VERIFICATION_DOCUMENT_ID,
  type Verification,
} from '@/domain/verification/verification';
import { useShopId } from '../auth/useSession';
import type { Loadable } from './loadable';
import { useLiveDocument } from './useLive';

export function useVerification(): Loadable<Verification | null> {
  return useLiveDocument(getVerificationPath(useShopId()), VERIFICATION_DOCUMENT_ID);
}
