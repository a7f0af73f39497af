import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findMoveRefusal } from '@/domain/bookings/booking-changes';
import { DomainError, hasErrorCode } from '@/domain/common/domain-error';
import { MINUTE_MS, type Instant } from '@/domain/common/time';
import { JOBS_PATH, type Job } from '@/domain/jobs/job';
import { callServer } from '@/src/api/call-server';
import { refreshCall } from '@/src/api/query-client';
import { useProfile } from '@/src/auth/useSession';
import { SlotPicker } from '@/src/components/scheduling/SlotPicker';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { ErrorAlert } from '@/src/components/ui/Alert';
import { LoadedScreen, Screen } from '@/src/components/ui/Screen';
import { showToast } from '@/src/components/ui/Toast';
import { useAction } from '@/src/hooks/useAction';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useLiveDocument } from '@/src/hooks/useLive';
import { useNow } from '@/src/hooks/useNow';
import { useFormat } from '@/src/i18n/useFormat';

function RescheduleForm({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const { formatReference, formatInstant } = useFormat();
  const { role, shopId } = useProfile();
  const goBack = useGoBack();
  const [slotStart, setSlotStart] = useState(job.slotStart);
  const isShop = role === 'admin' && shopId === job.shopId;
  const refusal = findMoveRefusal(job, isShop ? 'shop' : 'customer', useNow(MINUTE_MS));
  const formatSlot = (start: Instant): string => formatInstant(start, 'dayTime', job.timeZone);
  const isChanged = slotStart !== job.slotStart;

  const move = useAction(async () => {
    try {
      await callServer(isShop ? 'moveShopBooking' : 'moveBooking', { jobId: job.id, slotStart });
    } catch (error) {
      if (hasErrorCode(error, 'booking.errors.slotTaken')) {
        setSlotStart(job.slotStart);
        await refreshCall('listSlots');
      }
      throw error;
    }
    showToast(t('booking.reschedule.moved'));
    goBack();
  });

  const footer = (
    <ActionButton
      label={
        isChanged
          ? t('booking.reschedule.submit', { time: formatSlot(slotStart) })
          : t('booking.reschedule.choose')
      }
      isDisabled={!isChanged}
      action={move}
    />
  );
  return (
    <Screen
      eyebrow={formatReference(job.reference)}
      title={t('booking.reschedule.label')}
      detail={t('booking.reschedule.detail', { time: formatSlot(job.slotStart) })}
      footer={!refusal && footer}
    >
      {refusal ? (
        <ErrorAlert error={new DomainError(refusal)} />
      ) : (
        <SlotPicker
          shopId={job.shopId}
          installPlace={job.installPlace}
          zip={job.zip}
          durationMin={job.durationMin}
          movedJobId={job.id}
          value={slotStart}
          onChange={setSlotStart}
        />
      )}
    </Screen>
  );
}

export function RescheduleScreen({ route }: StaticScreenProps<{ jobId: string }>): ReactNode {
  const { t } = useTranslation();
  const job = useLiveDocument(JOBS_PATH, route.params.jobId);
  return (
    <LoadedScreen source={job} title={t('booking.reschedule.label')}>
      {(data) => <RescheduleForm job={data} />}
    </LoadedScreen>
  );
}
