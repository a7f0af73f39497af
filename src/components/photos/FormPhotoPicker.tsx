import type { Dispatch, ReactNode, SetStateAction } from 'react';
import type { LocalPhoto } from '@/domain/photos/photo';
import { writeMemoryPhoto } from '@/src/services/photos/memory-photos';
import { PhotoPicker } from './PhotoPicker';

interface FormPhotoPickerProps {
  photos: LocalPhoto[];
  setPhotos: Dispatch<SetStateAction<LocalPhoto[]>>;
  maxCount: number;
}

/** For a form with no saved draft. Its photos stay in memory, so abandoning it leaves no files. */
export function FormPhotoPicker({ photos, setPhotos, maxCount }: FormPhotoPickerProps): ReactNode {
  return (
    <PhotoPicker
      photos={photos}
      maxCount={maxCount}
      writePhoto={writeMemoryPhoto}
      onAdd={(photo) => setPhotos((current) => [...current, photo])}
      onRemove={(photo) => setPhotos((current) => current.filter(({ id }) => id !== photo.id))}
    />
  );
}
