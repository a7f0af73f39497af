import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { canWorkOnJob } from '@/domain/jobs/job-change';
import { hasWorkStarted, isJobActive } from '@/domain/jobs/job-work';
import { getVehicleTitle } from '@/domain/vehicles/vehicle';
import { CarSection } from '@/src/components/jobs/detail/CarSection';
import { ChecklistSection } from '@/src/components/jobs/detail/ChecklistSection';
import { CouldNotCompleteButton } from '@/src/components/jobs/detail/CouldNotCompleteButton';
import { CustomerSection } from '@/src/components/jobs/detail/CustomerSection';
import { FormsSection } from '@/src/components/jobs/detail/FormsSection';
import { JobFooter } from '@/src/components/jobs/detail/JobFooter';
import { JobOverview } from '@/src/components/jobs/detail/JobOverview';
import { NotesSection } from '@/src/components/jobs/detail/NotesSection';
import { OfficeSection } from '@/src/components/jobs/detail/OfficeSection';
import { PhotosSection } from '@/src/components/jobs/detail/PhotosSection';
import { PlaceSection } from '@/src/components/jobs/detail/PlaceSection';
import { StatusActions } from '@/src/components/jobs/detail/StatusActions';
import { TimelineSection } from '@/src/components/jobs/detail/TimelineSection';
import { TiresSection } from '@/src/components/jobs/detail/TiresSection';
import { useJobLabels } from '@/src/components/jobs/useJobLabels';
import { useSeenTarget } from '@/src/components/notices/useSeenNotices';
import { SyncBanner } from '@/src/components/offline/SyncBanner';
import { SyncIndicator } from '@/src/components/offline/SyncIndicator';
import { ShopPaymentPanel } from '@/src/components/payments/ShopPaymentPanel';
import { LoadedScreen, Screen } from '@/src/components/ui/Screen';
import { useFormat } from '@/src/i18n/useFormat';
import { useFitterJob } from '@/src/offline/useFitterJobs';
import { useEditAuthor } from '@/src/offline/useOutbox';

function JobDetail({
  job,
  onOpenJob,
}: {
  job: Job;
  onOpenJob: (jobId: string) => void;
}): ReactNode {
  const { formatCode, formatWorkTitle } = useFormat();
  const { getReferenceLabel } = useJobLabels();
  const author = useEditAuthor();
  const canWork = canWorkOnJob(job, author);
  const isOwnJob = job.fitterId === author.id;
  const isOfficeView = author.role === 'admin' && !isOwnJob;

  const visitSections = (
    <Fragment key="visit">
      <TiresSection job={job} />
      <PlaceSection job={job} />
      <CustomerSection job={job} isOwnJob={isOwnJob} />
      <CarSection job={job} />
    </Fragment>
  );
  const workSections = (
    <Fragment key="work">
      <ChecklistSection job={job} canWork={canWork} />
      <PhotosSection job={job} stage="before" />
      <FormsSection job={job} canWork={canWork} />
      <PhotosSection job={job} stage="after" />
      <NotesSection job={job} />
    </Fragment>
  );
  const businessSections = (
    <>
      {author.role === 'admin' && <OfficeSection job={job} />}
      <ShopPaymentPanel job={job} />
    </>
  );

  return (
    <Screen
      eyebrow={getReferenceLabel(job)}
      title={formatWorkTitle(job)}
      detail={`${job.customer.name} · ${formatCode(getVehicleTitle(job.vehicle))}`}
      actions={<SyncIndicator />}
      banner={<SyncBanner />}
      footer={isOwnJob && <JobFooter job={job} onOpenJob={onOpenJob} />}
    >
      <JobOverview job={job} canWork={canWork} />
      {isOfficeView && businessSections}
      {hasWorkStarted(job) ? [workSections, visitSections] : [visitSections, workSections]}
      {!isOfficeView && businessSections}
      <TimelineSection job={job} />
      {/* Not pinned for the office, where a stray tap would tell the customer that a fitter set off. */}
      {isOfficeView && isJobActive(job) && <StatusActions job={job} />}
      {canWork && isJobActive(job) && <CouldNotCompleteButton job={job} />}
    </Screen>
  );
}

interface JobViewProps {
  jobId: string;
  /** Opens the fitter's next job in the same pane. By default it gets its own screen. */
  onOpenJob?: (jobId: string) => void;
}

export function JobView({ jobId, onOpenJob }: JobViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const job = useFitterJob(jobId);
  useSeenTarget('job', jobId);
  const navigateToJob = (id: string): void => navigation.navigate('Job', { jobId: id });
  return (
    <LoadedScreen source={job} title={t('fitter.job.title')}>
      {(data) => <JobDetail key={data.id} job={data} onOpenJob={onOpenJob ?? navigateToJob} />}
    </LoadedScreen>
  );
}

export function JobScreen({ route }: StaticScreenProps<{ jobId: string }>): ReactNode {
  return <JobView jobId={route.params.jobId} />;
}
