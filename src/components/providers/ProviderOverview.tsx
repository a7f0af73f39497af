import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Provider } from '@/domain/providers/provider';
import { useFormat } from '@/src/i18n/useFormat';
import { ShopPills } from '../shops/ShopPills';
import { AppText } from '../ui/AppText';
import { Icon, IconCircle } from '../ui/Icon';
import { PillRow } from '../ui/Pill';

interface ProviderOverviewProps {
  provider: Provider;
  distanceKm?: number;
}

/** The content of a provider's card. */
export function ProviderOverview({ provider, distanceKm }: ProviderOverviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const locationParts = [`${provider.town}, ${provider.state}`];
  // Distances run between ZIP centers, so a shop in the searched ZIP is at zero.
  if (distanceKm !== undefined)
    locationParts.push(distanceKm < 1 ? t('providers.search.nearby') : formatDistance(distanceKm));
  const coverageParts = [
    provider.mobile && t('providers.refine.mobile'),
    provider.hasBays && t('common.atPlace.shop'),
    t('providers.coverage.count', { count: provider.coverageZipCount }),
  ];

  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconCircle name={provider.hasBays ? 'tool' : 'truck'} />
        <View className="flex-1">
          <AppText variant="subheading">{provider.name}</AppText>
          <AppText variant="detail" tone="muted">
            {locationParts.join(' · ')}
          </AppText>
          <AppText variant="detail">
            {provider.kinds.map((kind) => t(`common.workKind.${kind}`)).join(' · ')}
          </AppText>
        </View>
        <Icon name="chevron-right" tone="muted" />
      </View>
      <PillRow>
        <ShopPills shop={provider} />
      </PillRow>
      <AppText variant="detail" tone="muted">
        {coverageParts.filter(Boolean).join(' · ')}
      </AppText>
    </>
  );
}
