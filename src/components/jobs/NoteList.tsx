import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Job } from '@/domain/jobs/job';
import { useFormat } from '@/src/i18n/useFormat';
import { WaitingPill } from '../offline/WaitingPill';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

interface NoteListProps {
  job: Job;
  /** The IDs of the notes that the server does not have yet. */
  waitingIds?: string[];
}

export function NoteList({ job, waitingIds = [] }: NoteListProps): ReactNode {
  const { formatInstant } = useFormat();
  return job.notes.map((note) => (
    <Card key={note.id}>
      <View className="gap-1">
        <AppText selectable>{note.text}</AppText>
        <AppText variant="detail" tone="muted">
          {`${note.authorName} · ${formatInstant(note.at, 'dayTime', job.timeZone)}`}
        </AppText>
      </View>
      {waitingIds.includes(note.id) && <WaitingPill />}
    </Card>
  ));
}
