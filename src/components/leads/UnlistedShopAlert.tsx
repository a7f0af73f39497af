import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isShopListed } from '@/domain/shops/shop';
import { useCapabilities } from '@/src/hooks/useCapabilities';
import { useShop } from '@/src/hooks/useShop';
import { Alert } from '../ui/Alert';

/** Tells the members of an unlisted shop why no leads arrive. */
export function UnlistedShopAlert(): ReactNode {
  const { t } = useTranslation();
  const { data: shop } = useShop();
  const { data: capabilities } = useCapabilities();
  if (!shop || !capabilities || isShopListed(shop, capabilities.hasPaymentGateway)) return null;
  return <Alert tone="warning" message={t('leads.errors.unlisted')} />;
}
