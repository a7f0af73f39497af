import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { listOtherDueJobs } from '@/domain/payments/amount-to-collect';
import { useFormat } from '@/src/i18n/useFormat';
import { useFitterJobs } from '@/src/offline/useFitterJobs';
import { ListRow } from '../ui/ListRow';

/** Extra work has its own balance, which a fitter could otherwise leave without collecting. */
export function OtherVisitBalances({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatWorkTitle } = useFormat();
  const { data: jobs = [] } = useFitterJobs();
  return listOtherDueJobs(job, jobs).map(({ id, title, category, agreedPriceCents }) => (
    <ListRow
      key={id}
      icon="dollar-sign"
      iconTone="warning"
      title={t('payments.take.alsoDue', { amount: formatMoney(agreedPriceCents) })}
      detail={formatWorkTitle({ title, category })}
      onPress={() => navigation.navigate('TakePayment', { jobId: id })}
    />
  ));
}
