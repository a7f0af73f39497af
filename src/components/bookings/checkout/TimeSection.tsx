import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/src/i18n/useFormat';
import { SlotChoices } from '../../scheduling/SlotChoices';
import { Alert } from '../../ui/Alert';
import { Button } from '../../ui/Button';
import { ChoiceCard } from '../../ui/ChoiceCard';
import { Loaded } from '../../ui/Loaded';
import { Section } from '../../ui/Section';
import type { CheckoutForm } from './useCheckoutForm';

export function TimeSection({ form, preview, slots, slotStart }: CheckoutForm): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const [areOtherTimesShown, setAreOtherTimesShown] = useState(false);
  const { work, freeQuotedSlot } = preview;
  return (
    <Section title={t('booking.when')}>
      {work.quotedSlot !== freeQuotedSlot && (
        <Alert tone="warning" message={t('booking.checkout.quotedSlotGone')} />
      )}
      {!slots && <Alert message={t('booking.checkout.needsZip')} />}
      {slots && (
        <Loaded source={slots} skeletonRows={2}>
          {({ days, timeZone }) => (
            <>
              {freeQuotedSlot !== null && (
                <ChoiceCard
                  icon="clock"
                  title={formatInstant(freeQuotedSlot, 'dayTime', timeZone)}
                  detail={t('booking.checkout.quotedSlot')}
                  isSelected={slotStart === freeQuotedSlot}
                  onPress={() => form.setValue('preferredSlot', freeQuotedSlot)}
                />
              )}
              {freeQuotedSlot === null || areOtherTimesShown ? (
                <SlotChoices
                  days={days}
                  timeZone={timeZone}
                  value={slotStart}
                  onChange={(start) => form.setValue('preferredSlot', start)}
                />
              ) : (
                <Button
                  label={t('booking.checkout.otherTime')}
                  variant="text"
                  size="small"
                  onPress={() => setAreOtherTimesShown(true)}
                />
              )}
            </>
          )}
        </Loaded>
      )}
    </Section>
  );
}
