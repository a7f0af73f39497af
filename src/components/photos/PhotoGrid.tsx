import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LocalPhoto } from '@/domain/photos/photo';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { PhotoThumbnail, TILE_CLASSES } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

/** Three rows on a phone. Each thumbnail is one document read. */
const MAX_INITIAL_TILE_COUNT = 9;

interface PhotoGridProps {
  /** Entries of `photoUrls`. */
  paths?: string[];
  localPhotos?: LocalPhoto[];
  /** Gives each of `localPhotos` a remove button. */
  onRemove?: (photo: LocalPhoto) => unknown;
}

/** The latest thumbnails, after a tile that shows the rest. A full photo loads only when tapped. */
export function PhotoGrid({ paths = [], localPhotos = [], onRemove }: PhotoGridProps): ReactNode {
  const { t } = useTranslation();
  const { formatCode } = useFormat();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  // Set once, so that a photo added later never hides another.
  const [hiddenCount, setHiddenCount] = useState(
    paths.length > MAX_INITIAL_TILE_COUNT ? paths.length - (MAX_INITIAL_TILE_COUNT - 1) : 0,
  );
  const photos = [...paths, ...localPhotos];
  if (photos.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {hiddenCount > 0 && (
        <Touchable
          aria-label={`${t('common.showMore')} +${hiddenCount}`}
          onPress={() => setHiddenCount(0)}
          className={TILE_CLASSES}
        >
          <AppText variant="heading" tone="accent">
            {formatCode(`+${hiddenCount}`)}
          </AppText>
        </Touchable>
      )}
      {[...photos.entries()].slice(hiddenCount).map(([index, photo]) => (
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
