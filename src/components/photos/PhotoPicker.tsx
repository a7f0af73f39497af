import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DomainError, hasErrorCode } from '@/domain/common/domain-error';
import type { LocalPhoto, PhotoImages } from '@/domain/photos/photo';
import { useProfile } from '@/src/auth/useSession';
import { useAction } from '@/src/hooks/useAction';
import { deleteLocalPhoto } from '@/src/services/photos/photo-store';
import { importPhoto, pickImages, type ImageSource } from '@/src/services/photos/pick-photos';
import { OpenSettingsButton } from '../OpenSettingsButton';
import { Alert, ErrorAlert } from '../ui/Alert';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { PhotoGrid } from './PhotoGrid';

const SOURCES = [
  { source: 'camera', icon: 'camera' },
  { source: 'library', icon: 'image' },
] as const;

interface PhotoPickerProps {
  photos: LocalPhoto[];
  /** Called once for each photo, possibly several times between renders. */
  onAdd: (photo: LocalPhoto) => unknown;
  /** The picker deletes the photo's files afterwards. Without it, photos cannot be removed. */
  onRemove?: (photo: LocalPhoto) => unknown;
  maxCount: number;
  /** How many photos besides `photos` count toward `maxCount`. */
  usedCount?: number;
  /** Names the group for screen readers, where a screen has several pickers. */
  label?: string;
  /** Replaces writing to the device's photo store. */
  writePhoto?: (photo: LocalPhoto, images: PhotoImages) => Promise<void>;
}

export function PhotoPicker({
  photos,
  onAdd,
  onRemove,
  maxCount,
  usedCount = 0,
  label,
  writePhoto,
}: PhotoPickerProps): ReactNode {
  const { t } = useTranslation();
  const { id: uid } = useProfile();
  const [activeSource, setActiveSource] = useState<ImageSource | null>(null);
  const freeCount = maxCount - usedCount - photos.length;

  const add = useAction(async (source: ImageSource) => {
    setActiveSource(source);
    const uris = await pickImages(source, freeCount);
    // One unreadable file must not abort the import of the other files.
    const errors: unknown[] = [];
    for (const uri of uris.slice(0, freeCount)) {
      await importPhoto(uri, uid, writePhoto).then(onAdd, (error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
    if (uris.length > freeCount)
      throw new DomainError('photos.errors.limitReached', { limit: maxCount });
  });
  const remove = useAction(async (photo: LocalPhoto) => {
    add.clearError();
    await onRemove?.(photo);
    await deleteLocalPhoto(photo);
  });

  return (
    <View role="group" aria-label={label ?? t('photos.title')} className="gap-3">
      <PhotoGrid localPhotos={photos} onRemove={onRemove && remove.run} />
      {freeCount > 0 ? (
        <View className="flex-row flex-wrap gap-2">
          {SOURCES.map(({ source, icon }) => (
            <Button
              key={source}
              label={t(`photos.source.${source}`)}
              icon={icon}
              variant="secondary"
              size="small"
              className="grow"
              isPending={add.isPending && activeSource === source}
              onPress={() => add.run(source)}
            />
          ))}
        </View>
      ) : (
        <AppText variant="detail" tone="muted">
          {t('photos.full', { limit: maxCount })}
        </AppText>
      )}
      {hasErrorCode(add.error, 'photos.errors.cameraDenied') ? (
        <Alert message={t('photos.errors.cameraDenied')} icon="camera-off">
          <OpenSettingsButton />
        </Alert>
      ) : (
        <ErrorAlert error={add.error ?? remove.error} />
      )}
    </View>
  );
}
