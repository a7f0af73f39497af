import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DomainError } from '@/domain/common/domain-error';
import { MAX_VERIFICATION_PHOTOS } from '@/domain/common/limits';
import type { LocalPhoto } from '@/domain/photos/photo';
import type { Shop } from '@/domain/shops/shop';
import type { Verification } from '@/domain/verification/verification';
import { callServer } from '@/src/api/call-server';
import { submitVerificationPhotos } from '@/src/api/verification';
import { useProfile } from '@/src/auth/useSession';
import { PhotoGrid } from '@/src/components/photos/PhotoGrid';
import { FormPhotoPicker } from '@/src/components/photos/FormPhotoPicker';
import { useVerification } from '@/src/components/shops/useVerification';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Alert } from '@/src/components/ui/Alert';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { ConfirmButton } from '@/src/components/ui/Confirm';
import { LoadedScreen, Screen } from '@/src/components/ui/Screen';
import { useAction } from '@/src/hooks/useAction';
import { useShop } from '@/src/hooks/useShop';
import { useFormat } from '@/src/i18n/useFormat';

function PendingSubmission({ verification }: { verification: Verification }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  return (
    <>
      <Alert
        icon="clock"
        message={t('office.verification.pending', {
          date: formatInstant(verification.submittedAt, 'date'),
        })}
      />
      <PhotoGrid key={verification.submissionId} paths={verification.photoUrls} />
      <ConfirmButton
        label={t('office.verification.withdraw')}
        variant="secondary"
        title={t('office.verification.withdraw')}
        message={t('office.verification.withdrawMessage')}
        onConfirm={() => callServer('withdrawVerification', {})}
      />
    </>
  );
}

function VerificationView({
  shop,
  verification,
}: {
  shop: Shop;
  verification: Verification | null;
}): ReactNode {
  const { t } = useTranslation();
  const { id: uid } = useProfile();
  const [photos, setPhotos] = useState<LocalPhoto[]>([]);
  const canSubmit = !shop.verified && verification?.status !== 'pending';

  const submit = useAction(async () => {
    if (photos.length === 0) throw new DomainError('office.errors.papersMissing');
    await submitVerificationPhotos(shop.id, uid, photos);
    setPhotos([]);
  });

  return (
    <Screen
      eyebrow={t('office.hub.title')}
      title={t('office.menu.Verification.title')}
      detail={t('office.verification.detail')}
      hasUnsavedChanges={canSubmit && photos.length > 0}
      footer={
        canSubmit && (
          <ActionButton label={t('office.verification.submit')} icon="send" action={submit} />
        )
      }
    >
      {shop.verified && (
        <Alert tone="success" icon="shield" message={t('office.verification.approved')} />
      )}
      {verification?.status === 'pending' && <PendingSubmission verification={verification} />}
      {verification?.status === 'refused' && (
        <Alert
          tone="danger"
          message={t('office.verification.refused', { reason: verification.refusalReason })}
        />
      )}
      {canSubmit && (
        <Card>
          <AppText>{t('office.verification.instructions')}</AppText>
          <FormPhotoPicker
            photos={photos}
            setPhotos={setPhotos}
            maxCount={MAX_VERIFICATION_PHOTOS}
          />
        </Card>
      )}
    </Screen>
  );
}

export function VerificationScreen(): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const verification = useVerification();
  const source = verification.data === undefined ? { ...verification, data: undefined } : shop;
  return (
    <LoadedScreen source={source} title={t('office.menu.Verification.title')}>
      {(data) => <VerificationView shop={data} verification={verification.data ?? null} />}
    </LoadedScreen>
  );
}
