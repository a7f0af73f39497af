import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { summarizeProvider } from '@/domain/providers/provider';
import { getServicePagesPath, type ServicePage } from '@/domain/providers/service-page';
import { SHOPS_PATH, type Shop } from '@/domain/shops/shop';
import { IncludedItems } from '@/src/components/providers/IncludedItems';
import { ManageServicesButton } from '@/src/components/providers/ManageServicesButton';
import { ProviderModeAlert } from '@/src/components/providers/ProviderModeAlert';
import { ProviderOverview } from '@/src/components/providers/ProviderOverview';
import { ServicePrice } from '@/src/components/providers/ServicePrice';
import { ServiceTermPills } from '@/src/components/providers/ServiceTermPills';
import { useProviderMode } from '@/src/components/providers/useProviderMode';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { LoadedScreen, Screen } from '@/src/components/ui/Screen';
import { Section } from '@/src/components/ui/Section';
import { useLiveDocument } from '@/src/hooks/useLive';

interface ServiceDetailProps {
  shop: Shop;
  servicePage: ServicePage;
  zip?: string;
}

function ServiceDetail({ shop, servicePage, zip }: ServiceDetailProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mode = useProviderMode(shop);
  const { id: servicePageId, shopId } = servicePage;
  const footerByMode = {
    bookable: (
      <Button
        label={t('providers.service.book')}
        icon="calendar"
        onPress={() => navigation.navigate('Checkout', { shopId, servicePageId, zip })}
      />
    ),
    preview: <ManageServicesButton />,
    unlisted: null,
  };

  return (
    <Screen
      eyebrow={t(`shared.category.${servicePage.category}`)}
      title={servicePage.title}
      footer={footerByMode[mode]}
    >
      <ServiceTermPills servicePage={servicePage} />
      <ProviderModeAlert mode={mode} />
      <ServicePrice shop={shop} servicePage={servicePage} />
      <IncludedItems items={servicePage.included} />
      <Section title={t('providers.service.provider')}>
        <Card onPress={() => navigation.navigate('Provider', { shopId, zip }, { pop: true })}>
          <ProviderOverview provider={summarizeProvider(shop)} />
        </Card>
      </Section>
    </Screen>
  );
}

export function ServicePageScreen({
  route,
}: StaticScreenProps<{ shopId: string; servicePageId: string; zip?: string }>): ReactNode {
  const { t } = useTranslation();
  const { shopId, servicePageId, zip } = route.params;
  const shop = useLiveDocument(SHOPS_PATH, shopId);
  const servicePage = useLiveDocument(getServicePagesPath(shopId), servicePageId);
  const title = t('common.workKind.service');
  return (
    <LoadedScreen source={shop} title={title}>
      {(shopData) => (
        <LoadedScreen source={servicePage} title={title}>
          {(data) => <ServiceDetail shop={shopData} servicePage={data} zip={zip} />}
        </LoadedScreen>
      )}
    </LoadedScreen>
  );
}
