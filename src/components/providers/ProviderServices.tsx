import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queryServicePages } from '@/domain/providers/queries';
import type { Shop } from '@/domain/shops/shop';
import { useLiveQuery } from '@/src/hooks/useLive';
import { AppText } from '../ui/AppText';
import { Loaded } from '../ui/Loaded';
import { Section } from '../ui/Section';
import { ShowMoreButton } from '../ui/ShowMoreButton';
import { ServicePageCard } from './ServicePageCard';

export function ProviderServices({ shop, zip }: { shop: Shop; zip?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const servicePages = useLiveQuery(queryServicePages(shop.id));
  return (
    <Section title={t('providers.page.services')}>
      <Loaded source={servicePages} skeletonRows={2}>
        {(data) =>
          data.map((servicePage) => (
            <ServicePageCard
              key={servicePage.id}
              shop={shop}
              servicePage={servicePage}
              onPress={() =>
                navigation.navigate('ServicePage', {
                  shopId: shop.id,
                  servicePageId: servicePage.id,
                  zip,
                })
              }
            />
          ))
        }
      </Loaded>
      {servicePages.data?.length === 0 && (
        <AppText tone="muted">{t('providers.page.noServices')}</AppText>
      )}
      <ShowMoreButton onPress={servicePages.loadMore} />
    </Section>
  );
}
