import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LocalPhoto } from '@/domain/photos/photo';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

interface PhotoGridProps {
  /** Entries of `photoUrls`. */
  paths: string[];
  localPhotos?: LocalPhoto[];
  /** Gives each of `localPhotos` a remove button. */
  onRemove?: (photo: LocalPhoto) => unknown;
}

/** Thumbnails. The full photo loads only when one is tapped. */
export function PhotoGrid({ paths, localPhotos = [], onRemove }: PhotoGridProps): ReactNode {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const photos = [...paths, ...localPhotos];
  if (photos.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((photo, index) => (
        <View key={typeof photo === 'string' ? photo : photo.id}>
          <PhotoThumbnail
            photo={photo}
            label={t('photos.position', { number: index + 1, total: photos.length })}
            onPress={() => setOpenIndex(index)}
          />
          {onRemove && typeof photo !== 'string' && (
            <Touchable
              aria-label={t('photos.remove', { number: index + 1 })}
              onPress={() => onRemove(photo)}
              className="absolute top-0 h-11 w-11 items-end p-1"
              style={{ end: 0 }}
            >
              <View className="rounded-full border border-outline bg-page p-1">
                <Icon name="x" size={14} />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}
