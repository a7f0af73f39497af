import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ExtraQuote, ExtraQuoteStatus } from '@/domain/extra-work/extra-quote';
import type { Tone } from '@/src/constants/theme';
import { useFormat } from '@/src/i18n/useFormat';
import { PhotoGrid } from '../photos/PhotoGrid';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Pill, PillRow } from '../ui/Pill';

const STATUS_TONES: Record<ExtraQuoteStatus, Tone> = {
  sent: 'warning',
  accepted: 'success',
  declined: 'neutral',
  withdrawn: 'neutral',
};

interface ExtraQuoteCardProps extends PropsWithChildren {
  quote: ExtraQuote;
  status: ExtraQuoteStatus;
}

/** Its children are the actions on the quote. */
export function ExtraQuoteCard({ quote, status, children }: ExtraQuoteCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatGuarantee, formatMoney } = useFormat();
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="large" isBold className="shrink">
          {quote.title}
        </AppText>
        <AppText variant="heading" tone="accent">
          {formatMoney(quote.priceCents)}
        </AppText>
      </View>
      {quote.description ? <AppText tone="muted">{quote.description}</AppText> : null}
      <PhotoGrid paths={quote.photoUrls} />
      <PillRow>
        <Pill label={t(`payments.extra.status.${status}`)} tone={STATUS_TONES[status]} />
        <Pill icon="clock" label={formatDuration(quote.durationMin)} />
        <Pill icon="shield" label={formatGuarantee(quote.guaranteeMonths)} />
      </PillRow>
      {children}
    </Card>
  );
}
