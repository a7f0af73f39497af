import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { getVehicleTitle } from '@/domain/vehicles/vehicle';
import { useFormat } from '@/src/i18n/useFormat';
import { DetailList } from '../../ui/DetailList';
import { Section } from '../../ui/Section';

export function CarSection({ job: { vehicle, wheelLockKey } }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const { formatCode } = useFormat();
  const { make, plate, plateRegion, tireSize, rearTireSize } = vehicle;
  return (
    <Section title={t('fitter.job.car')}>
      <DetailList
        rows={[
          { label: t('fitter.job.vehicle'), value: make && getVehicleTitle(vehicle) },
          { label: t('fitter.job.plate'), value: plate && formatCode(`${plate} · ${plateRegion}`) },
          { label: t('fitter.job.tireSize'), value: formatCode(tireSize) },
          { label: t('fitter.job.rearTireSize'), value: rearTireSize && formatCode(rearTireSize) },
          { label: t('fitter.job.wheelLocks'), value: t(`fitter.wheelLockKey.${wheelLockKey}`) },
        ]}
      />
    </Section>
  );
}
