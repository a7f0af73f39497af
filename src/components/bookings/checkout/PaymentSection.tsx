import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PaymentMode } from '@/domain/payments/job-payment';
import { CardPaymentField } from '../../payments/CardPaymentField';
import { Alert } from '../../ui/Alert';
import { ChoiceCard } from '../../ui/ChoiceCard';
import { Section } from '../../ui/Section';
import type { CheckoutForm } from './useCheckoutForm';

export function PaymentSection({ form, paymentModes, paymentMode }: CheckoutForm): ReactNode {
  const { t } = useTranslation();
  const { field: cardField } = useController({ control: form.control, name: 'card' });

  function changeMode(mode: PaymentMode): void {
    form.setValue('paymentMode', mode);
    // The card field comes back empty, so its token must not outlive it.
    if (mode !== 'in_app') cardField.onChange(null);
  }

  if (!paymentMode) return <Alert tone="warning" message={t('booking.errors.shopUnlisted')} />;
  return (
    <Section title={t('booking.checkout.payment')}>
      <View role="radiogroup" aria-label={t('booking.checkout.payment')} className="gap-3">
        {paymentModes.map((mode) => (
          <ChoiceCard
            key={mode}
            icon={mode === 'in_app' ? 'credit-card' : 'dollar-sign'}
            title={t(mode === 'in_app' ? 'booking.checkout.card' : 'common.payOnDay')}
            detail={t(`booking.checkout.paymentDetails.${mode}`)}
            isSelected={mode === paymentMode}
            onPress={() => changeMode(mode)}
          />
        ))}
      </View>
      {paymentMode === 'in_app' && (
        <CardPaymentField value={cardField.value} onChange={cardField.onChange} />
      )}
    </Section>
  );
}
