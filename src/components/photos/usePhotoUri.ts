import { useQuery } from '@tanstack/react-query';
import type { LocalPhoto, PhotoSize } from '@/domain/photos/photo';
import { fetchPhoto } from '@/src/api/photos';
import type { Loadable } from '@/src/hooks/loadable';
import { readPhoto } from '@/src/services/photos/memory-photos';

/** An uploaded photo's document path, or a photo that is still on this device. */
export type PhotoReference = string | LocalPhoto;

async function loadPhotoUri(photo: PhotoReference, size: PhotoSize): Promise<string> {
  const loading = typeof photo === 'string' ? fetchPhoto(photo, size) : readPhoto(photo, size);
  return `data:image/jpeg;base64,${await loading}`;
}

export function usePhotoUri(photo: PhotoReference, size: PhotoSize): Loadable<string> {
  const { data, error, refetch } = useQuery({
    queryKey: ['photo', photo, size],
    queryFn: () => loadPhotoUri(photo, size),
    staleTime: Infinity,
  });
  return { data, error, retry: () => refetch() };
}
