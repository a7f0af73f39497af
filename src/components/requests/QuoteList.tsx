import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Instant } from '@/domain/common/time';
import {
  queryCheapestQuotes,
  queryNearestQuotes,
  querySoonestQuotes,
} from '@/domain/requests/queries';
import { isQuoteLive, type Quote } from '@/domain/requests/quote';
import type { Request } from '@/domain/requests/request';
import { listLiveQuotes } from '@/domain/requests/request-state';
import { useLiveQuery } from '@/src/hooks/useLive';
import { useFormat } from '@/src/i18n/useFormat';
import { Button } from '../ui/Button';
import { RadioChips } from '../ui/Chips';
import { ListRow } from '../ui/ListRow';
import { Loaded } from '../ui/Loaded';
import { Section } from '../ui/Section';
import { QuoteCard } from './QuoteCard';

const SORT_ORDERS = ['price', 'slot', 'distance'] as const;
const QUERY_BY_SORT_ORDER = {
  price: queryCheapestQuotes,
  slot: querySoonestQuotes,
  distance: queryNearestQuotes,
};

function ClosedQuoteRow({ quote }: { quote: Quote }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  // A quote that is still marked as sent has lapsed since the last sweep.
  const status = quote.status === 'sent' ? 'withdrawn' : quote.status;
  const isAccepted = status === 'accepted';
  return (
    <ListRow
      icon={isAccepted ? 'check' : 'x'}
      iconTone={isAccepted ? 'success' : 'neutral'}
      title={quote.shop.name}
      detail={`${formatMoney(quote.priceCents)} · ${t(`requests.quotes.status.${status}`)}`}
    />
  );
}

/** The request's quotes as they arrive: live ones to compare, then closed ones. */
export function QuoteList({ request, now }: { request: Request; now: Instant }): ReactNode {
  const { t } = useTranslation();
  const [sortOrder, setSortOrder] = useState<(typeof SORT_ORDERS)[number]>('price');
  const source = useLiveQuery(QUERY_BY_SORT_ORDER[sortOrder](request.id));
  const rivals = listLiveQuotes(request, now);
  if (request.firstQuotedAt === null) return null;

  /** True where no live quote beats `quote` on `field` and at least one is worse. */
  function isBest(quote: Quote, field: 'priceCents' | 'slotStart'): boolean {
    return (
      rivals.every((rival) => rival[field] >= quote[field]) &&
      rivals.some((rival) => rival[field] > quote[field])
    );
  }

  return (
    <Section title={t('requests.quotes.title')}>
      {rivals.length > 1 && (
        <RadioChips
          label={t('requests.quotes.sortBy')}
          isLabelHidden
          isStretched
          options={SORT_ORDERS.map((value) => ({
            value,
            label: t(`requests.quotes.sort.${value}`),
          }))}
          value={sortOrder}
          onChange={setSortOrder}
        />
      )}
      <Loaded source={source} skeletonRows={2}>
        {(quotes) => (
          <>
            {quotes
              .filter((quote) => isQuoteLive(quote, now))
              .map((quote) => (
                <QuoteCard
                  key={quote.id}
                  quote={quote}
                  isCheapest={isBest(quote, 'priceCents')}
                  isEarliest={isBest(quote, 'slotStart')}
                />
              ))}
            {quotes
              .filter((quote) => !isQuoteLive(quote, now))
              .map((quote) => (
                <ClosedQuoteRow key={quote.id} quote={quote} />
              ))}
          </>
        )}
      </Loaded>
      {source.loadMore && (
        <Button label={t('requests.showMore')} variant="text" onPress={source.loadMore} />
      )}
    </Section>
  );
}
