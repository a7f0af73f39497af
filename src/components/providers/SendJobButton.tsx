import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShopSummary } from '@/domain/shops/shop';
import { Button } from '../ui/Button';

/** Opens the assistant for a request that only `shop` receives. */
export function SendJobButton({ shop, zip }: { shop: ShopSummary; zip?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('providers.sendJob')}
      accessibilityLabel={`${t('providers.sendJob')}: ${shop.name}`}
      icon="send"
      onPress={() => navigation.navigate('Assistant', { targetShopId: shop.id, zip })}
    />
  );
}
