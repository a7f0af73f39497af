import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '@/domain/common/time';
import { REQUESTS_PATH, type Request } from '@/domain/requests/request';
import { getRequestStatus, isRequestLive } from '@/domain/requests/request-state';
import { callServer } from '@/src/api/call-server';
import { useSeenRequest } from '@/src/components/notices/useSeenNotices';
import { PhotoUploadStatus } from '@/src/components/requests/PhotoUploadStatus';
import { QuoteList } from '@/src/components/requests/QuoteList';
import { RecipientList } from '@/src/components/requests/RecipientList';
import { RequestDetails } from '@/src/components/requests/RequestDetails';
import { RequestStatusAlert } from '@/src/components/requests/RequestStatusAlert';
import { RequestTimeline } from '@/src/components/requests/RequestTimeline';
import { ResendButtons } from '@/src/components/requests/ResendButtons';
import { Button } from '@/src/components/ui/Button';
import { ConfirmButton } from '@/src/components/ui/Confirm';
import { Pill } from '@/src/components/ui/Pill';
import { LoadedScreen, Screen } from '@/src/components/ui/Screen';
import { Section } from '@/src/components/ui/Section';
import { useLiveDocument } from '@/src/hooks/useLive';
import { useNow } from '@/src/hooks/useNow';

function RequestContent({ request }: { request: Request }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const status = getRequestStatus(request, now);
  const isLive = isRequestLive(request, now);
  const canResend = status === 'expired' || (status === 'open' && request.targetShopId !== null);
  const { jobId } = request;

  return (
    <Screen
      eyebrow={t(`requests.status.${status}`)}
      title={t(`shared.category.${request.category}`)}
      detail={t('requests.sentTo', { count: request.shopIds.length })}
      footer={
        jobId ? (
          <Button
            label={t('requests.viewBooking')}
            icon="calendar"
            onPress={() => navigation.navigate('Booking', { jobId })}
          />
        ) : (
          canResend && <ResendButtons request={request} isExpired={status === 'expired'} />
        )
      }
    >
      {isLive && request.urgent && (
        <Pill icon="alert-triangle" tone="danger" label={t('leads.urgent')} />
      )}
      <RequestStatusAlert request={request} status={status} />
      <PhotoUploadStatus requestId={request.id} />
      <QuoteList request={request} now={now} />
      {isLive && <RecipientList request={request} now={now} />}
      <RequestTimeline request={request} status={status} />
      <Section title={t('requests.details.title')}>
        <RequestDetails work={request} town={request.area.town} />
      </Section>
      {isLive && (
        <ConfirmButton
          label={t('requests.cancel.label')}
          icon="x"
          title={t('requests.cancel.title')}
          message={t('requests.cancel.message')}
          onConfirm={() => callServer('cancelRequest', { requestId: request.id })}
        />
      )}
    </Screen>
  );
}

export function RequestView({ requestId }: { requestId: string }): ReactNode {
  const { t } = useTranslation();
  const request = useLiveDocument(REQUESTS_PATH, requestId);
  useSeenRequest(requestId);
  return (
    <LoadedScreen source={request} title={t('requests.title')}>
      {(data) => <RequestContent request={data} />}
    </LoadedScreen>
  );
}

export function RequestScreen({ route }: StaticScreenProps<{ requestId: string }>): ReactNode {
  return <RequestView requestId={route.params.requestId} />;
}
