import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getRequestThreadId } from '@/domain/chat/thread';
import type { Instant } from '@/domain/common/time';
import { getDrivingKm } from '@/domain/geo/distance';
import type { Request } from '@/domain/requests/request';
import { listLiveQuotes } from '@/domain/requests/request-state';
import { SHOPS_PATH } from '@/domain/shops/shop';
import { useLiveDocument } from '@/src/hooks/useLive';
import { useFormat } from '@/src/i18n/useFormat';
import { ChatButton } from '../chat/ChatButton';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Loaded } from '../ui/Loaded';
import { Section } from '../ui/Section';
import { ShowMoreButton } from '../ui/ShowMoreButton';

const PAGE_SIZE = 5;

function RecipientRow({ request, shopId }: { request: Request; shopId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const source = useLiveDocument(SHOPS_PATH, shopId);
  if (source.data === null) return null;
  return (
    <Loaded source={source} skeletonRows={1}>
      {(shop) => (
        <Card className="flex-row flex-wrap items-center py-3">
          <View className="shrink grow">
            <AppText isBold>{shop.name}</AppText>
            <AppText variant="detail" tone="muted">
              {request.passedShopIds.includes(shopId)
                ? t('requests.shops.passed')
                : formatDistance(getDrivingKm(shop.location, request.area))}
            </AppText>
          </View>
          <ChatButton
            threadId={getRequestThreadId(request.id, shopId)}
            accessibilityLabel={t('requests.messageShop', { name: shop.name })}
            size="small"
          />
        </Card>
      )}
    </Loaded>
  );
}

/** The shops that have the request but no live quote, nearest first. */
export function RecipientList({ request, now }: { request: Request; now: Instant }): ReactNode {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const quotingShopIds = new Set(listLiveQuotes(request, now).map((quote) => quote.shopId));
  const shopIds = request.shopIds
    .slice(0, request.deliveredCount)
    .filter((shopId) => !quotingShopIds.has(shopId));
  if (shopIds.length === 0) return null;
  return (
    <Section title={t('requests.shops.title')}>
      {shopIds.slice(0, shownCount).map((shopId) => (
        <RecipientRow key={shopId} request={request} shopId={shopId} />
      ))}
      {shopIds.length > shownCount && (
        <ShowMoreButton onPress={() => setShownCount(shownCount + PAGE_SIZE)} />
      )}
    </Section>
  );
}
