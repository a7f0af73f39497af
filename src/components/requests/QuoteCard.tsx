import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getRequestThreadId } from '@/domain/chat/thread';
import type { Quote } from '@/domain/requests/quote';
import { useFormat } from '@/src/i18n/useFormat';
import { ChatButton } from '../chat/ChatButton';
import { ShopPills } from '../shops/ShopPills';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Pill, PillRow } from '../ui/Pill';
import { TitleRow } from '../ui/TitleRow';
import { Touchable } from '../ui/Touchable';

function TermRow({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-2">
      <Icon name={icon} size={16} tone="muted" />
      <AppText className="shrink">{text}</AppText>
    </View>
  );
}

interface QuoteCardProps {
  quote: Quote;
  isCheapest: boolean;
  isEarliest: boolean;
}

/** A live quote. Every card has its terms in the same rows, so that a column of them compares easily. */
export function QuoteCard({ quote, isCheapest, isEarliest }: QuoteCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatGuarantee, formatInstant, formatMoney } =
    useFormat();
  const navigation = useNavigation();
  const { requestId, shopId, shop } = quote;
  const price = formatMoney(quote.priceCents);
  const slot = formatInstant(quote.slotStart, 'dayTime', quote.timeZone);

  return (
    <Card>
      <TitleRow
        trailing={
          <AppText variant="heading" tone="accent">
            {price}
          </AppText>
        }
      >
        <Touchable
          onPress={() => navigation.navigate('Provider', { shopId })}
          className="min-h-11 flex-row items-center gap-1"
        >
          <AppText variant="large" isBold className="shrink">
            {shop.name}
          </AppText>
          <Icon name="chevron-right" tone="muted" />
        </Touchable>
      </TitleRow>
      <PillRow>
        {isCheapest && <Pill tone="accent" label={t('requests.quotes.lowestPrice')} />}
        {isEarliest && <Pill tone="info" label={t('requests.quotes.earliestSlot')} />}
        <ShopPills shop={shop} />
      </PillRow>
      <View className="gap-1">
        <TermRow icon="calendar" text={`${slot} · ${formatDuration(quote.durationMin)}`} />
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          <TermRow icon="award" text={formatGuarantee(quote.guaranteeMonths)} />
          <TermRow icon="map-pin" text={formatDistance(quote.distanceKm)} />
        </View>
      </View>
      {quote.note ? <AppText tone="muted">{quote.note}</AppText> : null}
      <View className="flex-row flex-wrap gap-2">
        <ChatButton
          threadId={getRequestThreadId(requestId, shopId)}
          accessibilityLabel={t('requests.messageShop', { name: shop.name })}
          size="small"
          className="grow"
        />
        <Button
          label={t('requests.quotes.accept')}
          accessibilityLabel={t('requests.quotes.acceptFrom', { price, name: shop.name })}
          icon="check"
          size="small"
          className="grow"
          onPress={() => navigation.navigate('Checkout', { shopId, requestId })}
        />
      </View>
    </Card>
  );
}
