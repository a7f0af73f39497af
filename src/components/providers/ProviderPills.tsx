import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Provider } from '@/domain/providers/provider';
import { ShopPills } from '../shops/ShopPills';
import { Pill, PillRow } from '../ui/Pill';

/** A provider's badge, rating and places of work, followed by any pills in `children`. */
export function ProviderPills({
  provider,
  children,
}: PropsWithChildren<{ provider: Provider }>): ReactNode {
  const { t } = useTranslation();
  return (
    <PillRow>
      <ShopPills shop={provider} />
      {provider.mobile && <Pill icon="truck" label={t('providers.refine.mobile')} />}
      {provider.hasBays && <Pill icon="tool" label={t('common.atPlace.shop')} />}
      {children}
    </PillRow>
  );
}
