import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { uploadRequestPhotos } from '@/src/api/requests';
import { useProfile } from '@/src/auth/useSession';
import { readPendingPhotos } from '@/src/services/request-drafts';
import { Alert } from '../ui/Alert';
import { RetryButton } from '../ui/RetryButton';

/** Uploads the request's photos that are still on this device, and reports how that goes. */
export function PhotoUploadStatus({ requestId }: { requestId: string }): ReactNode {
  const { t } = useTranslation();
  const { id: uid } = useProfile();
  const { data: photos = [] } = useQuery({
    queryKey: ['pendingRequestPhotos', requestId],
    queryFn: () => readPendingPhotos(uid, requestId),
  });
  // As a query, the upload is shared between mounts and starts again on reconnect.
  const upload = useQuery({
    queryKey: ['requestPhotoUpload', requestId],
    queryFn: photos.length > 0 ? () => uploadRequestPhotos(uid, requestId, photos) : skipToken,
    staleTime: Infinity,
  });

  if (upload.isFetching)
    return <Alert icon="upload-cloud" message={t('requests.uploadingPhotos')} />;
  if (upload.isError) {
    return (
      <Alert tone="danger" message={t('requests.photosNotSent')}>
        <RetryButton onPress={() => upload.refetch()} />
      </Alert>
    );
  }
  const missingCount = upload.data ?? 0;
  return missingCount > 0 && <Alert tone="warning" message={t('requests.photosMissing')} />;
}
