import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SHOPS_PATH } from '@/domain/shops/shop';
import { useLiveDocument } from '@/src/hooks/useLive';
import { ShortlistButton } from '../providers/ShortlistButton';
import { Section } from '../ui/Section';
import { ShopLinkCard } from './ShopLinkCard';

/** The shop of a booking. Renders nothing for a shop that has since closed. */
export function BookedShop({ shopId }: { shopId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: shop } = useLiveDocument(SHOPS_PATH, shopId);
  if (!shop) return null;
  return (
    <Section title={t('common.place.shop')}>
      <ShopLinkCard shop={shop} />
      <ShortlistButton shopId={shopId} />
    </Section>
  );
}
