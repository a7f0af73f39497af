import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RequestWork } from '@/domain/requests/request';
import { formatRequestedTire, listVehicleTireSizes } from '@/domain/requests/requested-tires';
import { KIND_BY_CATEGORY } from '@/domain/requests/categories';
import { getVehicleTitle, type VehicleDescription } from '@/domain/vehicles/vehicle';
import { useFormat } from '@/src/i18n/useFormat';
import { PhotoGrid } from '../photos/PhotoGrid';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { FindingsList } from './FindingsList';

interface RequestDetailsProps {
  /** The customer's request, or a shop's masked lead. */
  work: RequestWork & { vehicle: VehicleDescription; photoUrls: string[] };
  town: string;
}

export function RequestDetails({ work, town }: RequestDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatCode } = useFormat();
  const [isTranscriptShown, setIsTranscriptShown] = useState(false);
  const hasOwnTranscript = !work.summary.includes(work.transcript);
  const tireTexts =
    work.tires.length > 0
      ? work.tires.map(formatRequestedTire)
      : listVehicleTireSizes(work.vehicle);
  const isTireWork = KIND_BY_CATEGORY[work.category] === 'tire';

  return (
    <>
      {work.summary ? (
        <AppText variant="large" selectable>
          {work.summary}
        </AppText>
      ) : null}
      <PhotoGrid paths={work.photoUrls} />
      <FindingsList
        findings={work}
        typedAnswers={work.typedAnswers}
        leadingRows={[
          {
            label: t('requests.details.car'),
            value: work.vehicle.make && formatCode(getVehicleTitle(work.vehicle)),
          },
          {
            label: t('common.workKind.tire'),
            value: isTireWork ? tireTexts.map(formatCode).join(' + ') : null,
          },
          { label: t('requests.details.place'), value: t(`common.atPlace.${work.installPlace}`) },
          { label: t('common.zip'), value: formatCode(`${work.zip} · ${town}`) },
        ]}
      />
      {hasOwnTranscript && !isTranscriptShown && (
        <Button
          label={t('requests.details.showTranscript')}
          variant="text"
          size="small"
          onPress={() => setIsTranscriptShown(true)}
        />
      )}
      {isTranscriptShown && (
        <Field label={t('requests.details.transcript')}>
          <AppText selectable>{work.transcript}</AppText>
        </Field>
      )}
    </>
  );
}
