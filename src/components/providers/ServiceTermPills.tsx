import type { ReactNode } from 'react';
import type { ServicePage } from '@/domain/providers/service-page';
import { useFormat } from '@/src/i18n/useFormat';
import { Pill, PillRow } from '../ui/Pill';

export function ServiceTermPills({ servicePage }: { servicePage: ServicePage }): ReactNode {
  const { formatDuration, formatGuarantee } = useFormat();
  const { durationMin, guaranteeMonths } = servicePage;
  return (
    <PillRow>
      <Pill icon="clock" label={formatDuration(durationMin)} />
      <Pill icon="award" label={formatGuarantee(guaranteeMonths)} />
    </PillRow>
  );
}
