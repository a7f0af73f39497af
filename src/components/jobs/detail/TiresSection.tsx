import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { getTireName } from '@/domain/tires/tire-set';
import { useFormat } from '@/src/i18n/useFormat';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

export function TiresSection({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const { formatCode } = useFormat();
  if (job.tires.length === 0) return null;
  return (
    <Section title={t('fitter.job.tiresToLoad')}>
      {job.tires.map(({ priceId, quantity, tireSize, brand, model }) => (
        <ListRow
          key={`${priceId} ${tireSize}`}
          icon="disc"
          title={formatCode(`${quantity} × ${tireSize}`)}
          detail={getTireName({ brand, model })}
        />
      ))}
    </Section>
  );
}
