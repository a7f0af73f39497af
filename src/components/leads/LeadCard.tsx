import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lead, LeadStatus } from '@/domain/requests/lead';
import type { Tone } from '@/src/constants/theme';
import { useFormat } from '@/src/i18n/useFormat';
import { WorkCard } from '../requests/WorkCard';
import { Pill } from '../ui/Pill';

const STATUS_TONES: Record<LeadStatus, Tone> = {
  open: 'accent',
  quoted: 'info',
  won: 'success',
  passed: 'neutral',
  lost: 'neutral',
  cancelled: 'danger',
  expired: 'neutral',
};

/** What sets a lead apart, for use inside a PillRow. */
export function LeadPills({ lead }: { lead: Lead }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  return (
    <>
      {lead.urgent && <Pill icon="alert-triangle" tone="danger" label={t('leads.urgent')} />}
      {lead.isDirect && <Pill icon="heart" tone="success" label={t('leads.direct')} />}
      <Pill
        icon="map-pin"
        label={`${t(`common.atPlace.${lead.installPlace}`)} · ${formatDistance(lead.distanceKm)}`}
      />
    </>
  );
}

interface LeadCardProps {
  lead: Lead;
  onPress: () => void;
  isSelected: boolean;
}

export function LeadCard({ lead, ...cardProps }: LeadCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { quote, photoUrls } = lead;
  return (
    <WorkCard
      work={lead}
      sentAt={lead.receivedAt}
      statusLabel={t(`leads.status.${lead.status}`)}
      tone={STATUS_TONES[lead.status]}
      {...cardProps}
    >
      <LeadPills lead={lead} />
      {photoUrls.length > 0 && (
        <Pill icon="image" label={t('leads.photoCount', { count: photoUrls.length })} />
      )}
      {quote && quote.status !== 'withdrawn' && (
        <Pill
          icon={quote.source === 'rule' ? 'zap' : 'tag'}
          label={formatMoney(quote.priceCents)}
        />
      )}
    </WorkCard>
  );
}
