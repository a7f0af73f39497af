import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OfferedTire } from '@/domain/tires/tire-set';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../ui/AppText';

/** A line for each size, such as "225/45R17 94W · Summer · Run-flat". */
export function TireSpecs({ tires }: { tires: OfferedTire[] }): ReactNode {
  const { t } = useTranslation();
  const { formatCode } = useFormat();
  return tires.map(({ tireSize, loadIndex, speedRating, season, runFlat }, index) => {
    const parts = [
      formatCode(`${tireSize} ${loadIndex ?? ''}${speedRating ?? ''}`.trim()),
      season && t(`tires.seasons.${season}`),
      runFlat && t('tires.runFlat'),
    ];
    return (
      <AppText key={index} variant="detail" tone="muted">
        {parts.filter(Boolean).join(' · ')}
      </AppText>
    );
  });
}
