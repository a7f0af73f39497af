import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { getVehicleTitle } from '@/domain/vehicles/vehicle';
import { useFormat } from '@/src/i18n/useFormat';
import { DetailList } from '../ui/DetailList';

export function BookingDetails({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const { formatCode, formatDuration } = useFormat();
  const guarantee =
    job.guaranteeMonths > 0 ? t('providers.terms.months', { count: job.guaranteeMonths }) : null;
  return (
    <DetailList
      rows={[
        { label: t(`common.atPlace.${job.installPlace}`), value: job.address },
        { label: t('booking.duration'), value: formatDuration(job.durationMin) },
        { label: t('booking.car'), value: formatCode(getVehicleTitle(job.vehicle)) },
        { label: t('booking.fitter'), value: job.fitterName },
        { label: t('booking.guarantee'), value: guarantee },
        { label: t('booking.work'), value: job.description },
        { label: t('booking.notes'), value: job.accessNotes },
      ]}
    />
  );
}
