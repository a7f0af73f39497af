import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ShopSummary } from '@/domain/shops/shop';
import { ShopPills } from '../shops/ShopPills';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { PillRow } from '../ui/Pill';

/** A shop's name and standing, leading to its page. */
export function ShopLinkCard({ shop }: { shop: ShopSummary }): ReactNode {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('Provider', { shopId: shop.id })}
      className="flex-row items-center"
    >
      <View className="flex-1 gap-2">
        <AppText variant="large" isBold>
          {shop.name}
        </AppText>
        <PillRow>
          <ShopPills shop={shop} />
        </PillRow>
      </View>
      <Icon name="chevron-right" tone="muted" />
    </Card>
  );
}
