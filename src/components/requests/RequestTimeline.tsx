import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Instant } from '@/domain/common/time';
import type { Request, RequestStatus } from '@/domain/requests/request';
import { useFormat } from '@/src/i18n/useFormat';
import { Section } from '../ui/Section';
import { Timeline, type TimelineStep } from '../ui/Timeline';

export function RequestTimeline({
  request,
  status,
}: {
  request: Request;
  status: RequestStatus;
}): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();

  function createStep(label: string, time: Instant | null): TimelineStep {
    return {
      label,
      isReached: time !== null,
      detail: time === null ? undefined : formatInstant(time, 'dayTime'),
    };
  }

  const lastStep: TimelineStep =
    status === 'cancelled' || status === 'expired'
      ? {
          ...createStep(t(`requests.status.${status}`), request.closedAt),
          isReached: true,
          tone: 'danger',
        }
      : createStep(t('requests.status.accepted'), request.closedAt);
  return (
    <Section title={t('requests.timeline.title')}>
      <Timeline
        steps={[
          createStep(t('requests.sentTo', { count: request.shopIds.length }), request.sentAt),
          createStep(t('requests.timeline.firstQuote'), request.firstQuotedAt),
          lastStep,
        ]}
      />
    </Section>
  );
}
