import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sumCents } from '@/domain/payments/balance';
import { queryUnpaidJobs } from '@/domain/takings/queries';
import { useLiveQuery } from '@/src/hooks/useLive';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { Loaded } from '../ui/Loaded';
import { Pill } from '../ui/Pill';
import { Section } from '../ui/Section';
import { ShowMoreButton } from '../ui/ShowMoreButton';

/** Completed jobs of any date that are not paid. */
export function UnpaidJobs({ shopId }: { shopId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCode, formatReference, formatLocalDate, formatMoney } = useFormat();
  const unpaidJobs = useLiveQuery(queryUnpaidJobs(shopId));
  const { data: lines = [], loadMore } = unpaidJobs;
  const total = `${formatMoney(sumCents(lines))}${loadMore ? '+' : ''}`;
  return (
    <Section
      title={t('payments.takings.unpaid')}
      action={lines.length > 0 && <Pill tone="warning" label={total} />}
    >
      <Loaded source={unpaidJobs} skeletonRows={1}>
        {() =>
          lines.length === 0 && (
            <AppText tone="muted">{t('payments.takings.nothingUnpaid')}</AppText>
          )
        }
      </Loaded>
      {lines.map(({ id, reference, vehicleTitle, fitterName, date, amountCents }) => (
        <ListRow
          key={id}
          icon="alert-circle"
          iconTone="warning"
          title={`${formatMoney(amountCents)} · ${formatReference(reference)}`}
          detail={[formatLocalDate(date, 'monthDay'), formatCode(vehicleTitle), fitterName]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => navigation.navigate('Job', { jobId: id })}
        />
      ))}
      <ShowMoreButton onPress={loadMore} />
    </Section>
  );
}
