import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Card } from '@/domain/payments/card';
import { getAdapters } from '@/src/services/adapters';
import { Alert } from '../ui/Alert';
import { CheckboxRow } from '../ui/ToggleRows';

interface CardPaymentFieldProps {
  /** Null until a complete card is entered. */
  value: Card | null;
  onChange: (card: Card | null) => void;
  /** Hides the question about keeping the card, which only a hold needs. */
  isChargedNow?: boolean;
}

export function CardPaymentField({
  value,
  onChange,
  isChargedNow = false,
}: CardPaymentFieldProps): ReactNode {
  const { t } = useTranslation();
  const [shouldKeep, setShouldKeep] = useState(value?.shouldKeep ?? false);
  // The processor's field always mounts empty, so a card from an earlier mount must not be charged.
  const clearCard = useEffectEvent(() => value && onChange(null));
  useEffect(() => void clearCard(), []);
  const { CardField } = getAdapters();
  if (!CardField) return <Alert tone="warning" message={t('payments.errors.noGateway')} />;

  function changeConsent(hasConsent: boolean): void {
    setShouldKeep(hasConsent);
    if (value) onChange({ ...value, shouldKeep: hasConsent });
  }

  return (
    <View className="gap-3">
      <CardField onTokenChange={(token) => onChange(token ? { token, shouldKeep } : null)} />
      {!isChargedNow && (
        <CheckboxRow
          label={t('payments.card.keep')}
          detail={t('payments.card.keepDetail')}
          value={shouldKeep}
          onChange={changeConsent}
        />
      )}
    </View>
  );
}
