import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queryClosedQuotes } from '@/domain/requests/queries';
import type { Quote } from '@/domain/requests/quote';
import { useLiveQuery } from '@/src/hooks/useLive';
import { useFormat } from '@/src/i18n/useFormat';
import { ListRow } from '../ui/ListRow';
import { ShowMoreButton } from '../ui/ShowMoreButton';

export function ClosedQuoteRow({ quote }: { quote: Quote }): ReactNode {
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

/** Has its own query, so that cheap withdrawn quotes cannot push live ones off the first page. */
export function ClosedQuoteList({ requestId }: { requestId: string }): ReactNode {
  const { data: quotes = [], loadMore } = useLiveQuery(queryClosedQuotes(requestId));
  return (
    <>
      {quotes.map((quote) => (
        <ClosedQuoteRow key={quote.id} quote={quote} />
      ))}
      <ShowMoreButton onPress={loadMore} />
    </>
  );
}
