import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { summarizeProvider } from '@/domain/providers/provider';
import type { Shop } from '@/domain/shops/shop';
import { removeFromShortlist } from '@/src/api/providers';
import { useProfile } from '@/src/auth/useSession';
import { Card } from '../ui/Card';
import { ConfirmButton } from '../ui/Confirm';
import { Touchable } from '../ui/Touchable';
import { ProviderModeAlert } from './ProviderModeAlert';
import { ProviderOverview } from './ProviderOverview';
import { SendJobButton } from './SendJobButton';
import { useProviderMode } from './useProviderMode';

interface ShortlistCardProps {
  shop: Shop;
  isSelected: boolean;
  onOpen: () => void;
}

export function ShortlistCard({ shop, isSelected, onOpen }: ShortlistCardProps): ReactNode {
  const { t } = useTranslation();
  const { id: uid } = useProfile();
  const mode = useProviderMode(shop);
  return (
    <Card isSelected={isSelected} className="pb-2">
      <Touchable onPress={onOpen} className="gap-3">
        <ProviderOverview provider={summarizeProvider(shop)} />
      </Touchable>
      <ProviderModeAlert mode={mode} />
      {mode === 'bookable' && <SendJobButton shop={shop} />}
      <ConfirmButton
        label={t('providers.shortlist.remove')}
        accessibilityLabel={`${t('providers.shortlist.remove')}: ${shop.name}`}
        variant="text"
        size="small"
        title={t('providers.shortlist.removeTitle')}
        message={t('providers.shortlist.removeMessage', { name: shop.name })}
        onConfirm={() => removeFromShortlist(uid, shop.id)}
      />
    </Card>
  );
}
