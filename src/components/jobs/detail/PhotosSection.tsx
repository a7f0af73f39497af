import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_JOB_PHOTOS } from '@/domain/common/limits';
import type { Job } from '@/domain/jobs/job';
import { listPhotoPaths, type PhotoStage } from '@/domain/jobs/job-work';
import { isWaiting } from '@/src/offline/outbox-entry';
import { useOutbox, useOutboxEntries } from '@/src/offline/useOutbox';
import { WaitingPill } from '../../offline/WaitingPill';
import { PhotoGrid } from '../../photos/PhotoGrid';
import { PhotoPicker } from '../../photos/PhotoPicker';
import { Section } from '../../ui/Section';

export function PhotosSection({ job, stage }: { job: Job; stage: PhotoStage }): ReactNode {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const waitingEntries = useOutboxEntries()
    .filter((entry) => entry.kind === 'photo')
    .filter((entry) => entry.jobId === job.id && isWaiting(entry));
  const localPhotos = waitingEntries
    .filter((entry) => entry.stage === stage)
    .map((entry) => entry.photo);
  const title = t(`fitter.photos.${stage}`);
  return (
    <Section title={title} action={localPhotos.length > 0 && <WaitingPill />}>
      <PhotoGrid paths={listPhotoPaths(job, stage)} localPhotos={localPhotos} />
      <PhotoPicker
        label={title}
        photos={[]}
        maxCount={MAX_JOB_PHOTOS}
        usedCount={job.photoUrls.length + waitingEntries.length}
        onAdd={(photo) => outbox.queuePhoto(job, photo, stage)}
      />
    </Section>
  );
}
