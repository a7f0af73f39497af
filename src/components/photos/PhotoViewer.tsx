import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, useWindowDimensions, View } from 'react-native';
import { colors } from '@/src/constants/theme';
import { ErrorAlert } from '../ui/Alert';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { usePhotoUri, type PhotoReference } from './usePhotoUri';

const WINDOW_HEIGHT_FRACTION = 0.6;

function FullPhoto({ photo, label }: { photo: PhotoReference; label: string }): ReactNode {
  const { t } = useTranslation();
  const { data: uri, error, retry } = usePhotoUri(photo, 'full');
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  if (error) return <ErrorAlert error={error} onRetry={retry} />;
  return (
    <View className="justify-center overflow-hidden rounded-lg bg-page" style={{ height }}>
      {uri ? (
        <Image
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          resizeMode="contain"
          className="h-full w-full"
        />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
      )}
    </View>
  );
}

interface PhotoViewerProps {
  photos: PhotoReference[];
  initialIndex: number;
  onClose: () => void;
}

/** Shows one full photo at a time, and loads no other. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const [chosenIndex, setChosenIndex] = useState(initialIndex);
  const index = Math.min(chosenIndex, photos.length - 1);
  const photo = photos[index];
  const title = t('photos.position', { number: index + 1, total: photos.length });
  return (
    <Sheet title={title} onClose={onClose}>
      {photo ? <FullPhoto photo={photo} label={title} /> : null}
      {photos.length > 1 && (
        <View className="flex-row justify-between">
          <IconButton
            icon="chevron-left"
            label={t('photos.previous')}
            isDisabled={index === 0}
            onPress={() => setChosenIndex(index - 1)}
          />
          <IconButton
            icon="chevron-right"
            label={t('photos.next')}
            isDisabled={index === photos.length - 1}
            onPress={() => setChosenIndex(index + 1)}
          />
        </View>
      )}
    </Sheet>
  );
}
