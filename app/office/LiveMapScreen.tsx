import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveMapView } from '@/src/components/dispatch/LiveMapView';
import { LoadedScreen } from '@/src/components/ui/Screen';
import { useShop } from '@/src/hooks/useShop';

export function LiveMapScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <LoadedScreen source={useShop()} title={t('dispatch.map.title')}>
      {(shop) => <LiveMapView shop={shop} />}
    </LoadedScreen>
  );
}
