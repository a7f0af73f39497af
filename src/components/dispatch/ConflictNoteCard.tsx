import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ConflictNote } from '@/domain/jobs/conflict-note';
import { callServer } from '@/src/api/call-server';
import { useFormat } from '@/src/i18n/useFormat';
import { useJobLabels } from '../jobs/useJobLabels';
import { PhotoGrid } from '../photos/PhotoGrid';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmButton } from '../ui/Confirm';

export function ConflictNoteCard({
  note,
  timeZone,
}: {
  note: ConflictNote;
  timeZone?: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatReference, formatInstant } = useFormat();
  const { describeChange, describeConflict } = useJobLabels();
  return (
    <Card>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="detail" tone="accent" isBold>
          {formatReference(note.jobReference)}
        </AppText>
        <AppText variant="detail" tone="muted" className="shrink">
          {`${note.authorName} · ${formatInstant(note.at, 'dayTime', timeZone)}`}
        </AppText>
      </View>
      <AppText isBold selectable>
        {describeChange(note.change, note.taskLabel)}
      </AppText>
      {note.change.kind === 'photo' && <PhotoGrid paths={[note.change.path]} />}
      <AppText tone="muted">{describeConflict(note)}</AppText>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('dispatch.conflicts.openJob')}
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => navigation.navigate('Job', { jobId: note.jobId })}
        />
        <ConfirmButton
          label={t('dispatch.conflicts.clear')}
          icon="check"
          variant="secondary"
          size="small"
          className="grow"
          title={t('dispatch.conflicts.clearTitle')}
          message={t('dispatch.conflicts.clearMessage')}
          onConfirm={() => callServer('clearConflictNote', { noteId: note.id })}
        />
      </View>
    </Card>
  );
}
