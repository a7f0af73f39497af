import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { VoiceAssistantSheet } from './VoiceAssistantSheet';

/** Opens the voice assistant for `job`. It is as high as a large button, to sit beside one. */
export function VoiceAssistantButton({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('voice.title')}
        onPress={() => setIsOpen(true)}
        className="h-16 w-16 items-center justify-center rounded-md border border-accent bg-accent/12"
      >
        <Icon name="mic" size={26} tone="accent" />
      </Touchable>
      {isOpen && <VoiceAssistantSheet key={job.id} job={job} onClose={() => setIsOpen(false)} />}
    </>
  );
}
