import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { getReviewsPath, isJobReviewable } from '@/domain/reviews/review';
import { useProfile } from '@/src/auth/useSession';
import { useLiveDocument } from '@/src/hooks/useLive';
import { useBlocks } from '../moderation/useBlocks';
import { ErrorAlert } from '../ui/Alert';
import { Section } from '../ui/Section';
import { ReviewCard } from './ReviewCard';
import { ReviewForm } from './ReviewForm';

function JobReview({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const review = useLiveDocument(getReviewsPath(job.shopId), job.id);
  const blocks = useBlocks().data;
  if (review.data === undefined) return <ErrorAlert error={review.error} onRetry={review.retry} />;
  if (review.data === null) return <ReviewForm job={job} />;
  return (
    <Section title={t('reviews.yours')}>
      <ReviewCard review={review.data} blocks={blocks} />
    </Section>
  );
}

/** Asks for a completed job's review, then shows it with the shop's reply. */
export function ReviewPrompt({ job }: { job: Job }): ReactNode {
  const isOwnShop = useProfile().shopId === job.shopId;
  return isJobReviewable(job) && !isOwnShop ? <JobReview key={job.id} job={job} /> : null;
}
