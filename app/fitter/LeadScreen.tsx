import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getRequestThreadId } from '@/domain/chat/thread';
import { canQuoteLead, canReadPhotos, getLeadsPath, type Lead } from '@/domain/requests/lead';
import { useShopId } from '@/src/auth/useSession';
import { ChatButton } from '@/src/components/chat/ChatButton';
import { LeadPills } from '@/src/components/leads/LeadCard';
import { QuoteActions } from '@/src/components/leads/QuoteActions';
import { QuoteFields } from '@/src/components/leads/QuoteFields';
import { SentQuoteSummary } from '@/src/components/leads/SentQuoteSummary';
import { useQuoteEditor } from '@/src/components/leads/useQuoteEditor';
import { useSeenRequest } from '@/src/components/notices/useSeenNotices';
import { RequestDetails } from '@/src/components/requests/RequestDetails';
import { Alert } from '@/src/components/ui/Alert';
import { Button } from '@/src/components/ui/Button';
import { ListRow } from '@/src/components/ui/ListRow';
import { PillRow } from '@/src/components/ui/Pill';
import { LoadedScreen, Screen } from '@/src/components/ui/Screen';
import { Section } from '@/src/components/ui/Section';
import { showToast } from '@/src/components/ui/Toast';
import { useLiveDocument } from '@/src/hooks/useLive';

function LeadContent({ lead }: { lead: Lead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useQuoteEditor(lead, () => showToast(t('leads.quote.sent')));
  const { status, quote, jobId } = lead;
  const isLive = canQuoteLead(lead);

  return (
    <Screen
      eyebrow={t(`leads.status.${status}`)}
      title={t(`shared.category.${lead.category}`)}
      footer={
        jobId ? (
          <Button
            label={t('leads.openJob')}
            icon="tool"
            onPress={() => navigation.navigate('Job', { jobId })}
          />
        ) : (
          isLive && <QuoteActions lead={lead} editor={editor} />
        )
      }
    >
      {status !== 'open' && status !== 'quoted' && (
        <Alert
          tone={status === 'won' ? 'success' : 'neutral'}
          message={t(`leads.outcome.${status}`)}
        />
      )}
      <PillRow>
        <LeadPills lead={lead} />
      </PillRow>
      {quote && quote.status !== 'withdrawn' && !editor.isEditing && (
        <SentQuoteSummary quote={quote} />
      )}
      {editor.isEditing && status !== 'open' && (
        <QuoteFields lead={lead} control={editor.control} />
      )}
      <Section title={t('requests.details.title')}>
        <RequestDetails
          work={canReadPhotos(lead) ? lead : { ...lead, photoUrls: [] }}
          town={lead.town}
        />
        {isLive && (
          <ListRow icon="lock" title={lead.customerFirstName} detail={t('leads.contactHidden')} />
        )}
        {(isLive || status === 'won') && (
          <ChatButton
            threadId={getRequestThreadId(lead.id, lead.shopId)}
            label={t('leads.messageCustomer')}
          />
        )}
      </Section>
      {status === 'open' && <QuoteFields lead={lead} control={editor.control} />}
    </Screen>
  );
}

export function LeadView({ requestId }: { requestId: string }): ReactNode {
  const { t } = useTranslation();
  const lead = useLiveDocument(getLeadsPath(useShopId()), requestId);
  useSeenRequest(requestId);
  return (
    <LoadedScreen source={lead} title={t('leads.title')}>
      {(data) => <LeadContent lead={data} />}
    </LoadedScreen>
  );
}

export function LeadScreen({ route }: StaticScreenProps<{ requestId: string }>): ReactNode {
  return <LeadView requestId={route.params.requestId} />;
}
