import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getExtraQuoteStatus } from '@/domain/extra-work/extra-quote';
import { queryExtraQuotes } from '@/domain/extra-work/queries';
import type { Job } from '@/domain/jobs/job';
import { isJobActive } from '@/domain/jobs/job-work';
import { useLiveQuery } from '@/src/hooks/useLive';
import { useNetwork } from '@/src/services/network';
import { ErrorAlert } from '../ui/Alert';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { CustomerQuoteActions, ShopQuoteActions } from './ExtraQuoteActions';
import { ExtraQuoteCard } from './ExtraQuoteCard';

interface ExtraWorkSectionProps {
  job: Job;
  audience: 'customer' | 'shop';
}

const JOB_ROUTES = { customer: 'Booking', shop: 'Job' };

/** A job's quotes for extra work, and the links between the jobs of one visit. */
export function ExtraWorkSection({ job, audience }: ExtraWorkSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: quotes = [], error, retry } = useLiveQuery(queryExtraQuotes(job.id));
  // Offline, the screen's banner already explains why nothing loads.
  const shownError = useNetwork().isOnline ? error : null;
  const canOffer = audience === 'shop' && isJobActive(job);
  if (!canOffer && !job.parentJobId && !shownError && quotes.length === 0) return null;

  const QuoteActions = audience === 'shop' ? ShopQuoteActions : CustomerQuoteActions;
  const renderJobLink = (label: string, jobId: string): ReactNode => (
    <Button
      label={label}
      icon="link"
      variant="secondary"
      onPress={() => navigation.dispatch(StackActions.push(JOB_ROUTES[audience], { jobId }))}
    />
  );

  return (
    <Section title={t('payments.extra.title')}>
      {job.parentJobId && renderJobLink(t('payments.extra.openParent'), job.parentJobId)}
      <ErrorAlert error={shownError} onRetry={retry} />
      {quotes.map((quote) => {
        const status = getExtraQuoteStatus(quote, job);
        return (
          <ExtraQuoteCard key={quote.id} quote={quote} status={status}>
            {status === 'sent' && <QuoteActions job={job} quote={quote} />}
            {status === 'accepted' && renderJobLink(t('payments.extra.open'), quote.linkedJobId)}
          </ExtraQuoteCard>
        );
      })}
      {canOffer && (
        <Button
          label={t('payments.extra.offer')}
          icon="plus"
          variant="secondary"
          onPress={() => navigation.navigate('ExtraWork', { jobId: job.id })}
        />
      )}
    </Section>
  );
}
