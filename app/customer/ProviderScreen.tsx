import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { summarizeProvider } from '@/domain/providers/provider';
import { SHOPS_PATH, type Shop } from '@/domain/shops/shop';
import { ManageServicesButton } from '@/src/components/providers/ManageServicesButton';
import { ProviderAddress } from '@/src/components/providers/ProviderAddress';
import { ProviderCoverage } from '@/src/components/providers/ProviderCoverage';
import { ProviderHours } from '@/src/components/providers/ProviderHours';
import { ProviderModeAlert } from '@/src/components/providers/ProviderModeAlert';
import { ProviderPills } from '@/src/components/providers/ProviderPills';
import { ProviderServices } from '@/src/components/providers/ProviderServices';
import { SendJobButton } from '@/src/components/providers/SendJobButton';
import { ShortlistButton } from '@/src/components/providers/ShortlistButton';
import { useProviderMode } from '@/src/components/providers/useProviderMode';
import { ReviewList } from '@/src/components/reviews/ReviewList';
import { useSavedZip } from '@/src/components/tires/useSavedZip';
import { Pill } from '@/src/components/ui/Pill';
import { LoadedScreen, Screen } from '@/src/components/ui/Screen';
import { useLiveDocument } from '@/src/hooks/useLive';

type ProviderParams = {
  shopId: string;
  /** The ZIP that the driver searched. */
  zip?: string;
};

function CoveragePill({ shop, zip }: { shop: Shop; zip: string }): ReactNode {
  const { t } = useTranslation();
  return shop.coverageZips.includes(zip) ? (
    <Pill icon="map" tone="success" label={t('providers.coverage.inside', { zip })} />
  ) : (
    <Pill icon="map" tone="warning" label={t('providers.coverage.outside', { zip })} />
  );
}

function ProviderDetail({ shop, zip }: { shop: Shop; zip?: string }): ReactNode {
  const { t } = useTranslation();
  const mode = useProviderMode(shop);
  const savedZip = useSavedZip();
  const driverZip = zip ?? savedZip;
  const footerByMode = {
    bookable: <SendJobButton shop={shop} zip={zip} />,
    preview: <ManageServicesButton />,
    unlisted: null,
  };

  return (
    <Screen
      eyebrow={shop.kinds.map((kind) => t(`common.workKind.${kind}`)).join(' · ')}
      title={shop.name}
      footer={footerByMode[mode]}
    >
      <ProviderPills provider={summarizeProvider(shop)}>
        {shop.payOnDayAllowed && <Pill icon="dollar-sign" label={t('common.payOnDay')} />}
        {driverZip && mode !== 'preview' ? <CoveragePill shop={shop} zip={driverZip} /> : null}
      </ProviderPills>
      <ProviderModeAlert mode={mode} />
      <ProviderAddress shop={shop} />
      {mode !== 'preview' && <ShortlistButton shopId={shop.id} />}
      <ProviderServices shop={shop} zip={zip} />
      <ProviderHours shop={shop} />
      <ProviderCoverage shop={shop} />
      <ReviewList shopId={shop.id} />
    </Screen>
  );
}

export function ProviderView({ shopId, zip }: ProviderParams): ReactNode {
  const { t } = useTranslation();
  const shop = useLiveDocument(SHOPS_PATH, shopId);
  return (
    <LoadedScreen source={shop} title={t('common.place.shop')}>
      {(data) => <ProviderDetail key={data.id} shop={data} zip={zip} />}
    </LoadedScreen>
  );
}

export function ProviderScreen({ route }: StaticScreenProps<ProviderParams>): ReactNode {
  return <ProviderView {...route.params} />;
}
