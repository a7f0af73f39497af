import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '@/domain/common/time';
import type { Request, RequestStatus } from '@/domain/requests/request';
import {
  findCheapestQuote,
  getRequestStatus,
  listLiveQuotes,
} from '@/domain/requests/request-state';
import type { Tone } from '@/src/constants/theme';
import { useNow } from '@/src/hooks/useNow';
import { useFormat } from '@/src/i18n/useFormat';
import { Pill } from '../ui/Pill';
import { WorkCard } from './WorkCard';

const STATUS_TONES: Record<RequestStatus, Tone> = {
  open: 'warning',
  quoted: 'accent',
  accepted: 'success',
  cancelled: 'danger',
  expired: 'neutral',
};

interface RequestCardProps {
  request: Request;
  onPress: () => void;
  isSelected?: boolean;
}

export function RequestCard({ request, ...cardProps }: RequestCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const now = useNow(MINUTE_MS);
  const status = getRequestStatus(request, now);
  const quotes = listLiveQuotes(request, now);
  const cheapest = findCheapestQuote(quotes);
  return (
    <WorkCard
      work={request}
      sentAt={request.sentAt}
      statusLabel={t(`requests.status.${status}`)}
      tone={STATUS_TONES[status]}
      {...cardProps}
    >
      {cheapest && (
        <Pill
          icon="tag"
          tone="accent"
          label={t('requests.quoteSummary', {
            count: quotes.length,
            price: formatMoney(cheapest.priceCents),
          })}
        />
      )}
      <Pill icon="send" label={t('requests.sentTo', { count: request.shopIds.length })} />
    </WorkCard>
  );
}
