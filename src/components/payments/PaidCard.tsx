import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

/** Large enough for the customer to read from the fitter's hand. */
export function PaidCard({ cents }: { cents: number }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const label = t('common.paymentStatus.paid');
  useAnnouncement(label);
  return (
    <View role="status" aria-live="polite">
      <Card tone="success" className="items-center py-10">
        <Icon name="check-circle" size={56} tone="success" />
        <AppText variant="total" tone="success">
          {label}
        </AppText>
        <AppText variant="heading">{formatMoney(cents)}</AppText>
      </Card>
    </View>
  );
}
