import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queryRules } from '@/domain/auto-quotes/queries';
import { MAX_RULES_PER_SHOP } from '@/domain/auto-quotes/rule';
import { useShopId } from '@/src/auth/useSession';
import { RuleCard } from '@/src/components/auto-quotes/RuleCard';
import { Alert } from '@/src/components/ui/Alert';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ListScreen } from '@/src/components/ui/ListScreen';
import { useLiveQuery } from '@/src/hooks/useLive';

export function AutoQuoteRulesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rules = useLiveQuery(queryRules(useShopId()));
  const categories = rules.data?.map((rule) => rule.category) ?? [];
  const canRulesOverlap = new Set(categories).size < categories.length;

  return (
    <ListScreen
      eyebrow={t('office.hub.title')}
      title={t('leads.rules.title')}
      detail={t('leads.rules.detail')}
      header={canRulesOverlap && <Alert tone="neutral" message={t('leads.rules.priority')} />}
      source={rules}
      getKey={(rule) => rule.id}
      renderItem={(rule) => (
        <RuleCard
          rule={rule}
          onPress={() => navigation.navigate('AutoQuoteRule', { ruleId: rule.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon="zap"
          title={t('leads.rules.emptyTitle')}
          detail={t('leads.rules.emptyDetail')}
        />
      }
      footer={
        categories.length >= MAX_RULES_PER_SHOP ? (
          <Alert message={t('leads.rules.full', { limit: MAX_RULES_PER_SHOP })} />
        ) : (
          <Button
            label={t('leads.rules.add')}
            icon="plus"
            onPress={() => navigation.navigate('AutoQuoteRule', {})}
          />
        )
      }
    />
  );
}
