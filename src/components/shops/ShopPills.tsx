import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShopSummary } from '@/domain/shops/shop';
import { useFormat } from '@/src/i18n/useFormat';
import { Pill } from '../ui/Pill';

/** A shop's verified mark and rating, for use inside a PillRow. */
export function ShopPills({ shop }: { shop: ShopSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatRating } = useFormat();
  const ratingLabel =
    shop.ratingCount > 0
      ? t('common.rating', { rating: formatRating(shop.rating), count: shop.ratingCount })
      : t('common.newShop');
  return (
    <>
      {shop.verified && <Pill icon="shield" tone="success" label={t('common.verified')} />}
      <Pill icon="star" label={ratingLabel} />
    </>
  );
}
