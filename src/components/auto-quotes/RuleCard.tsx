import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isRuleTested, type AutoQuoteRule } from '@/domain/auto-quotes/rule';
import { getPerMileCents } from '@/domain/auto-quotes/rule-form';
import { ANY_SIZE_PATTERN } from '@/domain/tires/size-pattern';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Pill, PillRow } from '../ui/Pill';

function RuleStatePill({ rule }: { rule: AutoQuoteRule }): ReactNode {
  const { t } = useTranslation();
  if (rule.enabled) return <Pill icon="zap" tone="success" label={t('leads.rules.state.on')} />;
  if (isRuleTested(rule)) return <Pill icon="zap-off" label={t('leads.rules.state.off')} />;
  return <Pill icon="alert-triangle" tone="warning" label={t('leads.rules.state.untested')} />;
}

export function RuleCard({
  rule,
  onPress,
}: {
  rule: AutoQuoteRule;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatCode, formatDuration, formatMiles, formatMoney } = useFormat();
  const price = formatMoney(rule.basePriceCents);
  return (
    <Card onPress={onPress}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="large" isBold className="shrink">
          {t(`shared.category.${rule.category}`)}
        </AppText>
        <RuleStatePill rule={rule} />
      </View>
      <AppText variant="heading" tone="accent">
        {rule.category === 'tire_replacement' ? t('leads.rules.perTire', { price }) : price}
      </AppText>
      <PillRow>
        {rule.sizePattern !== ANY_SIZE_PATTERN && (
          <Pill icon="disc" label={formatCode(rule.sizePattern)} />
        )}
        {rule.perKmCents > 0 && (
          <Pill
            icon="truck"
            label={t('leads.rules.perMile', { price: formatMoney(getPerMileCents(rule)) })}
          />
        )}
        <Pill icon="navigation" label={t('leads.rules.upTo', { miles: formatMiles(rule.maxKm) })} />
        {rule.zips.length > 0 && (
          <Pill icon="map-pin" label={t('leads.rules.zipCount', { count: rule.zips.length })} />
        )}
        <Pill icon="clock" label={formatDuration(rule.durationMin)} />
      </PillRow>
    </Card>
  );
}
