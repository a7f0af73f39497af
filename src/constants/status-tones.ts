import type { JobStatus } from '@/domain/jobs/job-work';
import type { PaymentStatus } from '@/domain/payments/job-payment';
import type { Tone } from './theme';

export const JOB_STATUS_TONES: Record<JobStatus, Tone> = {
  booked: 'info',
  en_route: 'accent',
  in_progress: 'accent',
  paused: 'warning',
  completed: 'success',
  cancelled: 'danger',
};

export const PAYMENT_STATUS_TONES: Record<PaymentStatus, Tone> = {
  unpaid: 'warning',
  authorized: 'info',
  paid: 'success',
  refunded: 'neutral',
};
