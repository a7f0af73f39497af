import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoProviders } from '@/src/components/providers/NoProviders';
import { ProviderOverview } from '@/src/components/providers/ProviderOverview';
import { ProviderSearchControls } from '@/src/components/providers/ProviderSearchControls';
import { useProviderSearch } from '@/src/components/providers/useProviderSearch';
import { Card } from '@/src/components/ui/Card';
import { ChoiceCard } from '@/src/components/ui/ChoiceCard';
import { ListScreen } from '@/src/components/ui/ListScreen';
import { SplitView, useDetailSelection } from '@/src/components/ui/SplitView';
import { ProviderView } from './ProviderScreen';

export function ServiceScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const search = useProviderSearch();
  const { zip, providers } = search;
  const { selectedId, openDetail } = useDetailSelection<string>(
    (shopId) => navigation.navigate('Provider', { shopId, zip }),
    providers.data?.[0]?.id,
  );
  const selectedProvider = providers.data?.find(({ id }) => id === selectedId);

  return (
    <SplitView
      placeholder={t('providers.chooseShop')}
      isListEmpty={!providers.data?.length}
      detail={selectedProvider && <ProviderView shopId={selectedProvider.id} zip={zip} />}
    >
      <ListScreen
        eyebrow={t('providers.search.eyebrow')}
        title={t('common.tabs.Service')}
        header={
          <>
            <ChoiceCard
              icon="message-circle"
              title={t('providers.describe.title')}
              detail={t('providers.describe.detail')}
              onPress={() => navigation.navigate('Assistant', { zip })}
            />
            <ProviderSearchControls search={search} />
          </>
        }
        source={providers}
        getKey={(provider) => provider.id}
        renderItem={(provider) => (
          <Card isSelected={provider.id === selectedId} onPress={() => openDetail(provider.id)}>
            <ProviderOverview provider={provider} distanceKm={provider.distanceKm} />
          </Card>
        )}
        emptyState={<NoProviders search={search} />}
      />
    </SplitView>
  );
}
