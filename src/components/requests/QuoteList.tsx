import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Instant } from '@/domain/common/time';
import {
  queryCheapestQuotes,
  queryNearestQuotes,
  queryEarliestQuotes,
} from '@/domain/requests/queries';
import { isQuoteLive, type Quote } from '@/domain/requests/quote';
import type { Request } from '@/domain/requests/request';
import { listLiveQuotes } from '@/domain/requests/request-state';
import { useLiveQuery } from '@/src/hooks/useLive';
import { RadioChips } from '../ui/Chips';
import { Loaded } from '../ui/Loaded';
import { Section } from '../ui/Section';
import { ShowMoreButton } from '../ui/ShowMoreButton';
import { ClosedQuoteList, ClosedQuoteRow } from './ClosedQuoteList';
import { QuoteCard } from './QuoteCard';

const SORT_ORDERS = ['price', 'slot', 'distance'] as const;
const QUERY_BY_SORT_ORDER = {
  price: queryCheapestQuotes,
  slot: queryEarliestQuotes,
  distance: queryNearestQuotes,
};

/** The request's quotes as they arrive: live ones to compare, then closed ones. */
export function QuoteList({ request, now }: { request: Request; now: Instant }): ReactNode {
  const { t } = useTranslation();
  const [sortOrder, setSortOrder] = useState<(typeof SORT_ORDERS)[number]>('price');
  const source = useLiveQuery(QUERY_BY_SORT_ORDER[sortOrder](request.id));
  const liveQuotes = listLiveQuotes(request, now);
  if (request.firstQuotedAt === null) return null;

  /** True where `quote` has the lowest `field` of the live quotes and at least one is higher. */
  function isBest(quote: Quote, field: 'priceCents' | 'slotStart'): boolean {
    return (
      liveQuotes.every((otherQuote) => otherQuote[field] >= quote[field]) &&
      liveQuotes.some((otherQuote) => otherQuote[field] > quote[field])
    );
  }

  return (
    <Section title={t('requests.quotes.title')}>
      {liveQuotes.length > 1 && (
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
        {(quotes) =>
          quotes.map((quote) =>
            isQuoteLive(quote, now) ? (
              <QuoteCard
                key={quote.id}
                quote={quote}
                isCheapest={isBest(quote, 'priceCents')}
                isEarliest={isBest(quote, 'slotStart')}
              />
            ) : (
              <ClosedQuoteRow key={quote.id} quote={quote} />
            ),
          )
        }
      </Loaded>
      <ShowMoreButton onPress={source.loadMore} />
      <ClosedQuoteList requestId={request.id} />
    </Section>
  );
}
