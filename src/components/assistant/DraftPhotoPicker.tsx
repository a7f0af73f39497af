import type { ReactNode } from 'react';
import { MAX_REQUEST_PHOTOS } from '@/domain/common/limits';
import { PhotoPicker } from '../photos/PhotoPicker';
import type { DraftEditor } from './useRequestDraft';

export function DraftPhotoPicker({ editor }: { editor: DraftEditor }): ReactNode {
  const { draft, updateDraft } = editor;
  return (
    <PhotoPicker
      photos={draft.photos}
      maxCount={MAX_REQUEST_PHOTOS}
      onAdd={(photo) => updateDraft(({ photos }) => ({ photos: [...photos, photo] }))}
      onRemove={(photo) =>
        updateDraft(({ photos }) => ({ photos: photos.filter(({ id }) => id !== photo.id) }))
      }
    />
  );
}
