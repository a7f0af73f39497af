import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Job } from '@/domain/jobs/job';
import { findCompletionTime, findGuaranteeEndDate } from '@/domain/receipts/guarantee';
import { queryServiceHistory } from '@/domain/receipts/queries';
import { useProfile } from '@/src/auth/useSession';
import { useLiveQuery } from '@/src/hooks/useLive';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Loaded } from '../ui/Loaded';
import { Pill, PillRow } from '../ui/Pill';
import { Section } from '../ui/Section';
import { ShowMoreButton } from '../ui/ShowMoreButton';

function ServiceRecord({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCode, formatInstant, formatLocalDate, formatMoney, formatWorkTitle } = useFormat();
  const completionDate = formatInstant(
    findCompletionTime(job) ?? job.slotStart,
    'date',
    job.timeZone,
  );
  const guaranteeEndDate = findGuaranteeEndDate(job);
  return (
    <Card onPress={() => navigation.navigate('Booking', { jobId: job.id })}>
      <View>
        <AppText isBold>{formatWorkTitle(job)}</AppText>
        <AppText variant="detail" tone="muted">{`${completionDate} · ${job.shopName}`}</AppText>
      </View>
      <PillRow>
        <Pill icon="tag" label={formatMoney(job.agreedPriceCents)} />
        {job.tires.map(({ priceId, tireSize, quantity, brand, model }) => (
          <Pill
            key={`${priceId} ${tireSize}`}
            icon="disc"
            label={formatCode(`${quantity} × ${brand} ${model}`)}
          />
        ))}
        {guaranteeEndDate && (
          <Pill
            icon="shield"
            label={t('payments.history.guaranteedUntil', {
              date: formatLocalDate(guaranteeEndDate, 'date'),
            })}
          />
        )}
      </PillRow>
    </Card>
  );
}

export function ServiceHistory({ vehicleId }: { vehicleId: string }): ReactNode {
  const { t } = useTranslation();
  const history = useLiveQuery(queryServiceHistory(useProfile().id, vehicleId));
  return (
    <Section title={t('payments.history.title')}>
      <Loaded source={history} skeletonRows={1}>
        {(jobs) =>
          jobs.length === 0 ? (
            <AppText tone="muted">{t('payments.history.empty')}</AppText>
          ) : (
            jobs.map((job) => <ServiceRecord key={job.id} job={job} />)
          )
        }
      </Loaded>
      <ShowMoreButton onPress={history.loadMore} />
    </Section>
  );
}
