import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { usePhotoUri, type PhotoReference } from './usePhotoUri';

export const TILE_CLASSES =
  'h-[88px] w-[88px] items-center justify-center overflow-hidden rounded-lg border border-border bg-card';

interface PhotoThumbnailProps {
  photo: PhotoReference;
  label: string;
  onPress: () => void;
}

export function PhotoThumbnail({ photo, label, onPress }: PhotoThumbnailProps): ReactNode {
  const { data: uri, error } = usePhotoUri(photo, 'thumbnail');
  return (
    <Touchable aria-label={label} onPress={onPress} className={TILE_CLASSES}>
      {uri ? (
        <Image aria-hidden source={{ uri }} className="h-full w-full" />
      ) : (
        <Icon name={error ? 'cloud-off' : 'image'} size={22} tone="muted" />
      )}
    </Touchable>
  );
}
