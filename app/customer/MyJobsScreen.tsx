import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MyJobsEntry } from '@/domain/bookings/my-jobs';
import { useMyJobs } from '@/src/components/bookings/useMyJobs';
import { JobCard } from '@/src/components/jobs/JobCard';
import { RequestCard } from '@/src/components/requests/RequestCard';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ListScreen } from '@/src/components/ui/ListScreen';
import { Section } from '@/src/components/ui/Section';
import { SplitView, useDetailSelection } from '@/src/components/ui/SplitView';
import { BookingView } from './BookingScreen';
import { RequestView } from './RequestScreen';

type EntryKey = Pick<MyJobsEntry, 'kind' | 'id'>;

function EntryDetail({ kind, id }: EntryKey): ReactNode {
  return kind === 'booking' ? <BookingView jobId={id} /> : <RequestView key={id} requestId={id} />;
}

function NoJobs(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon="clipboard" title={t('booking.myJobs.empty')}>
      <Button
        label={t('tires.search.title')}
        icon="disc"
        onPress={() => navigation.navigate('CustomerTabs', { screen: 'Tires' }, { pop: true })}
      />
      <Button
        label={t('booking.myJobs.describe')}
        icon="message-circle"
        variant="secondary"
        onPress={() => navigation.navigate('Assistant', {})}
      />
    </EmptyState>
  );
}

export function MyJobsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useMyJobs();
  const { selectedId: selection, openDetail } = useDetailSelection<EntryKey>(
    ({ kind, id }) =>
      kind === 'booking'
        ? navigation.navigate('Booking', { jobId: id })
        : navigation.navigate('Request', { requestId: id }),
    entries.data?.[0],
  );

  function renderEntry(entry: MyJobsEntry, index: number): ReactNode {
    const cardProps = { isSelected: entry.id === selection?.id, onPress: () => openDetail(entry) };
    const card =
      entry.kind === 'booking' ? (
        <JobCard job={entry.job} audience="customer" {...cardProps} />
      ) : (
        <RequestCard request={entry.request} {...cardProps} />
      );
    if (entries.data?.[index - 1]?.isActive === entry.isActive) return card;
    const title = t(entry.isActive ? 'booking.myJobs.active' : 'booking.myJobs.past');
    return <Section title={title}>{card}</Section>;
  }

  return (
    <SplitView
      placeholder={t('booking.myJobs.placeholder')}
      isListEmpty={!entries.data?.length}
      detail={selection && <EntryDetail kind={selection.kind} id={selection.id} />}
    >
      <ListScreen
        eyebrow={t('booking.myJobs.eyebrow')}
        title={t('common.tabs.MyJobs')}
        source={entries}
        getKey={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={renderEntry}
        emptyState={<NoJobs />}
      />
    </SplitView>
  );
}
