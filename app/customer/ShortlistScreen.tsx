import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortlistCard } from '@/src/components/providers/ShortlistCard';
import { useShortlistedShops } from '@/src/components/providers/useShortlistedShops';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ListScreen } from '@/src/components/ui/ListScreen';
import { SplitView, useDetailSelection } from '@/src/components/ui/SplitView';
import { ProviderView } from './ProviderScreen';

export function ShortlistScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shops = useShortlistedShops();
  const { selectedId, openDetail } = useDetailSelection<string>(
    (shopId) => navigation.navigate('Provider', { shopId }),
    shops.data?.[0]?.id,
  );
  const selectedShop = shops.data?.find(({ id }) => id === selectedId);

  return (
    <SplitView
      placeholder={t('providers.chooseShop')}
      isListEmpty={!shops.data?.length}
      detail={selectedShop && <ProviderView shopId={selectedShop.id} />}
    >
      <ListScreen
        eyebrow={t('providers.shortlist.eyebrow')}
        title={t('common.tabs.Shortlist')}
        detail={t('providers.shortlist.detail')}
        source={shops}
        getKey={(shop) => shop.id}
        renderItem={(shop) => (
          <ShortlistCard
            key={shop.id}
            shop={shop}
            isSelected={shop.id === selectedId}
            onOpen={() => openDetail(shop.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="heart"
            title={t('providers.shortlist.empty')}
            detail={t('providers.shortlist.emptyDetail')}
          >
            <Button
              label={t('providers.shortlist.findShops')}
              icon="search"
              onPress={() =>
                navigation.navigate('CustomerTabs', { screen: 'Service' }, { pop: true })
              }
            />
          </EmptyState>
        }
      />
    </SplitView>
  );
}
