import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ServicePage } from '@/domain/providers/service-page';
import { getServicePrices } from '@/domain/providers/service-price';
import { servesInstallPlace, type Shop } from '@/domain/shops/shop';
import { useFormat } from '@/src/i18n/useFormat';
import { DetailList } from '../ui/DetailList';
import { Section } from '../ui/Section';
import { TotalBlock } from '../ui/TotalBlock';

/** A service's total at each place where `shop` works, with the callout on its own row. */
export function ServicePrice({
  shop,
  servicePage,
}: {
  shop: Shop;
  servicePage: ServicePage;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { lowestCents, mobileCents } = getServicePrices(shop, servicePage);
  const mobileLabel = t('providers.service.mobileTotal');
  return (
    <>
      <TotalBlock
        label={servesInstallPlace(shop, 'shop') ? t('providers.service.shopTotal') : mobileLabel}
        cents={lowestCents}
        detail={t('common.totalDetail')}
      />
      {shop.mobile && (
        <Section title={t('providers.refine.mobile')}>
          <DetailList
            rows={[
              { label: t('common.priceLine.work'), value: formatMoney(servicePage.priceCents) },
              { label: t('common.priceLine.callout'), value: formatMoney(shop.calloutCents) },
              { label: mobileLabel, value: formatMoney(mobileCents) },
            ]}
          />
        </Section>
      )}
    </>
  );
}
