import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ServicePage } from '@/domain/providers/service-page';
import { getServicePrices } from '@/domain/providers/service-price';
import type { Shop } from '@/domain/shops/shop';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ServiceTermPills } from './ServiceTermPills';

interface ServicePageCardProps {
  shop: Shop;
  servicePage: ServicePage;
  onPress: () => void;
}

export function ServicePageCard({ shop, servicePage, onPress }: ServicePageCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { lowestCents, mobileCents, variesByPlace } = getServicePrices(shop, servicePage);
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <AppText variant="large" isBold>
            {servicePage.title}
          </AppText>
          <View className="flex-row flex-wrap items-baseline gap-x-3">
            <AppText variant="heading" tone="accent">
              {formatMoney(lowestCents)}
            </AppText>
            {variesByPlace && (
              <AppText variant="detail" tone="muted" className="shrink">
                {t('providers.service.mobilePrice', { price: formatMoney(mobileCents) })}
              </AppText>
            )}
          </View>
        </View>
        <Icon name="chevron-right" tone="muted" />
      </View>
      <ServiceTermPills servicePage={servicePage} />
    </Card>
  );
}
