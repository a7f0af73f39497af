import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeadStage } from '@/domain/requests/lead';
import { queryLeads } from '@/domain/requests/queries';
import { useShopId } from '@/src/auth/useSession';
import { LeadCard } from '@/src/components/leads/LeadCard';
import { UnlistedShopAlert } from '@/src/components/leads/UnlistedShopAlert';
import { RadioChips } from '@/src/components/ui/Chips';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ListScreen } from '@/src/components/ui/ListScreen';
import { SplitView, useDetailSelection } from '@/src/components/ui/SplitView';
import { useLiveQuery } from '@/src/hooks/useLive';
import { LeadView } from './LeadScreen';

const STAGES: LeadStage[] = ['new', 'quoted', 'closed'];

export function LeadsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [stage, setStage] = useState<LeadStage>('new');
  const leads = useLiveQuery(queryLeads(useShopId(), stage));
  const { selectedId, openDetail } = useDetailSelection(
    (requestId: string) => navigation.navigate('Lead', { requestId }),
    leads.data?.[0]?.id,
  );

  return (
    <SplitView
      placeholder={t('leads.placeholder')}
      isListEmpty={!leads.data?.length}
      detail={selectedId && <LeadView key={selectedId} requestId={selectedId} />}
    >
      <ListScreen
        eyebrow={t('leads.eyebrow')}
        title={t('common.tabs.Leads')}
        header={
          <>
            <UnlistedShopAlert />
            <RadioChips
              label={t('leads.stageLabel')}
              isLabelHidden
              isStretched
              options={STAGES.map((value) => ({ value, label: t(`leads.stage.${value}`) }))}
              value={stage}
              onChange={setStage}
            />
          </>
        }
        source={leads}
        getKey={(lead) => lead.id}
        renderItem={(lead) => (
          <LeadCard
            lead={lead}
            isSelected={lead.id === selectedId}
            onPress={() => openDetail(lead.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="inbox"
            title={t(`leads.empty.${stage}`)}
            detail={stage === 'new' ? t('leads.empty.detail') : undefined}
          />
        }
      />
    </SplitView>
  );
}
