import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queryServicePages } from '@/domain/providers/queries';
import { useShopId } from '@/src/auth/useSession';
import { ServicePageCard } from '@/src/components/providers/ServicePageCard';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { IconButton } from '@/src/components/ui/IconButton';
import { ListScreen } from '@/src/components/ui/ListScreen';
import { LoadedScreen } from '@/src/components/ui/Screen';
import { useLiveQuery } from '@/src/hooks/useLive';
import { useShop } from '@/src/hooks/useShop';

export function ServicePagesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shopId = useShopId();
  const shop = useShop();
  const servicePages = useLiveQuery(queryServicePages(shopId));

  return (
    <LoadedScreen source={shop} title={t('providers.list.title')}>
      {(shopData) => (
        <ListScreen
          eyebrow={t('office.hub.title')}
          title={t('providers.list.title')}
          detail={t('providers.list.detail')}
          actions={
            <IconButton
              icon="eye"
              label={t('providers.list.preview')}
              onPress={() => navigation.navigate('Provider', { shopId }, { pop: true })}
            />
          }
          source={servicePages}
          getKey={(servicePage) => servicePage.id}
          renderItem={(servicePage) => (
            <ServicePageCard
              shop={shopData}
              servicePage={servicePage}
              onPress={() =>
                navigation.navigate('ServicePageEditor', { servicePageId: servicePage.id })
              }
            />
          )}
          emptyState={
            <EmptyState
              icon="file-text"
              title={t('providers.list.empty')}
              detail={t('providers.list.emptyDetail')}
            />
          }
          footer={
            <Button
              label={t('providers.editor.add')}
              icon="plus"
              onPress={() => navigation.navigate('ServicePageEditor', {})}
            />
          }
        />
      )}
    </LoadedScreen>
  );
}
