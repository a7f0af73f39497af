import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JOBS_PATH, type Job } from '@/domain/jobs/job';
import { BookedShop } from '@/src/components/bookings/BookedShop';
import { BookingChanges } from '@/src/components/bookings/BookingChanges';
import { BookingDetails } from '@/src/components/bookings/BookingDetails';
import { BookingTimeline } from '@/src/components/bookings/BookingTimeline';
import { VisitButtons } from '@/src/components/bookings/VisitButtons';
import { ChatButton } from '@/src/components/chat/ChatButton';
import { FitterApproach } from '@/src/components/dispatch/FitterApproach';
import { JobReport } from '@/src/components/jobs/JobReport';
import { PriceBreakdown } from '@/src/components/jobs/PriceBreakdown';
import { useSeenTarget } from '@/src/components/notices/useSeenNotices';
import { CustomerPaymentPanel } from '@/src/components/payments/CustomerPaymentPanel';
import { ReviewPrompt } from '@/src/components/reviews/ReviewPrompt';
import { LoadedScreen, Screen } from '@/src/components/ui/Screen';
import { Section } from '@/src/components/ui/Section';
import { useLiveDocument } from '@/src/hooks/useLive';
import { useFormat } from '@/src/i18n/useFormat';

function Booking({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const { formatReference, formatInstant, formatWorkTitle } = useFormat();
  const title = formatWorkTitle(job);
  return (
    <Screen
      eyebrow={`${formatReference(job.reference)} · ${t(`common.jobStatus.${job.status}`)}`}
      title={title}
      detail={`${formatInstant(job.slotStart, 'dayTime', job.timeZone)} · ${job.shopName}`}
      footer={<ChatButton threadId={job.threadId} label={t('booking.message')} />}
    >
      <FitterApproach job={job} />
      <BookingTimeline job={job} />
      <CustomerPaymentPanel job={job} />
      <ReviewPrompt job={job} />
      <Section title={t('booking.title')}>
        <BookingDetails job={job} />
        <VisitButtons job={job} title={title} />
        <BookingChanges job={job} />
      </Section>
      <JobReport job={job} />
      <Section title={t('booking.price')}>
        <PriceBreakdown lines={job.priceLines} totalCents={job.agreedPriceCents} />
      </Section>
      <BookedShop shopId={job.shopId} />
    </Screen>
  );
}

export function BookingView({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation();
  const job = useLiveDocument(JOBS_PATH, jobId);
  useSeenTarget('job', jobId);
  return (
    <LoadedScreen source={job} title={t('booking.title')}>
      {(data) => <Booking key={jobId} job={data} />}
    </LoadedScreen>
  );
}

export function BookingScreen({ route }: StaticScreenProps<{ jobId: string }>): ReactNode {
  return <BookingView jobId={route.params.jobId} />;
}
