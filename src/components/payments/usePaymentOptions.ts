import type { Loadable } from '@/src/hooks/loadable';
import { useCapabilities } from '@/src/hooks/useCapabilities';
import { getAdapters } from '@/src/services/adapters';

interface PaymentOptions {
  hasGateway: boolean;
  canEnterCard: boolean;
  canTap: boolean;
}

/** A card method works only where the server has a gateway and this app has its component. */
export function usePaymentOptions(): Loadable<PaymentOptions> {
  const { data, error, retry } = useCapabilities();
  const { CardField, TapReader } = getAdapters();
  return {
    data: data && {
      hasGateway: data.hasPaymentGateway,
      canEnterCard: data.hasPaymentGateway && CardField !== undefined,
      canTap: data.hasPaymentGateway && TapReader !== undefined,
    },
    error,
    retry,
  };
}
