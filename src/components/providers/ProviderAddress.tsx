import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAddress } from '@/domain/bookings/address';
import { servesInstallPlace, type Shop } from '@/domain/shops/shop';
import { useAction } from '@/src/hooks/useAction';
import { openDirections } from '@/src/services/directions';
import { ErrorAlert } from '../ui/Alert';
import { ListRow } from '../ui/ListRow';

/** A shop without bays shows only its town: drivers never go there, and it may be a home. */
export function ProviderAddress({ shop }: { shop: Shop }): ReactNode {
  const { t } = useTranslation();
  const { street, town, state } = shop.location;
  const address = formatAddress(street, shop.location);
  const showDirections = useAction(() => openDirections({ address }));

  if (!servesInstallPlace(shop, 'shop'))
    return (
      <ListRow icon="map-pin" title={`${town}, ${state}`} detail={t('providers.page.mobileOnly')} />
    );
  return (
    <>
      <ListRow
        icon="map-pin"
        title={address}
        detail={t('providers.page.directions')}
        onPress={showDirections.run}
      />
      <ErrorAlert error={showDirections.error} />
    </>
  );
}
